import ActionButton from '@components/ActionButton';
import Sheet from '@components/Sheet';
import {toWallTime} from '@core/rules/zonedTime';
import useStableCallback from '@hooks/useStableCallback';
import translate from '@locales/translate';
import DateTimePicker from '@react-native-community/datetimepicker';
import {useAppTheme} from '@styles/theme';
import {useState, type ReactElement} from 'react';
import {Platform} from 'react-native';
import type {DatePickerProps} from '../DeviceServices';

const LOCALE_WITH_24_HOUR_CLOCK = 'en-GB';

/** The pickers run in UTC, where every wall time exists exactly once. */
export default function NativeDatePicker({
  mode,
  title,
  value,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [selected, setSelected] = useState(
    () =>
      new Date(
        mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`,
      ),
  );
  const {colors} = useAppTheme();

  // Android reopens its dialog, losing the selection, whenever one of these callbacks changes.
  const confirmDate = useStableCallback((_event: unknown, date: Date) =>
    onConfirm(toWallTime(date.getTime(), 'UTC')[mode]),
  );
  const dismissPicker = useStableCallback(onDismiss);

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode={mode}
        value={selected}
        timeZoneName="UTC"
        is24Hour
        onValueChange={confirmDate}
        onDismiss={dismissPicker}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={
        <ActionButton
          grow
          label={translate('common.done')}
          onPress={() => confirmDate(undefined, selected)}
        />
      }>
      <DateTimePicker
        mode={mode}
        value={selected}
        timeZoneName="UTC"
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={LOCALE_WITH_24_HOUR_CLOCK}
        accentColor={colors.primary}
        onValueChange={(_event, date) => setSelected(date)}
      />
    </Sheet>
  );
}
