import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import type {FieldProps} from './FieldProps';
import OutlinedInput, {type OutlinedInputProps} from './OutlinedInput';
import useField from './useField';

type Props<Values extends FieldValues> = FieldProps<Values, string> &
  OutlinedInputProps;

export default function TextField<Values extends FieldValues>({
  control,
  name,
  onChangeText,
  ...inputProps
}: Props<Values>): ReactElement {
  const {
    value = '',
    onChange,
    error,
    ref,
  } = useField<Values, string>({control, name});
  function changeText(text: string): void {
    onChangeText?.(text);
    onChange(text);
  }
  return (
    <OutlinedInput
      {...inputProps}
      ref={ref}
      value={value}
      onChangeText={changeText}
      error={error}
    />
  );
}
