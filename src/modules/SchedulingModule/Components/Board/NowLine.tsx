import AppText from '@components/AppText';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import {radius} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getOffsetY, type GridGeometry} from '../../Helpers/gridGeometry';

type Props = Readonly<{geometry: GridGeometry; now: number}>;

export default function NowLine({geometry, now}: Props): ReactElement | null {
  const {colors} = useAppTheme();
  const {formatTime} = useFacilityTime();
  if (now < geometry.day.start || now >= geometry.day.end) {
    return null;
  }
  return (
    <View style={[styles.container, {top: getOffsetY(geometry, now)}]}>
      <View style={[styles.label, {backgroundColor: colors.primary}]}>
        <AppText
          variant="labelSmall"
          allowFontScaling={false}
          style={{color: colors.onPrimary}}>
          {formatTime(now)}
        </AppText>
      </View>
      <View style={[styles.line, {backgroundColor: colors.primary}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 3,
    right: 0,
    height: 20,
    marginTop: -10,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  label: {paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.sm},
  line: {flex: 1, height: 1, opacity: 0.7},
});
