import {parseTimeOfDay} from '@core/rules/parseTimeOfDay';
import useDisclosure from '@hooks/useDisclosure';
import translate from '@locales/translate';
import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {TextInput} from 'react-native-paper';
import type {FieldProps} from './FieldProps';
import OutlinedInput from './OutlinedInput';
import useField from './useField';
import WallTimePicker from './WallTimePicker';

/** A time of day that can be typed in any common spelling, or picked. */
export default function TimeField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, string>): ReactElement {
  const {value, onChange, error, ref} = useField<Values, string>({
    control,
    name,
  });
  const picker = useDisclosure();
  const time = parseTimeOfDay(value);
  return (
    <>
      <OutlinedInput
        ref={ref}
        label={label}
        hint={hint}
        error={error}
        value={value}
        onChangeText={onChange}
        onBlur={() => onChange(time ?? value)}
        inputMode="numeric"
        selectTextOnFocus
        right={
          <TextInput.Icon
            icon="clock-outline"
            accessibilityLabel={translate('common.pickTime')}
            forceTextInputFocus={false}
            onPress={picker.open}
          />
        }
      />
      {picker.isOpen && (
        <WallTimePicker
          mode="time"
          title={label}
          value={time ?? '07:00'}
          onChange={onChange}
          onClose={picker.close}
        />
      )}
    </>
  );
}
