import {ApiError} from '../../api/ApiError';
import type {CaseRecord, Conflict} from '../../api/schemas/cases';
import type {HistoryEvent} from '../../api/schemas/history';
import {LIMITS} from '../../limits';
import {getTeamMemberIds} from '../access';
import {isInactive} from '../caseStates';
import {DAY_MS} from '../spans';
import {
  excludeExistingConflicts,
  findConflicts,
  getSubjectKey,
} from './conflicts';
import type {Schedule} from './overlaps';
import {getReservedSpans} from './reservations';

/** `saved` is undefined for a new case. */
export type PlanChange = {saved: CaseRecord | undefined; draft: CaseRecord};

export type CheckedPlanChange = PlanChange & {
  /** The conflicts that this change introduces, which need confirming. */
  conflicts: Conflict[];
};

function getDayNumbers(record: CaseRecord, now: number): number[] {
  return getReservedSpans(record, now).flatMap(({start, end}) => {
    const firstDay = Math.floor(start / DAY_MS);
    return Array.from(
      {length: Math.floor(end / DAY_MS) - firstDay + 1},
      (_, offset) => firstDay + offset,
    );
  });
}

/** Indexes `cases` by UTC day, so that checking thousands of changes is not quadratic. */
function createNeighborLookup(
  cases: readonly CaseRecord[],
  now: number,
): (record: CaseRecord) => CaseRecord[] {
  const casesByDay = new Map<number, Set<CaseRecord>>();
  for (const record of cases) {
    for (const day of getDayNumbers(record, now)) {
      casesByDay.set(
        day,
        (casesByDay.get(day) ?? new Set<CaseRecord>()).add(record),
      );
    }
  }
  return record => [
    ...new Set(
      getDayNumbers(record, now).flatMap(day => [
        ...(casesByDay.get(day) ?? []),
      ]),
    ),
  ];
}

/**
 * Checks `changes` as if all were applied to `schedule` together. Each returned draft lists the
 * conflicts that will count as confirmed once it is saved.
 */
export function checkPlanChanges(
  changes: readonly PlanChange[],
  schedule: Schedule<CaseRecord>,
  now: number,
): CheckedPlanChange[] {
  const drafts = changes.map(({draft}) => draft);
  const changedIds = new Set(drafts.map(({id}) => id));
  const getNeighborsBefore = createNeighborLookup(schedule.cases, now);
  const getNeighborsAfter = createNeighborLookup(
    [...schedule.cases.filter(({id}) => !changedIds.has(id)), ...drafts],
    now,
  );

  let conflictCount = 0;
  return changes.map(({saved, draft}) => {
    const allConflicts = findConflicts(
      draft,
      {...schedule, cases: getNeighborsAfter(draft)},
      now,
    );
    const conflicts = saved
      ? excludeExistingConflicts(
          allConflicts,
          saved,
          {...schedule, cases: getNeighborsBefore(saved)},
          now,
        )
      : allConflicts;
    conflictCount += conflicts.length;
    if (conflictCount > LIMITS.conflictsPerRequest) {
      throw new ApiError(
        422,
        'limit',
        'These changes have over 10,000 conflicts. Check their dates, times and rooms.',
      );
    }
    const confirmedKeys = new Set(
      [...conflicts, ...draft.confirmedConflicts].map(getSubjectKey),
    );
    const confirmedConflicts = allConflicts
      .filter(conflict => confirmedKeys.has(getSubjectKey(conflict)))
      .map(({kind, caseId = null, memberId = null}) => ({
        kind,
        caseId,
        memberId,
      }));
    return {saved, draft: {...draft, confirmedConflicts}, conflicts};
  });
}

export function hasMoved(saved: CaseRecord, draft: CaseRecord): boolean {
  return (
    saved.roomId !== draft.roomId ||
    saved.plannedStart !== draft.plannedStart ||
    saved.plannedMin !== draft.plannedMin
  );
}

function getTeamKey({surgeonId, assignments}: CaseRecord): string {
  return [
    surgeonId,
    ...assignments
      .map(({memberId, role, supervising, fromMin, toMin}) =>
        [memberId, role, supervising, fromMin, toMin].join(),
      )
      .sort(),
  ].join();
}

function toSlot({
  roomName,
  plannedStart,
  plannedMin,
}: CaseRecord): Pick<CaseRecord, 'roomName' | 'plannedStart' | 'plannedMin'> {
  return {roomName, plannedStart, plannedMin};
}

export function getHistoryEvents({saved, draft}: PlanChange): HistoryEvent[] {
  if (!saved) {
    return [{type: 'booked', slot: toSlot(draft)}];
  }
  const events: HistoryEvent[] = [];
  if (isInactive(saved)) {
    events.push({type: 'reinstated'});
  }
  if (hasMoved(saved, draft)) {
    events.push({type: 'moved', from: toSlot(saved), to: toSlot(draft)});
  }
  if (getTeamKey(saved) !== getTeamKey(draft)) {
    const savedIds = getTeamMemberIds(saved);
    const draftIds = getTeamMemberIds(draft);
    events.push({
      type: 'reassigned',
      addedMemberIds: draftIds.filter(id => !savedIds.includes(id)),
      removedMemberIds: savedIds.filter(id => !draftIds.includes(id)),
    });
  }
  if (saved.patientId !== draft.patientId) {
    events.push({type: 'patient_changed'});
  }
  if (
    saved.templateId !== draft.templateId ||
    saved.templateVersion !== draft.templateVersion
  ) {
    events.push({
      type: 'procedure_changed',
      procedureName: draft.procedureName,
      templateVersion: draft.templateVersion,
    });
  }
  return events;
}
