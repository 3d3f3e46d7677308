import type {Assignment, CaseRecord} from '@core/api/schemas/cases';
import type {StaffingProposal} from '@core/api/schemas/proposals';
import {groupBy, sortBy} from '@core/collections';
import {isRunning, isUpcoming} from '@core/rules/caseStates';
import type {TeamSlot} from '@core/rules/scheduling/candidates';
import {
  getAssignedSpan,
  getFullTeam,
  getReservedSpans,
} from '@core/rules/scheduling/reservations';
import {
  DAY_MS,
  intersectSpans,
  MINUTE_MS,
  parseSpan,
  toInstant,
} from '@core/rules/spans';
import {toWallTime} from '@core/rules/zonedTime';
import type {FacilityContext} from '@server/context';
import {sql} from 'kysely';
import {hasAnyMember} from '../cases/caseFilters';
import {loadCaseRecords} from '../cases/loadCaseRecords';
import {getMemberAvailability} from '../roster/shifts';
import {fillSlots} from './fillSlots';
import {loadDaySchedule} from './loadDaySchedule';
import {runWithSolver} from './solver/runWithSolver';

/** A longer absence is covered in several rounds, so that each answers in time. */
const MAX_DAYS_PER_PROPOSAL = 14;

type UncoveredCase = {
  record: CaseRecord;
  isSurgeon: boolean;
  assignments: CaseRecord['assignments'];
};

/** Returns the unfinished cases that a member cannot work, because of time off, deactivation or a new role. */
export async function listUncoveredCases(
  context: FacilityContext,
  memberId: string,
): Promise<UncoveredCase[]> {
  const {database, facility, clock} = context;
  const now = clock.now();
  const {absences} = await getMemberAvailability(context, memberId);
  const member = await database
    .selectFrom('members')
    .select(['active', 'role', 'previousRole'])
    .where(eb => eb.and({facilityId: facility.id, id: memberId}))
    .executeTakeFirstOrThrow();
  const lostRole = member.role === 'admin' ? null : member.previousRole;
  const absentSpans = intersectSpans(
    absences.map(({startsAt, endsAt}) => parseSpan(startsAt, endsAt)),
    [{start: now, end: Infinity}],
  );
  if (member.active && !lostRole && absentSpans.length === 0) {
    return [];
  }

  const records = await loadCaseRecords(
    context,
    sql`planned_start > ${toInstant(now - DAY_MS)}`,
    hasAnyMember([memberId]),
  );
  return sortBy(
    records.filter(record => isUpcoming(record) || isRunning(record)),
    ({plannedStart}) => plannedStart,
  )
    .map(record => {
      function isUncovered(assignment: Assignment): boolean {
        const spans = getReservedSpans(record, now).map(span =>
          getAssignedSpan(span, assignment),
        );
        return (
          assignment.memberId === memberId &&
          (!member.active ||
            assignment.role === lostRole ||
            intersectSpans(spans, absentSpans).length > 0)
        );
      }
      return {
        record,
        isSurgeon: getFullTeam({...record, assignments: []}).some(isUncovered),
        assignments: record.assignments.filter(isUncovered),
      };
    })
    .filter(({isSurgeon, assignments}) => isSurgeon || assignments.length > 0);
}

/** Takes the member off a case. In a running case they keep the part that they have worked. */
function vacateCase(
  {record, assignments}: UncoveredCase,
  now: number,
): {record: CaseRecord; slots: TeamSlot[]} {
  const latestStart = Math.max(
    Date.parse(record.plannedStart),
    Date.parse(record.inRoomAt ?? toInstant(now)),
  );
  const elapsedMin = Math.min(
    Math.floor((now - latestStart) / MINUTE_MS),
    record.plannedMin - 1,
  );
  const remainingAssignments = record.assignments.flatMap(assignment => {
    if (!assignments.includes(assignment)) {
      return assignment;
    }
    return assignment.fromMin < elapsedMin
      ? {
          ...assignment,
          toMin: Math.min(assignment.toMin ?? elapsedMin, elapsedMin),
        }
      : [];
  });
  const slots = assignments.map(({role, supervising, fromMin, toMin}) => ({
    role,
    supervising,
    fromMin: Math.max(fromMin, elapsedMin),
    toMin,
  }));
  return {
    record: {...record, assignments: remainingAssignments},
    slots: slots.filter(
      ({fromMin, toMin}) => toMin === null || fromMin < toMin,
    ),
  };
}

export async function proposeCover(
  context: FacilityContext,
  memberId: string,
): Promise<StaffingProposal> {
  const uncoveredByDate = groupBy(
    await listUncoveredCases(context, memberId),
    ({record}) =>
      toWallTime(record.plannedStart, context.facility.timezone).date,
  );
  const proposal: StaffingProposal = {
    assignments: [],
    unfilled: [],
    cases: [],
    isOptimal: true,
  };
  await runWithSolver(async solve => {
    for (const [date, uncoveredCases] of [...uncoveredByDate].slice(
      0,
      MAX_DAYS_PER_PROPOSAL,
    )) {
      const day = await loadDaySchedule(context, date);
      const vacatedCases = uncoveredCases.map(uncovered =>
        vacateCase(uncovered, day.now),
      );
      const {assignments, unfilled, isOptimal} = await fillSlots(
        vacatedCases.flatMap(({record, slots}) =>
          slots.map(slot => ({record, slot})),
        ),
        day,
        solve,
      );
      proposal.cases.push(...vacatedCases.map(({record}) => record));
      proposal.assignments.push(...assignments);
      proposal.unfilled.push(...unfilled);
      proposal.isOptimal &&= isOptimal;
    }
  });
  return proposal;
}
