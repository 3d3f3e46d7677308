import EmptyState from '@components/EmptyState';
import QueryView from '@components/QueryView';
import ScrollPage from '@components/ScrollPage';
import SplitLayout from '@components/SplitLayout';
import type {RosterEntry} from '@core/api/schemas/members';
import useBackendQuery from '@hooks/useBackendQuery';
import translate from '@locales/translate';
import type {ReactElement} from 'react';
import MemberAccountCard from './MemberAccountCard';
import ShiftOverridesCard from './ShiftOverridesCard';
import TimeOffCard from './TimeOffCard';
import UnconfirmedMemberCard from './UnconfirmedMemberCard';
import UncoveredCasesCallout from './UncoveredCasesCallout';
import WeeklyShiftsCard from './WeeklyShiftsCard';

type Props = Readonly<{memberId: string; roster: readonly RosterEntry[]}>;

export default function MemberDetail({memberId, roster}: Props): ReactElement {
  const availabilityQuery = useBackendQuery(
    'getMemberAvailability',
    {params: {memberId}},
    {topics: ['roster']},
  );
  const member = roster.find(({id}) => id === memberId);
  if (!member) {
    return (
      <EmptyState
        icon="account-search-outline"
        title={translate('roster.notFound')}
        message={translate('roster.notFoundHint')}
      />
    );
  }
  return (
    <ScrollPage>
      {!member.confirmed && (
        <UnconfirmedMemberCard member={member} roster={roster} />
      )}
      <UncoveredCasesCallout memberId={memberId} />
      <SplitLayout
        primary={
          <>
            <MemberAccountCard member={member} />
            <WeeklyShiftsCard member={member} />
          </>
        }
        secondary={
          <QueryView query={availabilityQuery}>
            {({absences, shiftOverrides}) => (
              <>
                <TimeOffCard memberId={memberId} absences={absences} />
                <ShiftOverridesCard
                  memberId={memberId}
                  shiftOverrides={shiftOverrides}
                />
              </>
            )}
          </QueryView>
        }
      />
    </ScrollPage>
  );
}
