import {toInstant} from '@core/rules/spans';
import {resolveWallTime} from '@core/rules/zonedTime';

export const TIME_ZONE = 'America/New_York';
/** A Tuesday. */
export const TEST_DATE = '2027-01-12';

/** Returns the instant at which the test facility's clocks show `time`. */
export function toUtc(time: string, date = TEST_DATE) {
  return toInstant(resolveWallTime({date, time}, TIME_ZONE));
}

export function toEpochMs(time: string, date = TEST_DATE) {
  return Date.parse(toUtc(time, date));
}
