import type {DatePickerProps} from '@device/DeviceServices';
import useServices from '@hooks/useServices';
import type {ReactElement} from 'react';

type Props = Pick<DatePickerProps, 'mode' | 'title' | 'value'> &
  Readonly<{onChange(value: string): void; onClose(): void}>;

/** The device's date or time picker. It closes after a choice as well as on dismissal. */
export default function WallTimePicker({
  onChange,
  onClose,
  ...pickerProps
}: Props): ReactElement {
  const {DatePicker} = useServices().device;
  function confirmValue(value: string): void {
    onClose();
    onChange(value);
  }
  return (
    <DatePicker {...pickerProps} onConfirm={confirmValue} onDismiss={onClose} />
  );
}
