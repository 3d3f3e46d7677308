import {MIN_TOUCH_SIZE} from '@styles/layout';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

type Props = Readonly<{
  label: string;
  isExpanded: boolean;
  onChange(isExpanded: boolean): void;
}>;

export default function ExpandToggle({
  label,
  isExpanded,
  onChange,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}>
      <Row spread style={styles.row}>
        <AppText tone="muted">{label}</AppText>
        <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({row: {minHeight: MIN_TOUCH_SIZE}});
