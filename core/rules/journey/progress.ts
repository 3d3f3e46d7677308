import {
  MILESTONES,
  type CaseState,
  type Milestone,
  type StepEvent,
} from '../../api/schemas/cases';
import type {SetupItem, TemplateStep} from '../../api/schemas/templates';
import {isInactive} from '../caseStates';
import {SECOND_MS} from '../spans';
import type {CaseProgress} from './types';

export const UNDO_WINDOW_MS = 60 * SECOND_MS;

export const TIMESTAMP_FIELDS = {
  checked_in: 'checkedInAt',
  in_room: 'inRoomAt',
  procedure_started: 'procedureStartedAt',
  closing: 'closeAt',
  in_recovery: 'outRoomAt',
} as const satisfies Record<Milestone, keyof CaseProgress>;

export type MilestoneTimes = Pick<
  CaseProgress,
  'state' | (typeof TIMESTAMP_FIELDS)[Milestone]
>;

const STATE_BY_MILESTONE: Record<Milestone, CaseState> = {
  checked_in: 'checked_in',
  in_room: 'in_room',
  procedure_started: 'in_progress',
  closing: 'closing',
  in_recovery: 'completed',
};

export function getMilestoneTime(
  times: MilestoneTimes,
  milestone: Milestone,
): string | null {
  return times[TIMESTAMP_FIELDS[milestone]];
}

export function getLatestMilestone(
  times: MilestoneTimes,
): Milestone | undefined {
  return MILESTONES.filter(milestone => getMilestoneTime(times, milestone)).at(
    -1,
  );
}

/** True if `milestone` or a later one is recorded. */
export function hasPassedMilestone(
  times: MilestoneTimes,
  milestone: Milestone,
): boolean {
  return MILESTONES.slice(MILESTONES.indexOf(milestone)).some(later =>
    getMilestoneTime(times, later),
  );
}

export function getNextMilestone(times: MilestoneTimes): Milestone | undefined {
  return isInactive(times)
    ? undefined
    : MILESTONES.find(milestone => !hasPassedMilestone(times, milestone));
}

/** Derives the state of an active case from what is recorded. */
export function deriveState(
  progress: MilestoneTimes & Pick<CaseProgress, 'stepEvents'>,
): CaseState {
  const latestMilestone = getLatestMilestone(progress);
  if (latestMilestone === 'in_room' && progress.stepEvents.length > 0) {
    return 'in_progress';
  }
  return latestMilestone ? STATE_BY_MILESTONE[latestMilestone] : 'scheduled';
}

export function getActiveStepEvent({
  stepEvents,
}: Pick<CaseProgress, 'stepEvents'>): StepEvent | undefined {
  return stepEvents.find(({doneAt}) => !doneAt);
}

/** Returns the first unfinished step, whether it is active or waiting for Start. */
export function getCurrentStep({
  steps,
  stepEvents,
}: Pick<CaseProgress, 'steps' | 'stepEvents'>): TemplateStep | undefined {
  return steps[stepEvents.filter(({doneAt}) => doneAt).length];
}

export function getUncheckedRequiredItems({
  setupItems,
  setupChecks,
}: Pick<CaseProgress, 'setupItems' | 'setupChecks'>): SetupItem[] {
  const checkedIds = new Set(
    setupChecks.filter(({checked}) => checked).map(({itemId}) => itemId),
  );
  return setupItems.filter(({id, required}) => required && !checkedIds.has(id));
}

/** Returns the whole seconds left of the Undo window that opened at `doneAt`. Zero or less once it has closed. */
export function getUndoSecondsLeft(doneAt: string, now: number): number {
  return Math.ceil(
    (UNDO_WINDOW_MS - Math.max(0, now - Date.parse(doneAt))) / SECOND_MS,
  );
}
