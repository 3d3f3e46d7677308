import PickerButton from '@components/inputs/PickerButton';
import SelectField from '@components/inputs/SelectField';
import type {CaseRecord} from '@core/api/schemas/cases';
import type {Patient} from '@core/api/schemas/patients';
import formatMinutes from '@helpers/formatMinutes';
import joinDetails from '@helpers/joinDetails';
import useDisclosure from '@hooks/useDisclosure';
import translate from '@locales/translate';
import {ROLE_LABELS} from '@modules/AccessModule/Helpers/roleLabels';
import PatientPicker from '@modules/PatientTextsModule/Components/PatientPicker';
import useSurgeonOptions from '@modules/RosterModule/Hooks/useSurgeonOptions';
import useTemplatesQuery from '@modules/TemplatesModule/Hooks/useTemplatesQuery';
import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {setBookingValues, type BookingForm} from '../../Helpers/bookingForm';
import formatPatientLabel from '../../Helpers/formatPatientLabel';

type Props = Readonly<{form: BookingForm; saved: CaseRecord | undefined}>;

export default function CaseFields({form, saved}: Props): ReactElement {
  const {control} = form;
  const patientPicker = useDisclosure();
  const patientLabel = useWatch({control, name: 'patientLabel'});
  const {fieldState: patientState} = useController({
    control,
    name: 'patientId',
  });
  const templates =
    useTemplatesQuery().data?.templates.filter(
      ({id, archived}) => !archived || id === saved?.templateId,
    ) ?? [];
  const surgeonOptions = useSurgeonOptions(saved?.surgeonId);

  function selectPatient({id, fullName, mrn}: Patient): void {
    patientPicker.close();
    setBookingValues(form, {
      patientId: id,
      patientLabel: formatPatientLabel(fullName, mrn),
    });
  }

  function applyTemplate(templateId: string): void {
    const template = templates.find(({id}) => id === templateId);
    if (template) {
      setBookingValues(form, {
        surgeonId: template.surgeonId,
        plannedMin: template.expectedMin,
      });
    }
  }

  return (
    <>
      <PickerButton
        label={translate('patients.patient')}
        text={patientLabel}
        error={patientState.error?.message}
        disabled={Boolean(saved?.checkedInAt)}
        onPress={patientPicker.open}
      />
      <SelectField
        control={control}
        name="templateId"
        label={translate('cases.procedure')}
        options={templates.map(({id, name, surgeonName, expectedMin}) => ({
          value: id,
          label: name,
          description: joinDetails(surgeonName, formatMinutes(expectedMin)),
        }))}
        emptyMessage={translate('booking.noTemplates')}
        disabled={Boolean(saved?.inRoomAt)}
        onSelect={applyTemplate}
      />
      <SelectField
        control={control}
        name="surgeonId"
        label={ROLE_LABELS.surgeon}
        options={surgeonOptions}
      />
      {patientPicker.isOpen && (
        <PatientPicker onSelect={selectPatient} onClose={patientPicker.close} />
      )}
    </>
  );
}
