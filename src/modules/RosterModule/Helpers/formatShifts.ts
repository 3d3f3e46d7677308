import type {Shift, WeeklyShift} from '@core/api/schemas/availability';
import {groupBy} from '@core/collections';
import {addDays} from '@core/rules/zonedTime';
import formatDate from '@helpers/formatDate';
import translate from '@locales/translate';

const A_MONDAY = '2024-01-01';

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;

export function formatWeekday(weekday: number): string {
  return formatDate(addDays(A_MONDAY, weekday), 'EEE');
}

export function formatShift({start, end}: Shift): string {
  return end > start
    ? `${start}–${end}`
    : translate('roster.overnightShift', {start, end});
}

/** Gives "Mon–Fri" for three or more consecutive days, and "Mon, Wed" otherwise. */
export function formatWeekdays(weekdays: readonly number[]): string {
  const sortedDays = WEEKDAYS.filter(weekday => weekdays.includes(weekday));
  const names = sortedDays.map(weekday => formatWeekday(weekday));
  const isRange =
    names.length > 2 &&
    sortedDays
      .slice(1)
      .every((weekday, index) => weekday - 1 === sortedDays[index]);
  return isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

export type ShiftPattern = Shift & {weekdays: number[]};

export function groupWeeklyShifts(
  weeklyShifts: readonly WeeklyShift[],
): ShiftPattern[] {
  return [...groupBy(weeklyShifts, formatShift).values()].map(shifts => ({
    start: shifts[0].start,
    end: shifts[0].end,
    weekdays: shifts.map(({weekday}) => weekday),
  }));
}
