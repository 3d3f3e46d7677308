import FormSheet from '@components/FormSheet';
import EmailField from '@components/inputs/EmailField';
import {emailInput} from '@core/api/schemas/primitives';
import useSchemaForm from '@hooks/useSchemaForm';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import type {ReactElement} from 'react';
import {z} from 'zod';

type Props = Readonly<{
  title: string;
  hint: string;
  defaultEmail?: string;
  onInvite(email: string): Promise<unknown>;
  onClose(): void;
}>;

const inviteSchema = z.object({email: emailInput});

export default function InviteForm({
  title,
  hint,
  defaultEmail = '',
  onInvite,
  onClose,
}: Props): ReactElement {
  const {showMessage} = useSnackbar();
  const form = useSchemaForm(
    inviteSchema,
    {email: defaultEmail},
    async ({email}) => {
      await onInvite(email);
      showMessage(translate('facility.inviteSent', {email}));
      onClose();
    },
  );
  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={translate('facility.sendInvite')}
      onClose={onClose}>
      <EmailField control={form.control} name="email" hint={hint} />
    </FormSheet>
  );
}
