import ActionButton from '@components/ActionButton';
import EmptyState from '@components/EmptyState';
import InitialsAvatar from '@components/InitialsAvatar';
import ListRow from '@components/ListRow';
import PickerSheet from '@components/PickerSheet';
import QueryView from '@components/QueryView';
import type {Patient} from '@core/api/schemas/patients';
import useDisclosure from '@hooks/useDisclosure';
import translate from '@locales/translate';
import {useState, type ReactElement} from 'react';
import usePatientSearchQuery from '../Hooks/usePatientSearchQuery';
import PatientForm from './PatientForm';

type Props = Readonly<{onSelect(patient: Patient): void; onClose(): void}>;

/** Finds a patient, or adds one without leaving the form underneath. */
export default function PatientPicker({
  onSelect,
  onClose,
}: Props): ReactElement {
  const [search, setSearch] = useState('');
  const query = usePatientSearchQuery(search);
  const patientForm = useDisclosure();
  if (patientForm.isOpen) {
    return (
      <PatientForm
        search={search}
        onSaved={onSelect}
        onClose={patientForm.close}
      />
    );
  }
  return (
    <PickerSheet
      title={translate('patients.patient')}
      items={query.data?.patients ?? []}
      onSearch={setSearch}
      onClose={onClose}
      header={
        <ActionButton
          variant="outlined"
          icon="plus"
          label={translate('patients.add')}
          onPress={patientForm.open}
        />
      }
      emptyState={
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="account-search-outline"
              title={translate('patients.noMatches')}
              message={translate('patients.noMatchesHint')}
            />
          )}
        </QueryView>
      }
      renderItem={patient => (
        <ListRow
          leading={<InitialsAvatar name={patient.fullName} />}
          title={patient.fullName}
          subtitle={translate('patients.mrnValue', {mrn: patient.mrn})}
          onPress={() => onSelect(patient)}
        />
      )}
    />
  );
}
