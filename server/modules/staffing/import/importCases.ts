import {createFieldError} from '@core/api/ApiError';
import type {RouteResponse} from '@core/api/routeTable';
import type {
  ImportOptions,
  ImportPreview,
  NameMatch,
} from '@core/api/schemas/imports';
import {createOptionalTextInput} from '@core/api/schemas/primitives';
import {groupBy} from '@core/collections';
import {LIMITS} from '@core/limits';
import {normalizeHeading} from '@core/rules/import/matchColumns';
import {readCaseList, type CaseList} from '@core/rules/import/readCaseList';
import {publishChange, type MemberScope} from '@server/context';
import {sql} from 'kysely';
import {runWithFacilityLock} from '../../facility/lockFacility';
import {updateFacility} from '../../facility/settings';
import {applyBatch, previewBatch} from '../batches';
import {planImport} from './planImport';
import {readTables} from './readTables';

/** Returns the file's rows, and `options` with the name matches remembered from earlier imports. */
async function readImport(
  {database, facility}: MemberScope,
  file: AsyncIterable<Uint8Array>,
  options: ImportOptions,
): Promise<[CaseList, ImportOptions]> {
  const tables = await readTables(file);
  const {importHeadings, importMatches} = await database
    .selectFrom('facilities')
    .select(['importHeadings', 'importMatches'])
    .where('id', '=', facility.id)
    .executeTakeFirstOrThrow();
  const list = readCaseList(tables, {
    ...options,
    timeZone: facility.timezone,
    rememberedHeadings: importHeadings,
  });
  return [list, {...options, matches: [...options.matches, ...importMatches]}];
}

/** Runs the same steps as `applyImport` up to the conflict check, and rolls them back. */
export async function previewImport(
  scope: MemberScope,
  file: AsyncIterable<Uint8Array>,
  requestOptions: ImportOptions,
): Promise<ImportPreview> {
  const [list, options] = await readImport(scope, file, requestOptions);
  const database = await scope.database.startTransaction().execute();
  try {
    const transaction = {...scope, database, publish: (): void => undefined};
    const plan = await planImport(transaction, list, options);
    const {changes, ...preview} = await previewBatch(
      transaction,
      plan.requests,
    );
    return {
      ...list,
      ...plan,
      ...preview,
      changes: changes.map(({saved, draft}) => ({
        ...draft,
        movedFrom: saved ?? null,
      })),
    };
  } finally {
    await database.rollback().execute();
  }
}

function rememberChoices(
  scope: MemberScope,
  {headings, columns}: CaseList,
  matches: readonly NameMatch[],
): Promise<unknown> {
  const importHeadings = Object.fromEntries(
    Object.entries(columns).map(([field, index]) => [
      field,
      createOptionalTextInput(200).safeParse(
        normalizeHeading(headings[index] ?? ''),
      ).data,
    ]),
  );
  const latestMatches = [
    ...groupBy(matches, ({kind, name}) => `${kind} ${name}`).values(),
  ].map(([latest]) => latest);
  return updateFacility(scope, {
    importCount: sql`import_count + 1`,
    importHeadings: JSON.stringify(importHeadings),
    importMatches: JSON.stringify(
      latestMatches
        .filter(({target}) => target)
        .slice(0, LIMITS.unknownNamesPerImport),
    ),
  });
}

export async function applyImport(
  scope: MemberScope,
  file: AsyncIterable<Uint8Array>,
  requestOptions: ImportOptions,
): Promise<RouteResponse<'applyImport'>> {
  const [list, options] = await readImport(scope, file, requestOptions);
  if (list.missingFields.length > 0) {
    throw createFieldError(
      'columns',
      `No column is matched to: ${list.missingFields.join(', ')}.`,
    );
  }
  if (list.ambiguousDate) {
    throw createFieldError(
      'dateOrder',
      `Say whether the day or the month comes first in ${list.ambiguousDate}.`,
    );
  }
  return runWithFacilityLock(scope, async transaction => {
    const {requests} = await planImport(transaction, list, options);
    await applyBatch(transaction, requests, options.confirm);
    await rememberChoices(transaction, list, options.matches);
    for (const topic of ['roster', 'patients'] as const) {
      publishChange(transaction, topic, {memberIds: []});
    }
    const bookedCount = requests.filter(({type}) => type === 'book').length;
    return {bookedCount, movedCount: requests.length - bookedCount};
  });
}
