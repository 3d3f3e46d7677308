import {radius, spacing} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Column from './Column';
import SectionHeading from './SectionHeading';

type Props = Readonly<{
  title?: string;
  action?: ReactNode;
  children: ReactNode;
}>;

export default function SectionCard({
  title,
  action,
  children,
}: Props): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Column gap="sm" style={[styles.card, {backgroundColor: colors.surface}]}>
      {title !== undefined && <SectionHeading title={title} action={action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.lg, borderRadius: radius.lg},
});
