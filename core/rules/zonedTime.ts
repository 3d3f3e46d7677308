// All time zone arithmetic is in this file. Nothing here reads the zone of the device or server.
import {formatInTimeZone} from 'date-fns-tz';
import {DAY_MS, MINUTE_MS, toInstant, type Span} from './spans';

/** What a clock in some zone shows: `date` is YYYY-MM-DD and `time` is HH:mm. */
export type WallTime = {date: string; time: string};

// Offsets change only on quarter hours, and each Intl lookup is slow on Hermes.
const OFFSET_BUCKET_MS = 15 * MINUTE_MS;
const MAX_CACHED_OFFSETS = 20_000;
const offsetCache = new Map<string, number>();

function getOffsetMs(epochMs: number, timeZone: string): number {
  const cacheKey = `${timeZone} ${Math.floor(epochMs / OFFSET_BUCKET_MS)}`;
  let offsetMs = offsetCache.get(cacheKey);
  if (offsetMs === undefined) {
    if (offsetCache.size >= MAX_CACHED_OFFSETS) {
      offsetCache.clear();
    }
    // Only the offset is taken from date-fns-tz: its wall times pass through the local zone,
    // and are an hour off when they fall into that zone's daylight saving gap.
    offsetMs = -Date.parse(
      `1970-01-01T00:00:00${formatInTimeZone(epochMs, timeZone, 'xxx')}`,
    );
    offsetCache.set(cacheKey, offsetMs);
  }
  return offsetMs;
}

/** Accepts IANA names only, since a fixed offset would ignore daylight saving. */
export function isValidTimeZone(timeZone: string): boolean {
  try {
    return /^[a-z]/i.test(
      new Intl.DateTimeFormat('en-US', {timeZone}).resolvedOptions().timeZone,
    );
  } catch {
    return false;
  }
}

export function toWallTime(
  instant: string | number,
  timeZone: string,
): WallTime {
  const epochMs = new Date(instant).getTime();
  const shifted = toInstant(epochMs + getOffsetMs(epochMs, timeZone));
  return {date: shifted.slice(0, 10), time: shifted.slice(11, 16)};
}

/** Returns `wallTime` read with the offsets in force a day before and a day after it. */
function getCandidateInstants(
  {date, time}: WallTime,
  timeZone: string,
): [number, number] {
  const utcMs = Date.parse(`${date}T${time}:00Z`);
  return [
    utcMs - getOffsetMs(utcMs - DAY_MS, timeZone),
    utcMs - getOffsetMs(utcMs + DAY_MS, timeZone),
  ];
}

/** Returns every instant at which clocks show `wallTime`: none in a daylight saving gap, two in an overlap. */
export function findInstants(wallTime: WallTime, timeZone: string): number[] {
  return [...new Set(getCandidateInstants(wallTime, timeZone))].filter(
    epochMs => toWallTime(epochMs, timeZone).time === wallTime.time,
  );
}

/** For boundaries that nobody can be asked about: takes the first of two instants, and moves past a gap. */
export function resolveWallTime(wallTime: WallTime, timeZone: string): number {
  return (
    findInstants(wallTime, timeZone)[0] ??
    getCandidateInstants(wallTime, timeZone)[0]
  );
}

export function addDays(date: string, dayCount: number): string {
  return toInstant(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function getDaySpan(date: string, timeZone: string): Span {
  return {
    start: resolveWallTime({date, time: '00:00'}, timeZone),
    end: resolveWallTime({date: addDays(date, 1), time: '00:00'}, timeZone),
  };
}
