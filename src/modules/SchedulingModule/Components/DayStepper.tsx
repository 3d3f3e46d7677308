import AppText from '@components/AppText';
import IconAction from '@components/IconAction';
import WallTimePicker from '@components/inputs/WallTimePicker';
import Touchable from '@components/Touchable';
import {addDays} from '@core/rules/zonedTime';
import formatDate from '@helpers/formatDate';
import useDisclosure from '@hooks/useDisclosure';
import translate from '@locales/translate';
import {spacing} from '@styles/layout';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

type Props = Readonly<{date: string; onChange(date: string): void}>;

export default function DayStepper({date, onChange}: Props): ReactElement {
  const picker = useDisclosure();
  const label = translate('cases.chooseDate');
  return (
    <View style={styles.row}>
      <IconAction
        icon="chevron-left"
        label={translate('cases.previousDay')}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Touchable
        aria-label={`${label}: ${formatDate(date)}`}
        onPress={picker.open}
        style={styles.date}>
        <AppText variant="labelLarge">{formatDate(date)}</AppText>
      </Touchable>
      <IconAction
        icon="chevron-right"
        label={translate('cases.nextDay')}
        onPress={() => onChange(addDays(date, 1))}
      />
      {picker.isOpen && (
        <WallTimePicker
          mode="date"
          title={label}
          value={date}
          onChange={onChange}
          onClose={picker.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', marginHorizontal: -spacing.sm},
  date: {minWidth: 76, alignItems: 'center', justifyContent: 'center'},
});
