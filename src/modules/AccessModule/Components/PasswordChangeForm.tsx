import FormSheet from '@components/FormSheet';
import PasswordField from '@components/inputs/PasswordField';
import {passwordChangeInput} from '@core/api/schemas/access';
import useSchemaForm from '@hooks/useSchemaForm';
import useSession from '@hooks/useSession';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import type {ReactElement} from 'react';

type Props = Readonly<{onClose(): void}>;

export default function PasswordChangeForm({onClose}: Props): ReactElement {
  const {callApi} = useSession();
  const {showMessage} = useSnackbar();
  const form = useSchemaForm(
    passwordChangeInput,
    {currentPassword: '', newPassword: ''},
    async body => {
      await callApi('changePassword', {body});
      showMessage(translate('access.passwordChanged'));
      onClose();
    },
  );
  return (
    <FormSheet
      title={translate('access.changePassword')}
      form={form}
      onClose={onClose}>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={translate('access.currentPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={translate('access.newPassword')}
        isNew
      />
    </FormSheet>
  );
}
