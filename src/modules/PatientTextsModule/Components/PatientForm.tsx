import FormSheet from '@components/FormSheet';
import TextField from '@components/inputs/TextField';
import {patientInput, type Patient} from '@core/api/schemas/patients';
import {deriveFirstName} from '@core/rules/personNames';
import useBackendMutation from '@hooks/useBackendMutation';
import useSchemaForm from '@hooks/useSchemaForm';
import translate from '@locales/translate';
import type {ReactElement} from 'react';

type Props = Readonly<{
  patient?: Patient;
  /** What the admin searched for before choosing to add a patient. */
  search?: string;
  onSaved?(patient: Patient): void;
  onClose(): void;
}>;

export default function PatientForm({
  patient,
  search = '',
  onSaved,
  onClose,
}: Props): ReactElement {
  const creation = useBackendMutation('createPatient', ['patients']);
  const update = useBackendMutation('updatePatient', ['patients']);
  const searchedValues = /\d/.test(search)
    ? {fullName: '', firstName: '', mrn: search}
    : {fullName: search, firstName: deriveFirstName(search), mrn: ''};
  const form = useSchemaForm(
    patientInput,
    patient ?? searchedValues,
    async body => {
      const saved = await (patient
        ? update.mutateAsync({params: {patientId: patient.id}, body})
        : creation.mutateAsync({body}));
      onClose();
      onSaved?.(saved);
    },
  );
  const {control} = form;

  /** The name in texts follows the full name until it is edited by hand. */
  function prefillFirstName(nextFullName: string): void {
    const {fullName, firstName} = form.getValues();
    if (firstName === deriveFirstName(fullName)) {
      form.setValue('firstName', deriveFirstName(nextFullName));
    }
  }

  return (
    <FormSheet
      title={patient ? translate('patients.edit') : translate('patients.add')}
      form={form}
      onClose={onClose}>
      <TextField
        control={control}
        name="fullName"
        label={translate('patients.fullName')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!patient}
        onChangeText={prefillFirstName}
      />
      <TextField
        control={control}
        name="mrn"
        label={translate('patients.mrn')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="firstName"
        label={translate('patients.firstName')}
        hint={translate('patients.firstNameHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
