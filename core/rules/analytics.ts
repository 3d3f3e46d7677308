import type {StepEvent} from '../api/schemas/cases';
import {LIMITS} from '../limits';
import {MINUTE_MS, SECOND_MS} from './spans';

const BOTTLENECK_RATIO = 1.25;
const LATE_STEP_GAP_MS = 5 * MINUTE_MS;

export const MIN_PEER_SURGEONS = 5;
export const MIN_PEER_FACILITIES = 2;

export function isBottleneck(
  actualMin: number,
  expectedMin: number | null,
): boolean {
  return expectedMin !== null && actualMin >= expectedMin * BOTTLENECK_RATIO;
}

/** Returns the length of each finished step. Two devices' clocks can disagree, so none is below zero. */
export function getStepSeconds(stepEvents: readonly StepEvent[]): number[] {
  return stepEvents.flatMap(({startedAt, doneAt}) =>
    doneAt
      ? Math.min(
          Math.max(
            0,
            Math.round(
              (Date.parse(doneAt) - Date.parse(startedAt)) / SECOND_MS,
            ),
          ),
          LIMITS.maxCaseMin * 60,
        )
      : [],
  );
}

/** Counts the steps that started 5 min or more after the previous one was done. */
export function countLateSteps(stepEvents: readonly StepEvent[]): number {
  return stepEvents.filter(({startedAt}, index) => {
    const previousDoneAt = stepEvents[index - 1]?.doneAt;
    return (
      previousDoneAt &&
      Date.parse(startedAt) - Date.parse(previousDoneAt) >= LATE_STEP_GAP_MS
    );
  }).length;
}
