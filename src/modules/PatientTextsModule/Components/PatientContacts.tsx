import ActionButton from '@components/ActionButton';
import AppText from '@components/AppText';
import Callout from '@components/Callout';
import ConfirmSheet from '@components/ConfirmSheet';
import IconAction from '@components/IconAction';
import ListRow from '@components/ListRow';
import ScrollPage from '@components/ScrollPage';
import SectionCard from '@components/SectionCard';
import type {PatientDetail} from '@core/api/schemas/patients';
import {LIMITS} from '@core/limits';
import useBackendMutation from '@hooks/useBackendMutation';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import ContactCard from './ContactCard';
import ContactForm from './ContactForm';
import PatientForm from './PatientForm';

type Props = Readonly<{patient: PatientDetail}>;

export default function PatientContacts({patient}: Props): ReactElement {
  const navigation = useNavigation();
  const {showMessage} = useSnackbar();
  const deletion = useBackendMutation('deletePatient', ['patients', 'cases']);
  const [sheet, setSheet] = useState<'edit' | 'addContact' | 'delete'>();
  const closeSheet = (): void => setSheet(undefined);
  const {id, fullName, firstName, contacts} = patient;

  async function deletePatient(): Promise<void> {
    await deletion.mutateAsync({params: {patientId: id}});
    navigation.goBack();
    showMessage(translate('patients.deleted'));
  }

  return (
    <ScrollPage>
      <SectionCard>
        <ListRow
          title={firstName || translate('patients.noFirstName')}
          subtitle={translate('patients.firstName')}
          action={
            <IconAction
              icon="pencil-outline"
              label={translate('patients.edit')}
              onPress={() => setSheet('edit')}
            />
          }
        />
      </SectionCard>
      <AppText role="heading" variant="titleSmall" tone="muted">
        {translate('patients.contactCount', {
          count: contacts.length,
          limit: LIMITS.contactsPerPatient,
        })}
      </AppText>
      {contacts.length === 0 && (
        <Callout tone="brand" message={translate('patients.noContacts')} />
      )}
      {contacts.map(contact => (
        <ContactCard key={contact.id} contact={contact} />
      ))}
      {contacts.length < LIMITS.contactsPerPatient && (
        <ActionButton
          variant="outlined"
          icon="plus"
          label={translate('patients.addContact')}
          onPress={() => setSheet('addContact')}
        />
      )}
      <ActionButton
        variant="text"
        destructive
        label={translate('patients.delete')}
        onPress={() => setSheet('delete')}
      />
      {sheet === 'edit' && (
        <PatientForm patient={patient} onClose={closeSheet} />
      )}
      {sheet === 'addContact' && (
        <ContactForm patientId={id} onClose={closeSheet} />
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          destructive
          title={translate('patients.deleteTitle', {name: fullName})}
          message={translate('patients.deleteMessage')}
          confirmLabel={translate('common.delete')}
          onConfirm={deletePatient}
          onClose={closeSheet}
        />
      )}
    </ScrollPage>
  );
}
