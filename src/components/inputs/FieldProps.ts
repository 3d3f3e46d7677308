import type {FormControl} from '@hooks/useSchemaForm';
import type {FieldPathByValue, FieldValues} from 'react-hook-form';

/** Binds an input to a field of a form. `name` accepts only fields that hold a `Value`. */
export type FieldProps<Values extends FieldValues, Value> = Readonly<{
  control: FormControl<Values>;
  name: FieldPathByValue<Values, Value | undefined>;
  label: string;
  hint?: string;
}>;
