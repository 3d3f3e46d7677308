import translate from '@locales/translate';
import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import type {FieldProps} from './FieldProps';
import TextField from './TextField';

type Props<Values extends FieldValues> = Omit<
  FieldProps<Values, string>,
  'label'
>;

export default function EmailField<Values extends FieldValues>(
  props: Props<Values>,
): ReactElement {
  return (
    <TextField
      {...props}
      label={translate('common.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
