import {layout, spacing} from '@styles/layout';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import PageFooter from './PageFooter';

type Props = Readonly<{
  /** Stays at the bottom while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}>;

export default function ScrollPage({footer, children}: Props): ReactElement {
  return (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.page, styles.content]}>
        {children}
      </ScrollView>
      {footer ? <PageFooter>{footer}</PageFooter> : null}
    </>
  );
}

const styles = StyleSheet.create({content: {gap: spacing.md}});
