import translate from '@locales/translate';
import {layout, spacing} from '@styles/layout';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import AppText from './AppText';
import Column from './Column';

type Props = Readonly<{message?: string}>;

export default function LoadingState({message}: Props): ReactElement {
  return (
    <Column gap="md" style={styles.container}>
      <ActivityIndicator aria-label={message ?? translate('common.loading')} />
      {message ? (
        <AppText tone="muted" style={layout.centeredText}>
          {message}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, justifyContent: 'center', padding: spacing.xl},
});
