import type {CaseRecord, Conflict} from '../../api/schemas/cases';
import type {Room} from '../../api/schemas/facility';
import {sortBy} from '../../collections';
import {getTeamMemberIds} from '../access';
import {isUpcoming} from '../caseStates';
import {MINUTE_MS, toInstant} from '../spans';
import {
  findAdvice,
  findGapAdvice,
  findShiftAdvice,
  type Advice,
} from './advice';
import {isSuggestible, rankCandidates, type Candidate} from './candidates';
import {hasConflict} from './conflicts';
import type {DaySchedule} from './DaySchedule';
import {getPlannedSpan} from './reservations';

export const SLOT_STEP_MIN = 5;
const SLOT_STEP_MS = SLOT_STEP_MIN * MINUTE_MS;

/** A changed draft that has no conflict at all. */
export type Fix = {
  draft: CaseRecord;
  replacements: Candidate[];
  /** The advice that the fix adds. */
  advice: Advice[];
};

type Change = Omit<Fix, 'advice'>;

function findFreeRooms(draft: CaseRecord, day: DaySchedule): Room[] {
  const roomOnly = {...draft, patientId: '', surgeonId: '', assignments: []};
  const freeRooms = day.rooms.filter(
    ({id, active}) =>
      active && !hasConflict({...roomOnly, roomId: id}, day, day.now),
  );
  return sortBy(
    freeRooms,
    ({id}) => findGapAdvice({...roomOnly, roomId: id}, day).length,
  );
}

/** Keeps the time, and replaces the room and each member in conflict by the free alternative at `rank`. */
function replaceResources(
  original: CaseRecord,
  conflicts: readonly Conflict[],
  day: DaySchedule,
  rank: number,
): Change {
  const room = conflicts.some(({kind}) => kind === 'room')
    ? findFreeRooms(original, day)[rank]
    : undefined;
  const takenIds = new Set(getTeamMemberIds(original));
  const replacements: Candidate[] = [];
  const assignments = original.assignments.map(assignment => {
    if (!conflicts.some(({memberId}) => memberId === assignment.memberId)) {
      return assignment;
    }
    const candidate = rankCandidates(
      original,
      assignment,
      day,
      member =>
        isSuggestible(member, assignment.role) && !takenIds.has(member.id),
    ).filter(
      ({overlaps, shiftAdvice}) =>
        overlaps.length === 0 && shiftAdvice?.side !== 'whole',
    )[rank];
    if (!candidate) {
      return assignment;
    }
    takenIds.add(candidate.member.id);
    replacements.push(candidate);
    return {
      ...assignment,
      memberId: candidate.member.id,
      displayName: candidate.member.displayName,
    };
  });
  return {
    draft: {
      ...original,
      assignments,
      ...(room && {roomId: room.id, roomName: room.name}),
    },
    replacements,
  };
}

/** Drops the cases that share nothing with `draft`, so that trying every start of the day stays fast. */
function narrowDay(draft: CaseRecord, day: DaySchedule): DaySchedule {
  const teamIds = getTeamMemberIds(draft);
  const cases = day.cases.filter(
    other =>
      other.roomId === draft.roomId ||
      other.patientId === draft.patientId ||
      getTeamMemberIds(other).some(id => teamIds.includes(id)),
  );
  return {...day, cases};
}

/** Returns `draft` at each conflict-free start from `earliestStart` at which it ends within the day. */
function findFreeStarts(
  draft: CaseRecord,
  day: DaySchedule,
  earliestStart: number,
): CaseRecord[] {
  const movedDrafts: CaseRecord[] = [];
  const lastStart = day.span.end - draft.plannedMin * MINUTE_MS;
  for (
    let start = Math.ceil(earliestStart / SLOT_STEP_MS) * SLOT_STEP_MS;
    start <= lastStart;
    start += SLOT_STEP_MS
  ) {
    movedDrafts.push({...draft, plannedStart: toInstant(start)});
  }
  return movedDrafts.filter(moved => !hasConflict(moved, day, day.now));
}

function countOffShift(draft: CaseRecord, day: DaySchedule): number {
  return findShiftAdvice(draft, getPlannedSpan(draft), day).length;
}

/** Returns the nearest free start and, if that cuts a turnover short, the nearest one that does not. */
function findTimeChanges(draft: CaseRecord, wholeDay: DaySchedule): Change[] {
  const day = narrowDay(draft, wholeDay);
  const requestedStart = Date.parse(draft.plannedStart);
  // Nothing is offered in the past or before the day's first case, unless the draft is already there.
  const firstStart = Math.min(
    requestedStart,
    ...wholeDay.cases.map(({plannedStart}) => Date.parse(plannedStart)),
  );
  const earliestStart = Math.max(
    day.span.start,
    firstStart,
    Math.min(day.now, requestedStart),
  );
  const nearestFirst = sortBy(
    findFreeStarts(draft, day, earliestStart).reverse(),
    ({plannedStart}) => Math.abs(Date.parse(plannedStart) - requestedStart),
  );
  const choices = new Set([
    nearestFirst[0],
    nearestFirst.find(moved => findGapAdvice(moved, day).length === 0),
  ]);
  return [...choices]
    .filter(moved => moved !== undefined)
    .map(moved => ({draft: moved, replacements: []}));
}

function getAdviceKey(advice: Advice): string {
  return advice.type === 'off_shift'
    ? `${advice.type} ${advice.memberId}`
    : JSON.stringify(advice);
}

export function findFixes(
  draft: CaseRecord,
  conflicts: readonly Conflict[],
  day: DaySchedule,
): Fix[] {
  if (conflicts.length === 0) {
    return [];
  }
  const currentAdviceKeys = findAdvice(draft, day).map(getAdviceKey);
  return [
    ...[0, 1].map(rank => replaceResources(draft, conflicts, day, rank)),
    ...(isUpcoming(draft) ? findTimeChanges(draft, day) : []),
  ]
    .filter(change => !hasConflict(change.draft, day, day.now))
    .map(change => ({
      ...change,
      advice: findAdvice(change.draft, day).filter(
        advice => !currentAdviceKeys.includes(getAdviceKey(advice)),
      ),
    }));
}

/** Returns `draft` at the first start in any of `rooms` that leaves full turnovers, within the team's shifts if possible. */
export function findNextFreeSlot(
  draft: CaseRecord,
  rooms: readonly Room[],
  wholeDay: DaySchedule,
  earliestStart: number,
): CaseRecord | undefined {
  const slots = rooms.flatMap(({id, name}) => {
    const inRoom = {...draft, roomId: id, roomName: name};
    const day = narrowDay(inRoom, wholeDay);
    return findFreeStarts(inRoom, day, earliestStart).filter(
      moved => findGapAdvice(moved, day).length === 0,
    );
  });
  const earliestFirst = sortBy(slots, ({plannedStart}) => plannedStart);
  return (
    earliestFirst.find(slot => countOffShift(slot, wholeDay) === 0) ??
    earliestFirst[0]
  );
}
