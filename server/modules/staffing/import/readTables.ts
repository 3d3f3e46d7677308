import {ApiError, createFieldError} from '@core/api/ApiError';
import {LIMITS} from '@core/limits';
import {ROW_LIMIT_MESSAGE, type Table} from '@core/rules/import/readCaseList';
import {DAY_MS, MINUTE_MS} from '@core/rules/spans';
import {toWallTime} from '@core/rules/zonedTime';
import {unzipSync, zipSync} from 'fflate';
import {once} from 'node:events';
import {buffer} from 'node:stream/consumers';
import {Worker} from 'node:worker_threads';
import Papa from 'papaparse';

const ZIP_SIGNATURE = 'PK\x03\x04';
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_UNPACKED_BYTES = 24 * 1024 * 1024;
const WORKER_HEAP_LIMIT_MB = 96;
/** Far more than the row limit, because empty rows do not count towards it. */
const MAX_LINE_COUNT = 10 * LIMITS.importRows;
const MAX_COLUMN_COUNT = 200;
const MAX_CELL_LENGTH = 500;

function createUnreadableError(): ApiError {
  return createFieldError(
    'file',
    'This file cannot be read. Save it as an Excel workbook (.xlsx) or as CSV UTF-8, and try again.',
  );
}

/** A workbook stores 08:00 as a fraction of a day, which reads back as 07:59:59.999. */
function formatWorkbookDate(date: Date, columnHasTimes: boolean): string {
  const wallTime = toWallTime(
    Math.round(date.getTime() / MINUTE_MS) * MINUTE_MS,
    'UTC',
  );
  if (wallTime.date < '1905') {
    return wallTime.time;
  }
  return columnHasTimes ? `${wallTime.date} ${wallTime.time}` : wallTime.date;
}

function toTable(rawRows: readonly (readonly unknown[])[]): Table {
  if (rawRows.length > MAX_LINE_COUNT) {
    throw createFieldError('file', ROW_LIMIT_MESSAGE);
  }
  const rows = rawRows.map(row => row.slice(0, MAX_COLUMN_COUNT));
  const columnsWithTimes = new Set(
    rows.flatMap(row =>
      row.flatMap((cell, index) =>
        cell instanceof Date && cell.getTime() % DAY_MS !== 0 ? index : [],
      ),
    ),
  );
  return rows.map(row =>
    row.map((cell, index) => {
      const text =
        cell instanceof Date
          ? formatWorkbookDate(cell, columnsWithTimes.has(index))
          : String((cell as string | number | null) ?? '');
      return text
        .slice(0, MAX_CELL_LENGTH)
        .normalize()
        .replace(/[\s\u200b]+/g, ' ')
        .trim();
    }),
  );
}

async function readWorkbook(bytes: Buffer): Promise<Table[]> {
  // Unpacking first bounds the memory that a small, highly compressed file can claim.
  let unpackedBytes = 0;
  const entries = unzipSync(bytes, {
    filter({name, originalSize}): boolean {
      const isXml = /\.(xml|rels)$/.test(name);
      unpackedBytes += isXml ? originalSize : 0;
      if (unpackedBytes > MAX_UNPACKED_BYTES) {
        throw createFieldError('file', ROW_LIMIT_MESSAGE);
      }
      return isXml;
    },
  });
  // The parser fills every cell up to the farthest one used, so it runs under its own memory limit.
  const worker = new Worker(new URL('./workbookWorker.mjs', import.meta.url), {
    workerData: zipSync(entries, {level: 0}),
    resourceLimits: {maxOldGenerationSizeMb: WORKER_HEAP_LIMIT_MB},
    execArgv: [],
  });
  const [sheets] = (await once(worker, 'message').catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === 'ERR_WORKER_OUT_OF_MEMORY'
        ? createFieldError(
            'file',
            'This workbook uses too many cells. Copy the case list into a new workbook, and try again.',
          )
        : error;
    },
  )) as [{data: unknown[][]}[]];
  return sheets.map(({data}) => toTable(data));
}

function readDelimitedText(bytes: Buffer): Table[] {
  const text = new TextDecoder('utf-8', {fatal: true})
    .decode(bytes)
    .replace(/\r\n?/g, '\n');
  return DELIMITERS.filter(delimiter => text.includes(delimiter)).map(
    delimiter =>
      toTable(
        Papa.parse<string[]>(text, {delimiter, preview: MAX_LINE_COUNT + 1})
          .data,
      ),
  );
}

/** Returns every way to read `file` as a table: one per sheet, or one per separator. */
export async function readTables(
  file: AsyncIterable<Uint8Array>,
): Promise<Table[]> {
  const bytes = await buffer(file);
  try {
    return bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE
      ? await readWorkbook(bytes)
      : readDelimitedText(bytes);
  } catch (error) {
    throw error instanceof ApiError ? error : createUnreadableError();
  }
}
