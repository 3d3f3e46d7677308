import type {CaseSummary} from '../api/schemas/cases';
import type {Facility} from '../api/schemas/facility';
import {sortBy} from '../collections';
import {MINUTE_MS} from './spans';

export const NO_SHOW_GRACE_MS = 30 * MINUTE_MS;

/** The only time that a patient is told. The target check-in is for staff, and can be hours earlier. */
export function getPlannedArrival(
  {plannedStart}: Pick<CaseSummary, 'plannedStart'>,
  {prepLeadMin}: Pick<Facility, 'prepLeadMin'>,
): number {
  return Date.parse(plannedStart) - prepLeadMin * MINUTE_MS;
}

/** Returns the cases that have not checked in, by target and then by planned start. */
export function getCheckInQueue(cases: readonly CaseSummary[]): CaseSummary[] {
  return sortBy(
    cases.filter(({state}) => state === 'scheduled'),
    ({targetCheckInAt}) => targetCheckInAt,
    ({plannedStart}) => plannedStart,
  );
}

export function getEarliestNoShowTime({
  targetCheckInAt,
}: Pick<CaseSummary, 'targetCheckInAt'>): number {
  return Date.parse(targetCheckInAt) + NO_SHOW_GRACE_MS;
}
