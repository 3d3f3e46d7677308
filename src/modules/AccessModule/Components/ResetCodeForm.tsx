import PasswordField from '@components/inputs/PasswordField';
import TextField from '@components/inputs/TextField';
import {passwordResetInput} from '@core/api/schemas/access';
import useSchemaForm from '@hooks/useSchemaForm';
import useSession from '@hooks/useSession';
import translate from '@locales/translate';
import type {ReactElement} from 'react';
import AuthCard from './AuthCard';

type Props = Readonly<{email: string}>;

export default function ResetCodeForm({email}: Props): ReactElement {
  const {callApi, startSession} = useSession();
  const form = useSchemaForm(
    passwordResetInput,
    {email, code: '', password: ''},
    async body => startSession(await callApi('resetPassword', {body})),
  );
  return (
    <AuthCard
      title={translate('access.checkMail')}
      message={translate('access.codeSent', {email})}
      form={form}
      submitLabel={translate('access.setPassword')}>
      <TextField
        control={form.control}
        name="code"
        label={translate('access.code')}
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={translate('access.newPassword')}
        isNew
        onSubmitEditing={form.submit}
      />
    </AuthCard>
  );
}
