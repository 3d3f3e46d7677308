import CardList from '@components/CardList';
import EmptyState from '@components/EmptyState';
import InitialsAvatar from '@components/InitialsAvatar';
import ListRow from '@components/ListRow';
import SearchBox from '@components/SearchBox';
import StatusChip from '@components/StatusChip';
import type {RosterEntry} from '@core/api/schemas/members';
import {sortBy} from '@core/collections';
import {matchesSearch} from '@core/rules/searchText';
import joinDetails from '@helpers/joinDetails';
import translate from '@locales/translate';
import {ROLE_LABELS} from '@modules/AccessModule/Helpers/roleLabels';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {
  formatShift,
  formatWeekdays,
  groupWeeklyShifts,
} from '../Helpers/formatShifts';
import getAccountStatus from '../Helpers/getAccountStatus';

type Props = Readonly<{members: readonly RosterEntry[]}>;

function describeMember({role, weeklyShifts}: RosterEntry): string {
  const patterns = groupWeeklyShifts(weeklyShifts).map(
    pattern => `${formatWeekdays(pattern.weekdays)} ${formatShift(pattern)}`,
  );
  return joinDetails(
    ROLE_LABELS[role],
    patterns.join('; ') || translate('roster.noFixedShifts'),
  );
}

export default function RosterList({members}: Props): ReactElement {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const matches = members.filter(({displayName, role, email}) =>
    matchesSearch(joinDetails(displayName, ROLE_LABELS[role], email), search),
  );
  return (
    <CardList
      items={sortBy(
        matches,
        ({active}) => !active,
        ({confirmed}) => confirmed,
      )}
      header={
        <SearchBox label={translate('roster.search')} onChange={setSearch} />
      }
      emptyState={
        <EmptyState
          icon="account-search-outline"
          title={translate('roster.noMatches')}
          message={translate('roster.noMatchesHint')}
        />
      }
      renderItem={member => {
        const status = getAccountStatus(member);
        return (
          <ListRow
            hasChevron
            leading={
              <InitialsAvatar
                name={member.displayName}
                tone={member.active ? 'brand' : 'neutral'}
              />
            }
            title={member.displayName}
            subtitle={describeMember(member)}
            trailing={status && <StatusChip {...status} />}
            onPress={() => navigation.navigate('Member', {memberId: member.id})}
          />
        );
      }}
    />
  );
}
