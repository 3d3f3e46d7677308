import CardList from '@components/CardList';
import ListRow from '@components/ListRow';
import QueryView from '@components/QueryView';
import joinDetails from '@helpers/joinDetails';
import useBackendQuery from '@hooks/useBackendQuery';
import translate from '@locales/translate';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import type {ReactElement} from 'react';
import describeHistoryEvent from '../Helpers/describeHistoryEvent';

type Props = Readonly<{caseId: string}>;

export default function CaseHistoryList({caseId}: Props): ReactElement {
  const time = useFacilityTime();
  const query = useBackendQuery(
    'getCaseHistory',
    {params: {caseId}},
    {topics: ['cases']},
  );
  const getMemberName = (memberId: string): string =>
    query.data?.members.find(({id}) => id === memberId)?.displayName ??
    translate('booking.someMember');
  return (
    <QueryView query={query}>
      {({entries}) => (
        <CardList
          items={entries}
          renderItem={({event, memberId, at}) => {
            const {icon, title, detail} = describeHistoryEvent(
              event,
              getMemberName,
              time,
            );
            return (
              <ListRow
                icon={icon}
                title={title}
                subtitle={[
                  detail,
                  joinDetails(time.formatDateTime(at), getMemberName(memberId)),
                ]
                  .filter(Boolean)
                  .join('\n')}
              />
            );
          }}
        />
      )}
    </QueryView>
  );
}
