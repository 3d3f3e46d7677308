import {radius} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import ListRow from './ListRow';
import Touchable from './Touchable';

type Props = Readonly<{
  title: string;
  subtitle?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}>;

/** The whole row is the control, so that it is large enough for a thumb. */
export default function SwitchRow({
  title,
  subtitle,
  value,
  onChange,
  disabled,
}: Props): ReactElement {
  const {colors} = useAppTheme();
  const trackStyle = value
    ? [
        styles.trackOn,
        {backgroundColor: colors.primary, borderColor: colors.primary},
      ]
    : {backgroundColor: colors.surfaceVariant, borderColor: colors.outline};
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      disabled={disabled}
      onPress={() => onChange(!value)}>
      <ListRow
        title={title}
        subtitle={subtitle}
        action={
          <View style={[styles.track, trackStyle]}>
            <View
              style={[
                styles.thumb,
                {backgroundColor: value ? colors.onPrimary : colors.outline},
              ]}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {width: 52, padding: 3, borderWidth: 2, borderRadius: radius.lg},
  trackOn: {alignItems: 'flex-end'},
  thumb: {width: 22, height: 22, borderRadius: 11},
});
