import formatDate from '@helpers/formatDate';
import useDisclosure from '@hooks/useDisclosure';
import type {ReactElement} from 'react';
import PickerButton from './PickerButton';
import WallTimePicker from './WallTimePicker';

type Props = Readonly<{
  label: string;
  value: string;
  onChange(date: string): void;
  error?: string;
  hint?: string;
}>;

export default function DateSelect({
  value,
  onChange,
  ...buttonProps
}: Props): ReactElement {
  const picker = useDisclosure();
  return (
    <>
      <PickerButton
        {...buttonProps}
        icon="calendar-month-outline"
        text={formatDate(value, 'd MMM yyyy')}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <WallTimePicker
          mode="date"
          title={buttonProps.label}
          value={value}
          onChange={onChange}
          onClose={picker.close}
        />
      )}
    </>
  );
}
