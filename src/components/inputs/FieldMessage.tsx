import {spacing} from '@styles/layout';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../AppText';

type Props = Readonly<{error?: string; hint?: string}>;

export default function FieldMessage({
  error,
  hint,
}: Props): ReactElement | null {
  if (!error && !hint) {
    return null;
  }
  return (
    <AppText
      variant="bodySmall"
      role={error ? 'alert' : undefined}
      tone={error ? 'danger' : 'muted'}
      style={styles.message}>
      {error ?? hint}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: {marginTop: spacing.xs, marginHorizontal: spacing.xs},
});
