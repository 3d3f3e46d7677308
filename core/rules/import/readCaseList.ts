import {createFieldError} from '../../api/ApiError';
import {roomInput} from '../../api/schemas/facility';
import {
  IMPORT_FIELDS,
  NAME_KINDS,
  type BadRow,
  type DateOrder,
  type ImportField,
  type ImportOptions,
  type ImportPreview,
  type NameKind,
} from '../../api/schemas/imports';
import {displayNameInput} from '../../api/schemas/members';
import {patientInput} from '../../api/schemas/patients';
import {caseMinutesInput, templateInput} from '../../api/schemas/templates';
import {pick, sortBy} from '../../collections';
import {LIMITS} from '../../limits';
import {normalizeText} from '../searchText';
import {MINUTE_MS, toInstant} from '../spans';
import {addDays, findInstants, type WallTime} from '../zonedTime';
import {
  findMissingFields,
  matchColumns,
  type RememberedHeadings,
} from './matchColumns';
import {
  inferDateOrder,
  parseDate,
  parseDurationMin,
  splitDateTime,
} from './parseCells';

export type Table = readonly (readonly string[])[];

export type ImportRow = Record<
  NameKind | 'patientName' | 'mrn' | 'plannedStart',
  string
> & {rowNumber: number; plannedMin: number | undefined};
export type CaseList = Pick<
  ImportPreview,
  'headings' | 'columns' | 'missingFields' | 'ambiguousDate' | 'badRows'
> & {rows: ImportRow[]};

type ReadOptions = Pick<
  ImportOptions,
  'columns' | 'dateOrder' | 'defaultDate'
> & {timeZone: string; rememberedHeadings: RememberedHeadings};
type Cells = Record<ImportField, string>;
type RowFormat = {
  timeZone: string;
  dateOrder: DateOrder;
  defaultDate: string | undefined;
  durationUnit: 'minutes' | 'hours';
};

const HEADER_SEARCH_ROWS = 30;
export const ROW_LIMIT_MESSAGE =
  'A case list can have up to 5,000 rows. Split it into smaller files.';

const TEXT_FIELDS = {
  patientName: {label: 'Patient', schema: patientInput.shape.fullName},
  mrn: {label: 'MRN', schema: patientInput.shape.mrn},
  procedure: {label: 'Procedure', schema: templateInput.shape.name},
  surgeon: {label: 'Surgeon', schema: displayNameInput},
  room: {label: 'Room', schema: roomInput.shape.name},
};

/** Why one row cannot be imported. The message is shown to the admin. */
export class BadRowError extends Error {}

/** Maps `items` with `readItem`, and collects those that throw a `BadRowError` in `badRows`. */
export function mapGoodRows<Item extends {rowNumber: number}, Result>(
  items: readonly Item[],
  badRows: BadRow[],
  readItem: (item: Item) => Result,
): Result[] {
  return items.flatMap(item => {
    try {
      return [readItem(item)];
    } catch (error) {
      if (!(error instanceof BadRowError)) {
        throw error;
      }
      badRows.push({rowNumber: item.rowNumber, cause: error.message});
      return [];
    }
  });
}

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

function readRow(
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

/** Finds the row with the most known headings or, failing that, the first of the widest rows. */
function findHeader(
  tables: readonly Table[],
  remembered: RememberedHeadings,
): {table: Table; rowIndex: number; headings: string[]} {
  const candidates = tables.flatMap(table =>
    table.slice(0, HEADER_SEARCH_ROWS).map((cells, rowIndex) => ({
      table,
      rowIndex,
      headings: [...cells],
      matchCount: Object.keys(matchColumns(cells, remembered)).length,
    })),
  );
  const [header] = sortBy(
    candidates,
    ({matchCount}) => -matchCount,
    ({headings}) => -headings.filter(Boolean).length,
  );
  if (!header || header.headings.filter(Boolean).length < 2) {
    throw createFieldError('file', 'This file has no row of column headings.');
  }
  return header;
}

/** Reads the case list from whichever of `tables` looks most like one. Cells must be trimmed. */
export function readCaseList(
  tables: readonly Table[],
  options: ReadOptions,
): CaseList {
  const {table, rowIndex, headings} = findHeader(
    tables,
    options.rememberedHeadings,
  );
  const columns =
    options.columns ?? matchColumns(headings, options.rememberedHeadings);
  const cellColumns = {...columns, start: columns.start ?? columns.date};
  const dataRows = table
    .map((row, index) => ({row, rowNumber: index + 1}))
    .filter(
      ({row, rowNumber}) =>
        rowNumber > rowIndex + 1 &&
        row.some(Boolean) &&
        row.join() !== headings.join(),
    );
  if (dataRows.length > LIMITS.importRows) {
    throw createFieldError('file', ROW_LIMIT_MESSAGE);
  }
  const records = dataRows.map(({row, rowNumber}) => ({
    rowNumber,
    hasExtraCells: row.slice(headings.length).some(Boolean),
    cells: Object.fromEntries(
      IMPORT_FIELDS.map(field => [field, row[cellColumns[field] ?? -1] ?? '']),
    ) as Cells,
  }));

  const dateTexts = records
    .flatMap(({cells}) =>
      [cells.date, cells.start].map(cell => splitDateTime(cell).dateText),
    )
    .filter(Boolean);
  const {order, ambiguousDate} = options.dateOrder
    ? {order: options.dateOrder, ambiguousDate: null}
    : inferDateOrder(dateTexts);
  const list: CaseList = {
    headings,
    columns,
    missingFields: findMissingFields(columns),
    ambiguousDate,
    rows: [],
    badRows: [],
  };
  if (list.missingFields.length > 0 || ambiguousDate) {
    return list;
  }
  const format: RowFormat = {
    timeZone: options.timeZone,
    dateOrder: order,
    defaultDate: dateTexts.length === 0 ? options.defaultDate : undefined,
    durationUnit: /\b(h|hrs?|hours?)\b/.test(
      normalizeText(headings[columns.duration ?? -1] ?? ''),
    )
      ? 'hours'
      : 'minutes',
  };
  list.rows = mapGoodRows(
    records,
    list.badRows,
    ({rowNumber, cells, hasExtraCells}) => {
      if (hasExtraCells) {
        throw new BadRowError(
          'It has more cells than there are headings. A value that contains the separator needs quotes.',
        );
      }
      return readRow(rowNumber, cells, format);
    },
  );
  return list;
}
