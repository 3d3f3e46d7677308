import InitialsAvatar from '@components/InitialsAvatar';
import ListRow from '@components/ListRow';
import PickerSheet from '@components/PickerSheet';
import StatusChip from '@components/StatusChip';
import type {StaffMember} from '@core/api/schemas/availability';
import type {CaseRecord} from '@core/api/schemas/cases';
import {sortBy} from '@core/collections';
import {rankCandidates, type TeamSlot} from '@core/rules/scheduling/candidates';
import type {DaySchedule} from '@core/rules/scheduling/DaySchedule';
import {isDuplicateAssignment} from '@core/rules/scheduling/normalizeAssignments';
import {
  getAssignedSpan,
  getFullTeam,
  getPlannedSpan,
} from '@core/rules/scheduling/reservations';
import {matchesSearch} from '@core/rules/searchText';
import joinDetails from '@helpers/joinDetails';
import translate from '@locales/translate';
import {ROLE_LABELS} from '@modules/AccessModule/Helpers/roleLabels';
import {useMemo, useState, type ReactElement} from 'react';
import getCandidateStatus from '../../Helpers/getCandidateStatus';
import usePlanNames from '../../Hooks/usePlanNames';

type Props = Readonly<{
  record: CaseRecord;
  slot: TeamSlot;
  day: DaySchedule;
  onSelect(member: StaffMember): void;
  onClose(): void;
}>;

export default function MemberPicker({
  record,
  slot,
  day,
  onSelect,
  onClose,
}: Props): ReactElement {
  const names = usePlanNames(day.cases);
  const [search, setSearch] = useState('');
  const candidates = useMemo(() => {
    const isInSlotAlready = (memberId: string): boolean =>
      getFullTeam(record).some(other =>
        isDuplicateAssignment(other, {...slot, memberId}),
      );
    // Anyone can be booked in any role, but those who hold it come first.
    return sortBy(
      rankCandidates(
        record,
        slot,
        day,
        ({id, active}) => active && !isInSlotAlready(id),
      ),
      ({member}) => member.role !== slot.role,
    );
  }, [record, slot, day]);
  return (
    <PickerSheet
      title={ROLE_LABELS[slot.role]}
      subtitle={joinDetails(
        record.roomName,
        names.formatSpan(getAssignedSpan(getPlannedSpan(record), slot)),
      )}
      items={candidates.filter(({member}) =>
        matchesSearch(
          `${member.displayName} ${ROLE_LABELS[member.role]}`,
          search,
        ),
      )}
      onSearch={setSearch}
      onClose={onClose}
      renderItem={candidate => (
        <ListRow
          leading={
            <InitialsAvatar
              name={candidate.member.displayName}
              tone={candidate.member.role === slot.role ? 'brand' : 'neutral'}
            />
          }
          title={candidate.member.displayName}
          subtitle={joinDetails(
            ROLE_LABELS[candidate.member.role],
            !candidate.member.confirmed && translate('roster.unconfirmed'),
          )}
          trailing={
            <StatusChip {...getCandidateStatus(candidate, names, day.now)} />
          }
          onPress={() => {
            onClose();
            onSelect(candidate.member);
          }}
        />
      )}
    />
  );
}
