import QueryView from '@components/QueryView';
import Screen from '@components/Screen';
import translate from '@locales/translate';
import PatientContacts from '@modules/PatientTextsModule/Components/PatientContacts';
import usePatientQuery from '@modules/PatientTextsModule/Hooks/usePatientQuery';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';

export default function PatientScreen({
  route,
}: StaticScreenProps<{patientId: string}>): ReactElement {
  const query = usePatientQuery(route.params.patientId);
  return (
    <Screen
      title={query.data?.fullName ?? translate('patients.patient')}
      subtitle={
        query.data && translate('patients.mrnValue', {mrn: query.data.mrn})
      }>
      <QueryView query={query}>
        {patient => <PatientContacts patient={patient} />}
      </QueryView>
    </Screen>
  );
}
