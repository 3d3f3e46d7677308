import AppText from '@components/AppText';
import CardList from '@components/CardList';
import EmptyState from '@components/EmptyState';
import InitialsAvatar from '@components/InitialsAvatar';
import ListRow from '@components/ListRow';
import QueryView from '@components/QueryView';
import SearchBox from '@components/SearchBox';
import translate from '@locales/translate';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import usePatientSearchQuery from '../Hooks/usePatientSearchQuery';
import SendingStatusCallout from './SendingStatusCallout';

export default function PatientList(): ReactElement {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const query = usePatientSearchQuery(search);
  const emptyState = search ? (
    <EmptyState
      icon="account-search-outline"
      title={translate('patients.noMatches')}
      message={translate('patients.noMatchesHint')}
    />
  ) : (
    <EmptyState
      icon="account-heart-outline"
      title={translate('patients.empty')}
      message={translate('patients.emptyHint')}
    />
  );
  return (
    <CardList
      items={query.data?.patients ?? []}
      header={
        <>
          <SendingStatusCallout />
          <SearchBox
            label={translate('patients.search')}
            onChange={setSearch}
          />
          {query.data?.hasMore && (
            <AppText variant="bodySmall" tone="muted">
              {translate('patients.hasMore', {
                count: query.data.patients.length,
              })}
            </AppText>
          )}
        </>
      }
      emptyState={<QueryView query={query}>{() => emptyState}</QueryView>}
      renderItem={({id, fullName, mrn}) => (
        <ListRow
          hasChevron
          leading={<InitialsAvatar name={fullName} />}
          title={fullName}
          subtitle={translate('patients.mrnValue', {mrn})}
          onPress={() => navigation.navigate('Patient', {patientId: id})}
        />
      )}
    />
  );
}
