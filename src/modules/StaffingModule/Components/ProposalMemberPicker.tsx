import QueryView from '@components/QueryView';
import Sheet from '@components/Sheet';
import type {StaffMember} from '@core/api/schemas/availability';
import type {CaseRecord} from '@core/api/schemas/cases';
import {indexById} from '@core/collections';
import type {TeamSlot} from '@core/rules/scheduling/candidates';
import {ROLE_LABELS} from '@modules/AccessModule/Helpers/roleLabels';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import MemberPicker from '@modules/SchedulingModule/Components/Booking/MemberPicker';
import useDayScheduleQuery from '@modules/SchedulingModule/Hooks/useDayScheduleQuery';
import type {ReactElement} from 'react';

type Props = Readonly<{
  draft: CaseRecord;
  slot: TeamSlot;
  drafts: readonly CaseRecord[];
  onSelect(member: StaffMember): void;
  onClose(): void;
}>;

/** The team picker, with the rest of the proposal counted as if it were saved. */
export default function ProposalMemberPicker({
  draft,
  drafts,
  ...pickerProps
}: Props): ReactElement {
  const query = useDayScheduleQuery(
    useFacilityTime().getDate(draft.plannedStart),
  );
  const day = query.data;
  if (!day) {
    return (
      <Sheet
        title={ROLE_LABELS[pickerProps.slot.role]}
        onClose={pickerProps.onClose}>
        <QueryView query={query}>{() => null}</QueryView>
      </Sheet>
    );
  }
  const draftsById = indexById(drafts);
  return (
    <MemberPicker
      {...pickerProps}
      record={draft}
      day={{
        ...day,
        cases: day.cases.map(summary => ({
          ...summary,
          ...draftsById.get(summary.id),
        })),
      }}
    />
  );
}
