import {useState, type ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import type {FieldProps} from './FieldProps';
import OutlinedInput from './OutlinedInput';
import useField from './useField';

/** A whole number. An empty field is null. */
export default function NumberField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, number | null>): ReactElement {
  const {value, onChange, error, ref} = useField<Values, number | null>({
    control,
    name,
  });
  // Text that is not a whole number stays as typed, and is NaN to the schema, which explains the error.
  const [invalidText, setInvalidText] = useState('');

  function changeText(text: string): void {
    const digits = text.trim();
    setInvalidText(text);
    if (digits === '') {
      onChange(null);
    } else {
      onChange(/^\d{1,9}$/.test(digits) ? Number(digits) : NaN);
    }
  }

  return (
    <OutlinedInput
      {...inputProps}
      ref={ref}
      inputMode="numeric"
      value={Number.isNaN(value) ? invalidText : String(value ?? '')}
      onChangeText={changeText}
      error={error}
    />
  );
}
