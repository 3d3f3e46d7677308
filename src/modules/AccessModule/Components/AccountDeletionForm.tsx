import Callout from '@components/Callout';
import FormSheet from '@components/FormSheet';
import PasswordField from '@components/inputs/PasswordField';
import {passwordChangeInput} from '@core/api/schemas/access';
import useSchemaForm from '@hooks/useSchemaForm';
import useSession from '@hooks/useSession';
import translate from '@locales/translate';
import type {ReactElement} from 'react';

type Props = Readonly<{onClose(): void}>;

const deletionSchema = passwordChangeInput.pick({currentPassword: true});

export default function AccountDeletionForm({onClose}: Props): ReactElement {
  const {callApi, endSession} = useSession();
  const form = useSchemaForm(deletionSchema, {currentPassword: ''}, body =>
    callApi('deleteAccount', {body}).then(endSession),
  );
  return (
    <FormSheet
      title={translate('access.deleteAccount')}
      form={form}
      submitLabel={translate('access.deleteForGood')}
      isDestructive
      onClose={onClose}>
      <Callout tone="warning" message={translate('access.deleteHint')} />
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={translate('access.currentPassword')}
      />
    </FormSheet>
  );
}
