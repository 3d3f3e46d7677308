import type {DatePickerProps} from '@device/DeviceServices';
import {format, parseISO} from 'date-fns';
import type {ReactElement} from 'react';
import {
  DatePickerModal,
  en,
  registerTranslation,
  TimePickerModal,
} from 'react-native-paper-dates';

registerTranslation('en', en);

export default function BrowserDatePicker({
  mode,
  title,
  value,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactElement {
  const modalProps = {visible: true, locale: 'en', label: title, onDismiss};
  if (mode === 'date') {
    const confirmDate = ({date}: {date: Date | undefined}): void =>
      date ? onConfirm(format(date, 'yyyy-MM-dd')) : onDismiss();
    return (
      <DatePickerModal
        {...modalProps}
        mode="single"
        date={parseISO(value)}
        startWeekOnMonday
        onConfirm={confirmDate}
      />
    );
  }
  return (
    <TimePickerModal
      {...modalProps}
      use24HourClock
      hours={Number(value.slice(0, 2))}
      minutes={Number(value.slice(3))}
      onConfirm={({hours, minutes}) =>
        onConfirm(
          [hours % 24, minutes]
            .map(part => String(part).padStart(2, '0'))
            .join(':'),
        )
      }
    />
  );
}
