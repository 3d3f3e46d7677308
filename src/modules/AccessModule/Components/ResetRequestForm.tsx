import EmailField from '@components/inputs/EmailField';
import {passwordResetInput} from '@core/api/schemas/access';
import useSchemaForm from '@hooks/useSchemaForm';
import useSession from '@hooks/useSession';
import translate from '@locales/translate';
import type {ReactElement} from 'react';
import AuthCard from './AuthCard';

type Props = Readonly<{onRequested(email: string): void}>;

const requestSchema = passwordResetInput.pick({email: true});

export default function ResetRequestForm({onRequested}: Props): ReactElement {
  const {callApi} = useSession();
  const form = useSchemaForm(requestSchema, {email: ''}, async body => {
    await callApi('requestPasswordReset', {body});
    onRequested(body.email);
  });
  return (
    <AuthCard
      title={translate('access.resetTitle')}
      message={translate('access.resetHint')}
      form={form}
      submitLabel={translate('access.sendCode')}>
      <EmailField control={form.control} name="email" />
    </AuthCard>
  );
}
