import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import DateSelect from './DateSelect';
import type {FieldProps} from './FieldProps';
import useField from './useField';

export default function DateField<Values extends FieldValues>({
  control,
  name,
  ...selectProps
}: FieldProps<Values, string>): ReactElement {
  const {value, onChange, error} = useField<Values, string>({control, name});
  return (
    <DateSelect
      {...selectProps}
      value={value}
      onChange={onChange}
      error={error}
    />
  );
}
