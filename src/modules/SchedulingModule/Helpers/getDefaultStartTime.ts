import {MINUTE_MS} from '@core/rules/spans';
import {toWallTime} from '@core/rules/zonedTime';

const MORNING_START_TIME = '08:00';
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** Returns 08:00 or, once that has passed on `date`, the next quarter hour. */
export default function getDefaultStartTime(
  date: string,
  timeZone: string,
  now: number,
): string {
  const next = toWallTime(
    Math.ceil(now / QUARTER_HOUR_MS) * QUARTER_HOUR_MS,
    timeZone,
  );
  return next.date === date && next.time > MORNING_START_TIME
    ? next.time
    : MORNING_START_TIME;
}
