import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import AppText from '../AppText';
import Column from '../Column';
import SegmentedControl, {type Option} from '../SegmentedControl';
import FieldMessage from './FieldMessage';
import type {FieldProps} from './FieldProps';
import useField from './useField';

type Props<Values extends FieldValues, Value> = FieldProps<
  Values,
  NoInfer<Value>
> &
  Readonly<{options: readonly Option<Value>[]}>;

export default function SegmentedField<Values extends FieldValues, Value>({
  control,
  name,
  label,
  hint,
  options,
}: Props<Values, Value>): ReactElement {
  const {value, onChange, error} = useField<Values, Value>({control, name});
  return (
    <Column gap="xs">
      <AppText variant="bodySmall" tone="muted">
        {label}
      </AppText>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={onChange}
      />
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}
