import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import SwitchRow from '../SwitchRow';
import type {FieldProps} from './FieldProps';
import useField from './useField';

export default function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, boolean>): ReactElement {
  const {value, onChange} = useField<Values, boolean>({control, name});
  return (
    <SwitchRow
      title={label}
      subtitle={hint}
      value={value}
      onChange={onChange}
    />
  );
}
