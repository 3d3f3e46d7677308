import type {DateOrder} from '../../api/schemas/imports';
import {dateInput} from '../../api/schemas/primitives';
import {parseTimeOfDay} from '../parseTimeOfDay';
import {addDays} from '../zonedTime';

const MONTH_NAMES = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
];
const WEEKDAY_PATTERN = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*\b/g;
const TIME_SUFFIX_PATTERN =
  /(?:^|[\sT,]+(?:at )?)(\d{1,2}:\d{2}|\d{1,2}(?=\s*[ap]\.?m))(?::\d{2}(?:[.,]\d+)?)?\s*([ap]\.?m?\.?)?\s*(Z|UTC|[+-]\d{2}(?::?\d{2})?)?$/i;
/** Day 0 of a spreadsheet's serial dates. */
const SERIAL_DATE_ORIGIN = '1899-12-30';

type DateTimeParts = {
  dateText: string;
  time: string | null;
  utcOffset: string | undefined;
};

function formatUtcOffset(text: string): string {
  return /^[+-]/.test(text)
    ? `${text.slice(0, 3)}:${text.length > 3 ? text.slice(-2) : '00'}`
    : 'Z';
}

/** Splits a cell that holds a date, a time or both. */
export function splitDateTime(cell: string): DateTimeParts {
  const time = parseTimeOfDay(cell);
  if (time) {
    return {dateText: '', time, utcOffset: undefined};
  }
  const match = TIME_SUFFIX_PATTERN.exec(cell);
  if (!match) {
    return {dateText: cell, time: null, utcOffset: undefined};
  }
  const [, clockTime = '', meridiem = '', offsetText] = match;
  return {
    dateText: cell.slice(0, match.index),
    time: parseTimeOfDay(clockTime + meridiem),
    utcOffset: offsetText && formatUtcOffset(offsetText),
  };
}

function splitDateTokens(dateText: string): string[] {
  const text = dateText
    .toLowerCase()
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3')
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(\d)(st|nd|rd|th)( of)?\b/, '$1');
  return text.match(/\d+|[a-z]+/g) ?? [];
}

/** Returns [year, month, day] as written. */
function orderDateTokens(
  [first = '', second = '', third = '']: string[],
  order: DateOrder,
): string[] {
  if (/^\d{4}$/.test(first)) {
    return [first, second, third];
  }
  const isMonthFirst =
    /^[a-z]/.test(first) || (order === 'month_first' && /^\d/.test(second));
  return isMonthFirst ? [third, first, second] : [third, second, first];
}

/** Returns YYYY-MM-DD, or null. `order` matters only if day and month are both numbers and the year is last. */
export function parseDate(dateText: string, order: DateOrder): string | null {
  if (/^[3-7]\d{4}$/.test(dateText)) {
    return addDays(SERIAL_DATE_ORIGIN, Number(dateText));
  }
  const tokens = splitDateTokens(dateText);
  const [year = '', monthText = '', day = ''] = orderDateTokens(tokens, order);
  const month = /^\d/.test(monthText)
    ? monthText
    : String(MONTH_NAMES.indexOf(monthText.slice(0, 3)) + 1);
  const date = `${year.length === 2 ? '20' : ''}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return tokens.length === 3 && dateInput.safeParse(date).success ? date : null;
}

/** Infers the order from dates such as 25/03. If none or both are proven, returns a date that depends on it. */
export function inferDateOrder(dateTexts: readonly string[]): {
  order: DateOrder;
  ambiguousDate: string | null;
} {
  const readings = [...new Set(dateTexts)].map(text => ({
    text,
    monthFirst: parseDate(text, 'month_first'),
    dayFirst: parseDate(text, 'day_first'),
  }));
  const provesMonthFirst = readings.some(
    ({monthFirst, dayFirst}) => monthFirst && !dayFirst,
  );
  const provesDayFirst = readings.some(
    ({monthFirst, dayFirst}) => dayFirst && !monthFirst,
  );
  const ambiguous = readings.find(
    ({monthFirst, dayFirst}) => monthFirst !== dayFirst,
  );
  return {
    order: provesDayFirst ? 'day_first' : 'month_first',
    ambiguousDate:
      ambiguous && provesMonthFirst === provesDayFirst ? ambiguous.text : null,
  };
}

/** Reads "90", "90 min", "1:30", "1h30" or "1.5 h". Returns null for a fraction without a unit, which could be hours. */
export function parseDurationMin(
  cell: string,
  defaultUnit: 'minutes' | 'hours',
): number | null {
  const text = cell.toLowerCase().replace(/\s/g, '').replace(',', '.');
  const withHours =
    /^(\d+(?:\.\d+)?)(?::|h(?:ours?|rs?)?)(?:(\d{1,2})(?::00|m(?:in(?:ute)?s?)?)?)?$/.exec(
      text,
    );
  if (withHours) {
    return Math.round(Number(withHours[1]) * 60) + Number(withHours[2] ?? 0);
  }
  const [, amount, unit] =
    /^(\d+(?:\.\d{1,2})?)(m(?:in(?:ute)?s?)?\.?)?$/.exec(text) ?? [];
  const minutes =
    !unit && defaultUnit === 'hours'
      ? Math.round(Number(amount) * 60)
      : Number(amount);
  return Number.isInteger(minutes) ? minutes : null;
}
