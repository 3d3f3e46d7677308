import FormSheet from '@components/FormSheet';
import TextField from '@components/inputs/TextField';
import {profileInput} from '@core/api/schemas/access';
import {formatPhoneNumber} from '@core/rules/phoneNumbers';
import useBackendMutation from '@hooks/useBackendMutation';
import useSchemaForm from '@hooks/useSchemaForm';
import translate from '@locales/translate';
import type {ReactElement} from 'react';
import useProfile from '../Hooks/useProfile';

type Props = Readonly<{onClose(): void}>;

export default function ProfileForm({onClose}: Props): ReactElement {
  const {member, facility} = useProfile();
  const update = useBackendMutation('updateProfile', ['roster']);
  const defaultValues = {
    displayName: member.displayName,
    phone: member.phone
      ? formatPhoneNumber(member.phone, facility.country)
      : '',
  };
  const form = useSchemaForm(profileInput, defaultValues, body =>
    update.mutateAsync({body}).then(onClose),
  );
  return (
    <FormSheet
      title={translate('access.editProfile')}
      form={form}
      onClose={onClose}>
      <TextField
        control={form.control}
        name="displayName"
        label={translate('access.yourName')}
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="phone"
        label={translate('patients.mobile')}
        hint={translate('access.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
    </FormSheet>
  );
}
