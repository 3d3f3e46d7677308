import type {
  MemberAvailability,
  Shift,
  StaffMember,
} from '../../api/schemas/availability';
import {
  mergeSpans,
  parseSpan,
  subtractSpans,
  toInstant,
  type Span,
} from '../spans';
import {addDays, getWeekdayIndex, resolveWallTime} from '../zonedTime';

type ShiftPattern = Pick<MemberAvailability, 'weeklyShifts' | 'shiftOverrides'>;

const WHOLE_DAY: Shift = {start: '00:00', end: '00:00'};

function getDayShifts(
  {weeklyShifts, shiftOverrides}: ShiftPattern,
  date: string,
): Shift[] {
  const override = shiftOverrides.find(candidate => candidate.date === date);
  if (override) {
    return override.shifts;
  }
  return weeklyShifts.length === 0
    ? [WHOLE_DAY]
    : weeklyShifts.filter(({weekday}) => weekday === getWeekdayIndex(date));
}

/** Resolves the shifts that start from the day before `date` to the day after it, merging those that touch. */
export function resolveShifts(
  pattern: ShiftPattern,
  date: string,
  timeZone: string,
): StaffMember['onShift'] {
  const spans = [addDays(date, -1), date, addDays(date, 1)].flatMap(day =>
    getDayShifts(pattern, day).map(({start, end}) => ({
      start: resolveWallTime({date: day, time: start}, timeZone),
      end: resolveWallTime(
        {date: end > start ? day : addDays(day, 1), time: end},
        timeZone,
      ),
    })),
  );
  return mergeSpans(spans).map(({start, end}) => ({
    startsAt: toInstant(start),
    endsAt: toInstant(end),
  }));
}

export function getShiftSpans({onShift}: StaffMember): Span[] {
  return onShift.map(({startsAt, endsAt}) => parseSpan(startsAt, endsAt));
}

export function findOffShiftSpans(
  member: StaffMember,
  spans: readonly Span[],
): Span[] {
  return subtractSpans(spans, getShiftSpans(member));
}
