import type {CaseState} from '../api/schemas/cases';

export const RUNNING_STATES: readonly CaseState[] = [
  'in_room',
  'in_progress',
  'closing',
];
export const UPCOMING_STATES: readonly CaseState[] = [
  'scheduled',
  'checked_in',
];

/** True from wheels-in until wheels-out. */
export function isRunning({state}: {state: CaseState}): boolean {
  return RUNNING_STATES.includes(state);
}

export function isUpcoming({state}: {state: CaseState}): boolean {
  return UPCOMING_STATES.includes(state);
}

/** True for a cancelled or no-show case, which reserves nothing. */
export function isInactive({state}: {state: CaseState}): boolean {
  return state === 'cancelled' || state === 'no_show';
}
