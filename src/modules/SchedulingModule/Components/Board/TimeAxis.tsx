import AppText from '@components/AppText';
import {HOUR_MS, MINUTE_MS} from '@core/rules/spans';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import {useAppTheme} from '@styles/theme';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getOffsetY, type GridGeometry} from '../../Helpers/gridGeometry';

export const TIME_AXIS_WIDTH = 52;

/** The now line's label would overlap an hour's label that is closer than this. */
const MIN_LABEL_DISTANCE_MS = 15 * MINUTE_MS;

type Props = Readonly<{geometry: GridGeometry; now: number}>;

function TimeAxis({geometry, now}: Props): ReactElement {
  const {colors} = useAppTheme();
  const {formatTime} = useFacilityTime();
  const {start, end} = geometry.day;
  // A day has 23 or 25 hours when the clocks change.
  const hours = Array.from(
    {length: Math.ceil((end - start) / HOUR_MS)},
    (_, index) => start + index * HOUR_MS,
  );
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {hours.map(hour => (
        <View
          key={hour}
          style={[styles.hour, {top: getOffsetY(geometry, hour)}]}>
          <AppText
            variant="bodySmall"
            tone="muted"
            allowFontScaling={false}
            style={styles.label}>
            {Math.abs(hour - now) >= MIN_LABEL_DISTANCE_MS && formatTime(hour)}
          </AppText>
          <View
            style={[styles.line, {backgroundColor: colors.outlineVariant}]}
          />
        </View>
      ))}
    </View>
  );
}

export default memo(TimeAxis);

const styles = StyleSheet.create({
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 16,
    marginTop: -8,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: {width: TIME_AXIS_WIDTH, textAlign: 'center'},
  line: {flex: 1, height: StyleSheet.hairlineWidth},
});
