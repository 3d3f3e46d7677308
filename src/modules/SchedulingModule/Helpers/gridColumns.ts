import type {IconName} from '@components/AppIcon';
import type {Status} from '@components/StatusChip';
import type {CaseRecord, CaseSummary} from '@core/api/schemas/cases';
import {MEMBER_ROLES} from '@core/api/schemas/members';
import {groupBy, pick, sortBy} from '@core/collections';
import {isRunning} from '@core/rules/caseStates';
import {splitName} from '@core/rules/personNames';
import {getExpectedSpan} from '@core/rules/scheduling/advice';
import type {CaseIssues} from '@core/rules/scheduling/dayIssues';
import type {DaySchedule} from '@core/rules/scheduling/DaySchedule';
import {
  getAssignedSpan,
  getFullTeam,
} from '@core/rules/scheduling/reservations';
import {findOffShiftSpans, getShiftSpans} from '@core/rules/scheduling/shifts';
import {
  hasOverlap,
  intersectSpans,
  MINUTE_MS,
  parseSpan,
  subtractSpans,
  type Span,
} from '@core/rules/spans';
import joinDetails from '@helpers/joinDetails';
import translate from '@locales/translate';
import {ROLE_LABELS} from '@modules/AccessModule/Helpers/roleLabels';
import type {TimeFormatter} from '@modules/AccessModule/Hooks/useFacilityTime';
import type {Tone} from '@styles/theme';
import {CASE_STATUSES} from './caseStatuses';
import describeOpenRoles from './describeOpenRoles';
import getRoomStatus from './getRoomStatus';
import getStartDelayMin from './getStartDelayMin';
import {assignLanes, type Lane} from './gridGeometry';

/** What a block shows. `notes` are in order of importance, since a short block has room for few. */
export type BlockContent = {
  record: CaseRecord;
  span: Span;
  tone: Tone;
  icon: IconName;
  detail: string;
  notes: string[];
};
export type GridBlock = BlockContent & Lane;
export type GridBand = {span: Span; label: string; isOutlined?: boolean};
export type GridColumn = {
  id: string;
  title: string;
  status: Status;
  blocks: GridBlock[];
  bands: GridBand[];
};

function getProblemStatus(
  summary: CaseSummary,
  {conflicts}: CaseIssues,
): Status {
  if (conflicts.length > 0) {
    const isConfirmed = conflicts.every(conflict => conflict.isConfirmed);
    return {
      tone: 'danger',
      icon: 'alert',
      label: isConfirmed
        ? translate('cases.confirmedConflict')
        : translate('booking.conflictCount', {count: conflicts.length}),
    };
  }
  const tone = isRunning(summary)
    ? CASE_STATUSES[summary.state].tone
    : 'warning';
  const openRolesLabel = describeOpenRoles(summary);
  return openRolesLabel
    ? {tone, icon: 'account-question', label: openRolesLabel}
    : {
        tone,
        icon: 'clock-alert-outline',
        label: translate('board.needsAttention'),
      };
}

function getBlockAppearance(
  summary: CaseSummary,
  issues: CaseIssues | undefined,
  time: TimeFormatter,
): Pick<BlockContent, 'tone' | 'icon' | 'notes'> {
  const stateStatus = CASE_STATUSES[summary.state];
  const problemStatus = issues && getProblemStatus(summary, issues);
  const notes = [
    problemStatus?.label,
    getStartDelayMin(summary) !== 0 &&
      translate('board.plannedAt', {
        time: time.formatTime(summary.plannedStart),
      }),
    summary.state !== 'scheduled' && stateStatus.label,
  ];
  return {
    ...pick(problemStatus ?? stateStatus, ['tone', 'icon']),
    notes: notes.filter(note => typeof note === 'string'),
  };
}

export function buildRoomColumns(
  day: DaySchedule,
  dayIssues: readonly CaseIssues[],
  time: TimeFormatter,
): GridColumn[] {
  const issuesById = new Map(
    dayIssues.map(issues => [issues.summary.id, issues]),
  );
  const casesByRoom = groupBy(day.cases, ({roomId}) => roomId);
  return day.rooms
    .filter(({id, active}) => active || casesByRoom.has(id))
    .map(({id, name}) => {
      const cases: CaseSummary[] = casesByRoom.get(id) ?? [];
      const spans = cases.map(getExpectedSpan);
      const turnovers = subtractSpans(
        spans.map(({end}) => ({
          start: end,
          end: end + day.turnoverTargetMin * MINUTE_MS,
        })),
        spans,
      );
      const blocks = cases.map(summary => ({
        record: summary,
        span: getExpectedSpan(summary),
        detail: joinDetails(
          summary.patientInitials,
          splitName(summary.surgeonName).surname || summary.surgeonName,
        ),
        ...getBlockAppearance(summary, issuesById.get(summary.id), time),
      }));
      return {
        id,
        title: name,
        status: getRoomStatus(cases, day),
        blocks: assignLanes(blocks),
        bands: turnovers.map(span => ({
          span,
          label: translate('board.turnover'),
          isOutlined: true,
        })),
      };
    });
}

/** Lists, by role, everyone who has a case or a shift on the day. */
export function buildPeopleColumns(
  day: DaySchedule,
  dayIssues: readonly CaseIssues[],
  time: TimeFormatter,
): GridColumn[] {
  const issuesById = new Map(
    dayIssues.map(issues => [issues.summary.id, issues]),
  );
  const dutiesByMember = groupBy(
    day.cases.flatMap(summary =>
      getFullTeam(summary).map(assignment => ({summary, assignment})),
    ),
    ({assignment}) => assignment.memberId,
  );
  const members = [...day.staff.values()].filter(
    member =>
      dutiesByMember.has(member.id) ||
      (member.active &&
        member.role !== 'admin' &&
        getShiftSpans(member).some(shift => hasOverlap(shift, day.span))),
  );
  return sortBy(members, ({role}) => MEMBER_ROLES.indexOf(role)).map(member => {
    const blocks = (dutiesByMember.get(member.id) ?? []).map(
      ({summary, assignment}) => {
        const issues = issuesById.get(summary.id);
        const conflicts =
          issues?.conflicts.filter(({memberId}) => memberId === member.id) ??
          [];
        return {
          record: summary,
          span: getAssignedSpan(getExpectedSpan(summary), assignment),
          detail: joinDetails(
            summary.roomName,
            assignment.supervising
              ? translate('booking.supervisingTag')
              : summary.patientInitials,
          ),
          ...getBlockAppearance(
            summary,
            issues && conflicts.length > 0 ? {...issues, conflicts} : undefined,
            time,
          ),
        };
      },
    );
    const absentSpans = intersectSpans(
      [day.span],
      day.absences
        .filter(({memberId}) => memberId === member.id)
        .map(({startsAt, endsAt}) => parseSpan(startsAt, endsAt)),
    );
    const offShiftSpans = subtractSpans(
      findOffShiftSpans(member, [day.span]),
      absentSpans,
    );
    return {
      id: member.id,
      title: member.displayName,
      status: {
        tone: 'neutral',
        icon: 'account-outline',
        label: ROLE_LABELS[member.role],
      },
      blocks: assignLanes(blocks),
      bands: [
        ...offShiftSpans.map(span => ({
          span,
          label: translate('booking.offShift'),
        })),
        ...absentSpans.map(span => ({
          span,
          label: translate('roster.timeOff'),
        })),
      ],
    };
  });
}
