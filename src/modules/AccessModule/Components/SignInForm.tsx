import ActionButton from '@components/ActionButton';
import EmailField from '@components/inputs/EmailField';
import PasswordField from '@components/inputs/PasswordField';
import {signInInput} from '@core/api/schemas/access';
import useSchemaForm from '@hooks/useSchemaForm';
import useSession from '@hooks/useSession';
import translate from '@locales/translate';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import AuthCard from './AuthCard';

export default function SignInForm(): ReactElement {
  const navigation = useNavigation();
  const {callApi, startSession} = useSession();
  const form = useSchemaForm(
    signInInput,
    {email: '', password: ''},
    async body => startSession(await callApi('signIn', {body})),
  );
  return (
    <AuthCard
      title={translate('access.signIn')}
      form={form}
      submitLabel={translate('access.signIn')}
      links={
        <>
          <ActionButton
            variant="text"
            label={translate('access.createAccount')}
            onPress={() => navigation.navigate('SignUp')}
          />
          <ActionButton
            variant="text"
            label={translate('access.forgotPassword')}
            onPress={() => navigation.navigate('PasswordReset')}
          />
        </>
      }>
      <EmailField control={form.control} name="email" />
      <PasswordField
        control={form.control}
        name="password"
        label={translate('access.password')}
        onSubmitEditing={form.submit}
      />
    </AuthCard>
  );
}
