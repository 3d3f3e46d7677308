import Screen from '@components/Screen';
import useDisclosure from '@hooks/useDisclosure';
import translate from '@locales/translate';
import FailedTextList from '@modules/PatientTextsModule/Components/FailedTextList';
import PatientForm from '@modules/PatientTextsModule/Components/PatientForm';
import PatientList from '@modules/PatientTextsModule/Components/PatientList';
import PatientTabs, {
  type PatientTab,
} from '@modules/PatientTextsModule/Components/PatientTabs';
import ReplyList from '@modules/PatientTextsModule/Components/ReplyList';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

export default function PatientsScreen(): ReactElement {
  const navigation = useNavigation();
  const [tab, setTab] = useState<PatientTab>('patients');
  const patientForm = useDisclosure();
  return (
    <Screen
      title={translate('navigation.patients')}
      toolbar={<PatientTabs tab={tab} onChange={setTab} />}
      addAction={
        tab === 'patients'
          ? {label: translate('patients.add'), onPress: patientForm.open}
          : undefined
      }>
      {tab === 'patients' && <PatientList />}
      {tab === 'replies' && <ReplyList />}
      {tab === 'failures' && <FailedTextList />}
      {patientForm.isOpen && (
        <PatientForm
          onSaved={({id}) => navigation.navigate('Patient', {patientId: id})}
          onClose={patientForm.close}
        />
      )}
    </Screen>
  );
}
