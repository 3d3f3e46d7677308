import translate from '@locales/translate';
import {useState, type ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {TextInput} from 'react-native-paper';
import type {FieldProps} from './FieldProps';
import TextField from './TextField';

type Props<Values extends FieldValues> = FieldProps<Values, string> &
  Readonly<{isNew?: boolean; onSubmitEditing?(): void}>;

export default function PasswordField<Values extends FieldValues>({
  isNew,
  ...fieldProps
}: Props<Values>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...fieldProps}
      hint={isNew ? translate('common.passwordHint') : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      right={
        <TextInput.Icon
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={
            isVisible
              ? translate('common.hideCharacters')
              : translate('common.showCharacters')
          }
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
