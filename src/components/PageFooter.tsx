import {layout, spacing} from '@styles/layout';
import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Column from './Column';

export default function PageFooter({
  children,
}: Readonly<PropsWithChildren>): ReactElement {
  return (
    <Column gap="xs" style={[layout.page, styles.footer]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: {flexGrow: 0, paddingTop: spacing.md, paddingBottom: spacing.md},
});
