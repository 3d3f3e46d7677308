import {layout, spacing} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import AppIcon, {type IconName} from './AppIcon';
import AppText from './AppText';
import Column from './Column';

type Props = Readonly<{
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}>;

export default function EmptyState({
  icon,
  title,
  message,
  children,
}: Props): ReactElement {
  const {tones} = useAppTheme();
  return (
    <Column gap="sm" style={styles.container}>
      <View style={[styles.icon, {backgroundColor: tones.brand.fill}]}>
        <AppIcon name={icon} size={32} tone="brand" />
      </View>
      <AppText role="heading" variant="titleMedium" style={layout.centeredText}>
        {title}
      </AppText>
      <AppText tone="muted" style={[layout.centeredText, styles.message]}>
        {message}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  icon: {padding: spacing.lg, borderRadius: 40, marginBottom: spacing.xs},
  message: {maxWidth: 340, marginBottom: spacing.sm},
});
