import type {Tone} from '@styles/theme';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from './AppText';
import Row from './Row';

type Props = Readonly<{label: string; value: string; tone?: Tone}>;

export default function FactRow({label, value, tone}: Props): ReactElement {
  return (
    <Row accessible gap="lg" align="flex-start">
      <AppText tone="muted" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="titleSmall" tone={tone} style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {maxWidth: '55%'},
  value: {flex: 1, textAlign: 'right'},
});
