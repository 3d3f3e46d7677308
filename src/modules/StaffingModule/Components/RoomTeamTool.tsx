import AppText from '@components/AppText';
import EmptyState from '@components/EmptyState';
import FieldRow from '@components/inputs/FieldRow';
import PickerButton from '@components/inputs/PickerButton';
import SectionCard from '@components/SectionCard';
import type {CaseRecord} from '@core/api/schemas/cases';
import {TEAM_ROLES} from '@core/api/schemas/members';
import {sortBy} from '@core/collections';
import type {TeamSlot} from '@core/rules/scheduling/candidates';
import {
  createWholeCaseSlot,
  getPlannedSpan,
} from '@core/rules/scheduling/reservations';
import {getBoundingSpan, sumMinutes} from '@core/rules/spans';
import formatList from '@helpers/formatList';
import translate from '@locales/translate';
import {ROLE_LABELS} from '@modules/AccessModule/Helpers/roleLabels';
import MemberPicker from '@modules/SchedulingModule/Components/Booking/MemberPicker';
import {useState, type ReactElement} from 'react';
import PlanEditsReview from './PlanEditsReview';
import type {RoomListProps} from './RoomListTool';

const CREW_ROLES = TEAM_ROLES.filter(role => role !== 'surgeon');

/** Each chosen member takes the place of whoever is in the room in that role. */
function applyTeam(
  record: CaseRecord,
  team: CaseRecord['assignments'],
): CaseRecord {
  const replaced = team.flatMap(({role, memberId}) => {
    const holders = sortBy(
      record.assignments.filter(
        other =>
          other.role === role &&
          (!other.supervising || other.memberId === memberId),
      ),
      other => other.memberId !== memberId,
    );
    const otherPositionCount = Math.max(
      0,
      record.requiredRoles.filter(required => required === role).length - 1,
    );
    return holders.filter(
      (holder, index) =>
        holder.memberId === memberId ||
        index < holders.length - otherPositionCount,
    );
  });
  return {
    ...record,
    assignments: [
      ...record.assignments.filter(
        assignment => !replaced.includes(assignment),
      ),
      ...team,
    ],
  };
}

export default function RoomTeamTool({
  day,
  cases,
  roomSelect,
}: RoomListProps): ReactElement {
  const [team, setTeam] = useState<CaseRecord['assignments']>([]);
  const [pickedSlot, setPickedSlot] = useState<TeamSlot>();
  const caseIds = new Set(cases.map(({id}) => id));
  // The picker rates each member for the whole list, as if it were one long case.
  const wholeList = {
    ...cases[0],
    assignments: [],
    plannedMin: sumMinutes([getBoundingSpan(cases.map(getPlannedSpan))]),
  };
  return (
    <>
      <PlanEditsReview
        header={
          <SectionCard>
            {roomSelect}
            <FieldRow>
              {CREW_ROLES.map(role => (
                <PickerButton
                  key={role}
                  label={ROLE_LABELS[role]}
                  text={team.find(member => member.role === role)?.displayName}
                  onPress={() => setPickedSlot(createWholeCaseSlot(role))}
                />
              ))}
            </FieldRow>
          </SectionCard>
        }
        drafts={
          team.length > 0 ? cases.map(record => applyTeam(record, team)) : []
        }
        renderDetails={({assignments}) => (
          <AppText tone="muted">
            {formatList(assignments.map(({displayName}) => displayName))}
          </AppText>
        )}
        emptyState={
          <EmptyState
            icon="account-group-outline"
            title={translate('staffing.chooseTeam')}
            message={translate('staffing.chooseTeamHint')}
          />
        }
      />
      {pickedSlot && (
        <MemberPicker
          record={wholeList}
          slot={pickedSlot}
          day={{...day, cases: day.cases.filter(({id}) => !caseIds.has(id))}}
          onSelect={({id, displayName}) =>
            setTeam([
              ...team.filter(({role}) => role !== pickedSlot.role),
              {...pickedSlot, memberId: id, displayName},
            ])
          }
          onClose={() => setPickedSlot(undefined)}
        />
      )}
    </>
  );
}
