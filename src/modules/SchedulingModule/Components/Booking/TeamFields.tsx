import ActionButton from '@components/ActionButton';
import Column from '@components/Column';
import InitialsAvatar from '@components/InitialsAvatar';
import ListRow from '@components/ListRow';
import MenuButton from '@components/MenuButton';
import MenuSheet, {type MenuItems} from '@components/MenuSheet';
import SectionHeading from '@components/SectionHeading';
import StatusChip from '@components/StatusChip';
import type {StaffMember} from '@core/api/schemas/availability';
import type {CaseRecord} from '@core/api/schemas/cases';
import {TEAM_ROLES} from '@core/api/schemas/members';
import {sortBy} from '@core/collections';
import {rankCandidates, type TeamSlot} from '@core/rules/scheduling/candidates';
import {findOpenRoles} from '@core/rules/scheduling/openRoles';
import {
  createWholeCaseSlot,
  getPlannedSpan,
} from '@core/rules/scheduling/reservations';
import formatList from '@helpers/formatList';
import translate from '@locales/translate';
import {ROLE_LABELS} from '@modules/AccessModule/Helpers/roleLabels';
import {useState, type ReactElement} from 'react';
import {describeSlot} from '../../Helpers/describeAdvice';
import getCandidateStatus from '../../Helpers/getCandidateStatus';
import type {BookingDraft} from '../../Hooks/useBookingDraft';
import usePlanNames from '../../Hooks/usePlanNames';
import AssignmentTimesForm from './AssignmentTimesForm';
import MemberPicker from './MemberPicker';

type Assignments = CaseRecord['assignments'];
type Props = Readonly<{
  booking: BookingDraft;
  onChange(assignments: Assignments): void;
}>;

/** `index` is the assignment being edited. The picker adds one when it has none. */
type OpenSheet =
  | {type: 'role'}
  | {type: 'member'; slot: TeamSlot; index?: number}
  | {type: 'times'; slot: TeamSlot; index: number};

function findPreviousTeam({draft, day}: BookingDraft): Assignments {
  const earlierCases = day.cases.filter(
    ({id, roomId, plannedStart}) =>
      id !== draft.id &&
      roomId === draft.roomId &&
      plannedStart < draft.plannedStart,
  );
  const assignments =
    sortBy(earlierCases, ({plannedStart}) => plannedStart).at(-1)
      ?.assignments ?? [];
  // Whoever finishes that case stays for the whole of this one.
  return assignments
    .filter(
      ({memberId, toMin}) => toMin === null && day.staff.get(memberId)?.active,
    )
    .map(assignment => ({...assignment, fromMin: 0}));
}

export default function TeamFields({booking, onChange}: Props): ReactElement {
  const {draft, day} = booking;
  const {assignments} = draft;
  const names = usePlanNames(day.cases);
  const [sheet, setSheet] = useState<OpenSheet>();
  const closeSheet = (): void => setSheet(undefined);
  const caseSpan = getPlannedSpan(draft);
  const previousTeam = findPreviousTeam(booking);

  function updateAssignment(
    index: number,
    changes: Partial<Assignments[number]>,
  ): void {
    onChange(
      assignments.map((assignment, otherIndex) =>
        otherIndex === index ? {...assignment, ...changes} : assignment,
      ),
    );
  }

  function assignMember(
    slot: TeamSlot,
    index: number | undefined,
    {id: memberId, displayName}: StaffMember,
  ): void {
    if (index === undefined) {
      onChange([...assignments, {...slot, memberId, displayName}]);
    } else {
      updateAssignment(index, {memberId, displayName});
    }
  }

  function getMenuItems(slot: TeamSlot, index: number): MenuItems {
    return [
      {
        label: translate('booking.replace'),
        icon: 'account-switch-outline',
        onPress: () => setSheet({type: 'member', slot, index}),
      },
      {
        label: translate('booking.partOfCase'),
        description: translate('booking.partOfCaseHint'),
        icon: 'clock-edit-outline',
        onPress: () => setSheet({type: 'times', slot, index}),
      },
      slot.role === 'anesthesia' && {
        label: slot.supervising
          ? translate('booking.markHandsOn')
          : translate('booking.markSupervising'),
        description: translate('booking.supervisingHint', {
          count: day.supervisionLimit,
        }),
        icon: 'eye-outline',
        onPress: () =>
          updateAssignment(index, {supervising: !slot.supervising}),
      },
      {
        label: translate('common.remove'),
        icon: 'account-minus-outline',
        destructive: true,
        onPress: () =>
          onChange(
            assignments.filter(
              (_assignment, otherIndex) => otherIndex !== index,
            ),
          ),
      },
    ];
  }

  return (
    <Column gap="xs">
      <SectionHeading
        title={translate('cases.team')}
        action={
          <ActionButton
            variant="text"
            icon="plus"
            label={translate('common.add')}
            accessibilityLabel={translate('booking.addToTeam')}
            onPress={() => setSheet({type: 'role'})}
          />
        }
      />
      {assignments.length === 0 && previousTeam.length > 0 && (
        <ListRow
          icon="account-group-outline"
          tone="brand"
          title={translate('booking.reuseTeam')}
          subtitle={formatList(
            previousTeam.map(({displayName}) => displayName),
          )}
          onPress={() => onChange(previousTeam)}
        />
      )}
      {assignments.map((assignment, index) => {
        const [candidate] = rankCandidates(
          draft,
          assignment,
          day,
          ({id}) => id === assignment.memberId,
        );
        const status =
          candidate && getCandidateStatus(candidate, names, day.now);
        return (
          <ListRow
            key={index}
            leading={
              <InitialsAvatar
                name={assignment.displayName}
                tone={status?.tone === 'danger' ? 'danger' : 'brand'}
              />
            }
            title={assignment.displayName}
            subtitle={describeSlot(assignment, caseSpan, names)}
            trailing={status && <StatusChip {...status} />}
            action={
              <MenuButton
                label={translate('common.optionsFor', {
                  name: assignment.displayName,
                })}
                items={getMenuItems(assignment, index)}
              />
            }
          />
        );
      })}
      {findOpenRoles(draft).map((openRole, index) => (
        <ListRow
          key={index}
          hasChevron
          leading={<InitialsAvatar name="+" tone="warning" />}
          title={translate('booking.chooseRole', {
            slot: describeSlot(openRole, caseSpan, names).toLowerCase(),
          })}
          onPress={() =>
            setSheet({type: 'member', slot: {...openRole, supervising: false}})
          }
        />
      ))}
      {sheet?.type === 'role' && (
        <MenuSheet
          title={translate('booking.addToTeam')}
          items={TEAM_ROLES.map(role => ({
            label: ROLE_LABELS[role],
            icon: 'account-plus-outline',
            onPress: () =>
              setSheet({
                type: 'member',
                slot: createWholeCaseSlot(role),
              }),
          }))}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'member' && (
        <MemberPicker
          record={draft}
          slot={sheet.slot}
          day={day}
          onSelect={member => assignMember(sheet.slot, sheet.index, member)}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'times' && (
        <AssignmentTimesForm
          record={draft}
          slot={sheet.slot}
          onSave={times => updateAssignment(sheet.index, times)}
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}
