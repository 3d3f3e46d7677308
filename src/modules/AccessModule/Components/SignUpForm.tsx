import EmailField from '@components/inputs/EmailField';
import PasswordField from '@components/inputs/PasswordField';
import SelectField from '@components/inputs/SelectField';
import TextField from '@components/inputs/TextField';
import SegmentedControl from '@components/SegmentedControl';
import {
  codeInput,
  newAccountInput,
  newFacilityInput,
} from '@core/api/schemas/access';
import {teamRoleSchema} from '@core/api/schemas/members';
import useSchemaForm from '@hooks/useSchemaForm';
import useSession from '@hooks/useSession';
import translate from '@locales/translate';
import {useState, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';
import {getDeviceRegion, getTimeZoneOptions} from '../Helpers/regions';
import {TEAM_ROLE_OPTIONS} from '../Helpers/roleLabels';
import AuthCard from './AuthCard';

const signUpFormSchema = z.discriminatedUnion('mode', [
  newAccountInput.extend({
    mode: z.literal('create'),
    facility: newFacilityInput,
  }),
  newAccountInput.extend({
    mode: z.literal('join'),
    inviteCode: codeInput,
    role: teamRoleSchema,
  }),
]);

const MODE_OPTIONS = [
  {value: 'create', label: translate('access.newFacility')},
  {value: 'join', label: translate('access.joinWithCode')},
] as const;

export default function SignUpForm(): ReactElement {
  const {callApi, startSession} = useSession();
  const [defaultValues] = useState(
    () =>
      ({
        mode: 'create',
        displayName: '',
        email: '',
        password: '',
        facility: {name: '', ...getDeviceRegion()},
        inviteCode: '',
        role: 'nurse',
      }) as const,
  );
  const form = useSchemaForm(signUpFormSchema, defaultValues, async body =>
    startSession(await callApi('signUp', {body})),
  );
  const {control} = form;
  const mode = useWatch({control, name: 'mode'});
  return (
    <AuthCard
      title={translate('access.signUpTitle')}
      form={form}
      submitLabel={
        mode === 'create'
          ? translate('access.createFacility')
          : translate('access.joinFacility')
      }>
      <SegmentedControl
        label={translate('access.signUpMode')}
        options={MODE_OPTIONS}
        value={mode}
        onChange={value => form.setValue('mode', value)}
      />
      <TextField
        control={control}
        name="displayName"
        label={translate('access.yourName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <EmailField control={control} name="email" />
      <PasswordField
        control={control}
        name="password"
        label={translate('access.password')}
        isNew
      />
      {mode === 'create' && (
        <>
          <TextField
            control={control}
            name="facility.name"
            label={translate('facility.name')}
            autoCapitalize="words"
          />
          <SelectField
            control={control}
            name="facility.timezone"
            label={translate('facility.timeZone')}
            options={getTimeZoneOptions(defaultValues.facility.timezone)}
          />
        </>
      )}
      {mode === 'join' && (
        <>
          <TextField
            control={control}
            name="inviteCode"
            label={translate('access.inviteCode')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <SelectField
            control={control}
            name="role"
            label={translate('access.yourRole')}
            hint={translate('access.roleHint')}
            options={TEAM_ROLE_OPTIONS}
          />
        </>
      )}
    </AuthCard>
  );
}
