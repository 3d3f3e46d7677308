import AppText from '@components/AppText';
import Touchable from '@components/Touchable';
import {addDays, getWeekdayIndex} from '@core/rules/zonedTime';
import formatDate from '@helpers/formatDate';
import translate from '@locales/translate';
import useToday from '@modules/AccessModule/Hooks/useToday';
import {WEEKDAYS} from '@modules/RosterModule/Helpers/formatShifts';
import {radius} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

type Props = Readonly<{date: string; onChange(date: string): void}>;

export default function WeekStrip({date, onChange}: Props): ReactElement {
  const {colors} = useAppTheme();
  const today = useToday();
  const monday = addDays(date, -getWeekdayIndex(date));
  return (
    <View
      role="radiogroup"
      aria-label={translate('cases.week')}
      style={styles.strip}>
      {WEEKDAYS.map(weekday => {
        const day = addDays(monday, weekday);
        const textStyle = day === date && {color: colors.onPrimary};
        return (
          <Touchable
            key={day}
            role="radio"
            aria-label={formatDate(day, 'EEEE d MMMM')}
            aria-checked={day === date}
            onPress={() => onChange(day)}
            style={[
              styles.day,
              day === today && {backgroundColor: colors.primaryContainer},
              day === date && {backgroundColor: colors.primary},
            ]}>
            <AppText
              variant="bodySmall"
              maxFontSizeMultiplier={1.4}
              style={textStyle}>
              {formatDate(day, 'EEE')}
            </AppText>
            <AppText
              variant="titleMedium"
              maxFontSizeMultiplier={1.4}
              style={textStyle}>
              {formatDate(day, 'd')}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', justifyContent: 'space-between'},
  day: {
    width: 46,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radius.lg,
  },
});
