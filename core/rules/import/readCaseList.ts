import {createFieldError} from '../../api/ApiError';
import {
  IMPORT_FIELDS,
  type ImportOptions,
  type ImportPreview,
} from '../../api/schemas/imports';
import {sortBy} from '../../collections';
import {LIMITS} from '../../limits';
import {normalizeText} from '../searchText';
import {BadRowError, mapGoodRows} from './badRows';
import {
  findMissingFields,
  matchColumns,
  type RememberedHeadings,
} from './matchColumns';
import {inferDateOrder, splitDateTime} from './parseCells';
import {readRow, type Cells, type ImportRow, type RowFormat} from './readRow';

export type Table = readonly (readonly string[])[];

export type CaseList = Pick<
  ImportPreview,
  'headings' | 'columns' | 'missingFields' | 'ambiguousDate' | 'badRows'
> & {rows: ImportRow[]};

type ReadOptions = Pick<
  ImportOptions,
  'columns' | 'dateOrder' | 'defaultDate'
> & {timeZone: string; rememberedHeadings: RememberedHeadings};

const HEADER_SEARCH_ROWS = 30;
export const ROW_LIMIT_MESSAGE =
  'A case list can have up to 5,000 rows. Split it into smaller files.';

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
