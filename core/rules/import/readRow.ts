import {roomInput} from '../../api/schemas/facility';
import {
  NAME_KINDS,
  type DateOrder,
  type ImportField,
  type NameKind,
} from '../../api/schemas/imports';
import {displayNameInput} from '../../api/schemas/members';
import {patientInput} from '../../api/schemas/patients';
import {caseMinutesInput, templateInput} from '../../api/schemas/templates';
import {pick} from '../../collections';
import {MINUTE_MS, toInstant} from '../spans';
import {addDays, findInstants, type WallTime} from '../zonedTime';
import {BadRowError} from './badRows';
import {parseDate, parseDurationMin, splitDateTime} from './parseCells';

export type ImportRow = Record<
  NameKind | 'patientName' | 'mrn' | 'plannedStart',
  string
> & {rowNumber: number; plannedMin: number | undefined};
export type Cells = Record<ImportField, string>;
export type RowFormat = {
  timeZone: string;
  dateOrder: DateOrder;
  defaultDate: string | undefined;
  durationUnit: 'minutes' | 'hours';
};

const TEXT_FIELDS = {
  patientName: {label: 'Patient', schema: patientInput.shape.fullName},
  mrn: {label: 'MRN', schema: patientInput.shape.mrn},
  procedure: {label: 'Procedure', schema: templateInput.shape.name},
  surgeon: {label: 'Surgeon', schema: displayNameInput},
  room: {label: 'Room', schema: roomInput.shape.name},
};

function requireRead<Value>(
  value: Value | null | undefined,
  label: string,
  cell: string,
): Value {
  if (value === null || value === undefined) {
    throw new BadRowError(
      cell
        ? `${label} “${cell.slice(0, 40)}” cannot be read.`
        : `${label} is missing.`,
    );
  }
  return value;
}

function resolveInstant(
  wallTime: WallTime,
  utcOffset: string | undefined,
  timeZone: string,
): number {
  const [instant, secondInstant] = utcOffset
    ? [Date.parse(`${wallTime.date}T${wallTime.time}${utcOffset}`)]
    : findInstants(wallTime, timeZone);
  if (!instant) {
    throw new BadRowError(
      `${wallTime.time} does not exist on ${wallTime.date}, when the clocks go forward.`,
    );
  }
  if (secondInstant) {
    throw new BadRowError(
      `${wallTime.time} happens twice on ${wallTime.date}, when the clocks go back. Book this case by hand.`,
    );
  }
  return instant;
}

function readStart(
  cells: Cells,
  {timeZone, dateOrder, defaultDate}: RowFormat,
): WallTime & {instant: number} {
  const startParts = splitDateTime(cells.start);
  const time = requireRead(
    startParts.time,
    'The start time',
    cells.start === cells.date ? '' : cells.start,
  );
  const dates = [startParts.dateText, splitDateTime(cells.date).dateText]
    .filter(Boolean)
    .map(text => requireRead(parseDate(text, dateOrder), 'The date', text));
  if (new Set(dates).size > 1) {
    throw new BadRowError(
      `The date and the start are on different days: ${dates.join(' and ')}.`,
    );
  }
  const wallTime = {
    date: requireRead(dates[0] ?? defaultDate, 'The date', cells.date),
    time,
  };
  return {
    ...wallTime,
    instant: resolveInstant(wallTime, startParts.utcOffset, timeZone),
  };
}

/** Returns undefined if the row has no length, so that the template's applies. */
function readLength(
  cells: Cells,
  start: WallTime & {instant: number},
  format: RowFormat,
): number | undefined {
  if (cells.duration) {
    return requireRead(
      parseDurationMin(cells.duration, format.durationUnit),
      'The duration',
      cells.duration,
    );
  }
  if (!cells.end) {
    return undefined;
  }
  const endParts = splitDateTime(cells.end);
  const time = requireRead(endParts.time, 'The end time', cells.end);
  const impliedDate = time < start.time ? addDays(start.date, 1) : start.date;
  const date = endParts.dateText
    ? requireRead(
        parseDate(endParts.dateText, format.dateOrder),
        'The end date',
        endParts.dateText,
      )
    : impliedDate;
  const minutes =
    (resolveInstant({date, time}, endParts.utcOffset, format.timeZone) -
      start.instant) /
    MINUTE_MS;
  // From 11:00 to 1:00 is more likely two hours than fourteen.
  if (!endParts.dateText && date !== start.date && minutes > 12 * 60) {
    throw new BadRowError(
      `The end, ${cells.end}, is before the start. Use 24-hour times, or AM and PM.`,
    );
  }
  return minutes;
}

/** Throws a `BadRowError` that names the first cell that cannot be used. */
export function readRow(
  rowNumber: number,
  cells: Cells,
  format: RowFormat,
): ImportRow {
  const names = {
    ...pick(cells, ['mrn', ...NAME_KINDS]),
    patientName: [cells.patientName, cells.patientGivenName]
      .filter(Boolean)
      .join(', '),
  };
  for (const [field, {label, schema}] of Object.entries(TEXT_FIELDS)) {
    const value = requireRead(
      names[field as keyof typeof TEXT_FIELDS] || null,
      label,
      '',
    );
    const issue = schema.safeParse(value).error?.issues[0];
    if (issue) {
      throw new BadRowError(`${label}: ${issue.message}.`);
    }
  }
  if (/^\d[.,]\d+e\+?\d+$/i.test(names.mrn)) {
    throw new BadRowError(
      `A spreadsheet has rounded the MRN to ${names.mrn}. Format that column as text and export again.`,
    );
  }
  const start = readStart(cells, format);
  const plannedMin = readLength(cells, start, format);
  if (
    plannedMin !== undefined &&
    !caseMinutesInput.safeParse(plannedMin).success
  ) {
    throw new BadRowError(
      `The case lasts ${plannedMin} min, but must last from 5 min to 24 h.`,
    );
  }
  return {
    ...names,
    rowNumber,
    plannedStart: toInstant(start.instant),
    plannedMin,
  };
}
