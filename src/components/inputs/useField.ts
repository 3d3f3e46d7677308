import {useController, type FieldValues} from 'react-hook-form';
import type {FieldProps} from './FieldProps';

type Field<Value> = {
  value: Value;
  onChange(value: Value): void;
  error: string | undefined;
  ref(input: unknown): void;
};

export default function useField<Values extends FieldValues, Value>({
  control,
  name,
}: Pick<FieldProps<Values, Value>, 'control' | 'name'>): Field<Value> {
  const {field, fieldState} = useController({control, name});
  return {
    value: field.value,
    onChange: field.onChange,
    ref: field.ref,
    error: fieldState.error?.message,
  };
}
