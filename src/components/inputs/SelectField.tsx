import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import type {Option} from '../SegmentedControl';
import type {FieldProps} from './FieldProps';
import Select from './Select';
import useField from './useField';

type Props<Values extends FieldValues, Value> = FieldProps<
  Values,
  NoInfer<Value>
> &
  Readonly<{
    options: readonly Option<Value>[];
    disabled?: boolean;
    emptyMessage?: string;
    onSelect?(value: Value): void;
  }>;

export default function SelectField<Values extends FieldValues, Value>({
  control,
  name,
  onSelect,
  ...selectProps
}: Props<Values, Value>): ReactElement {
  const {value, onChange, error} = useField<Values, Value>({control, name});
  function selectValue(selected: Value): void {
    onChange(selected);
    onSelect?.(selected);
  }
  return (
    <Select
      {...selectProps}
      value={value}
      onChange={selectValue}
      error={error}
    />
  );
}
