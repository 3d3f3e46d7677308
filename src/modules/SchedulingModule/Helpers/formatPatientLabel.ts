import joinDetails from '@helpers/joinDetails';
import translate from '@locales/translate';

export default function formatPatientLabel(
  fullName: string,
  mrn: string,
): string {
  return fullName
    ? joinDetails(fullName, translate('patients.mrnValue', {mrn}))
    : translate('cases.deletedPatient');
}
