import FormSheet from '@components/FormSheet';
import EmailField from '@components/inputs/EmailField';
import SelectField from '@components/inputs/SelectField';
import TextField from '@components/inputs/TextField';
import {memberInput, type RosterEntry} from '@core/api/schemas/members';
import {emailInput} from '@core/api/schemas/primitives';
import useBackendMutation from '@hooks/useBackendMutation';
import useSchemaForm from '@hooks/useSchemaForm';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import {MEMBER_ROLE_OPTIONS} from '@modules/AccessModule/Helpers/roleLabels';
import type {ReactElement} from 'react';
import {z} from 'zod';

type Props = Readonly<{
  member?: RosterEntry;
  onSaved?(): void;
  onClose(): void;
}>;

const memberFormSchema = memberInput.extend({
  email: z
    .string()
    .trim()
    .pipe(z.union([emailInput, z.literal('')])),
});

export default function MemberForm({
  member,
  onSaved,
  onClose,
}: Props): ReactElement {
  const {showMessage, showResult} = useSnackbar();
  const creation = useBackendMutation('createMember', ['roster']);
  const update = useBackendMutation('updateMember', ['roster']);
  const invitation = useBackendMutation('inviteMember', ['roster']);
  const defaultValues = {
    displayName: member?.displayName ?? '',
    role: member?.role ?? 'nurse',
    email: '',
  };

  const form = useSchemaForm(
    memberFormSchema,
    defaultValues,
    async ({email, ...body}) => {
      const {id} = await (member
        ? update.mutateAsync({params: {memberId: member.id}, body})
        : creation.mutateAsync({body}));
      showMessage(translate('common.nameSaved', {name: body.displayName}));
      if (email) {
        showResult(
          invitation.mutateAsync({params: {memberId: id}, body: {email}}),
          translate('facility.inviteSent', {email}),
        );
      }
      onClose();
      onSaved?.();
    },
  );
  return (
    <FormSheet
      title={member ? translate('roster.edit') : translate('roster.add')}
      form={form}
      onClose={onClose}>
      <TextField
        control={form.control}
        name="displayName"
        label={translate('common.name')}
        autoCapitalize="words"
        autoFocus={!member}
      />
      <SelectField
        control={form.control}
        name="role"
        label={translate('roster.role')}
        options={MEMBER_ROLE_OPTIONS}
      />
      {!member && (
        <EmailField
          control={form.control}
          name="email"
          hint={translate('roster.emailHint')}
        />
      )}
    </FormSheet>
  );
}
