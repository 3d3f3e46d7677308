import type {ImportOptions, ImportPreview} from '@core/api/schemas/imports';
import {groupBy, sortBy} from '@core/collections';
import {isInactive, isUpcoming} from '@core/rules/caseStates';
import {BadRowError, mapGoodRows} from '@core/rules/import/badRows';
import {normalizeHeading} from '@core/rules/import/matchColumns';
import {isSamePatientName} from '@core/rules/import/matchNames';
import type {CaseList} from '@core/rules/import/readCaseList';
import type {ImportRow} from '@core/rules/import/readRow';
import {toWallTime} from '@core/rules/zonedTime';
import {getNowInstant, type MemberScope} from '@server/context';
import {insertInBatches, isAnyId} from '@server/database/expressions';
import {sql} from 'kysely';
import {loadCaseRecords} from '../../cases/loadCaseRecords';
import {toPatientColumns} from '../../patients/savePatient';
import type {PlanRequest} from '../../scheduling/changePlans';
import {createIdGenerator} from './createIdGenerator';
import {resolveNames} from './resolveNames';

type ImportPlan = Pick<
  ImportPreview,
  'unknownNames' | 'badRows' | 'unchangedCount'
> & {requests: PlanRequest[]};
type KnownPatient = {id: string; fullName: string; mrn: string};

async function loadPatientsByMrn(
  {database, facility}: MemberScope,
  rows: readonly ImportRow[],
): Promise<Map<string, KnownPatient>> {
  const patients = await database
    .selectFrom('patients')
    .select(['id', 'fullName', 'mrn'])
    .where('facilityId', '=', facility.id)
    .where(
      sql<boolean>`deleted_at is null and lower(mrn) = any(array(select lower(unnest(${rows.map(({mrn}) => mrn)}::text[]))))`,
    )
    .execute();
  return new Map(patients.map(patient => [patient.mrn.toLowerCase(), patient]));
}

/** Turns the rows of `list` into bookings and moves. It inserts the records that they need, so call it in a transaction. */
export async function planImport(
  scope: MemberScope,
  list: CaseList,
  options: ImportOptions,
): Promise<ImportPlan> {
  const {database, facility} = scope;
  const generateId = await createIdGenerator(scope);
  const {unknownNames, resolveRow} = await resolveNames(
    scope,
    list.rows,
    options.matches,
    generateId,
  );
  const patientsByMrn = await loadPatientsByMrn(scope, list.rows);
  const newPatients: KnownPatient[] = [];

  /** A row is the same case if patient, procedure and day agree. */
  function getCaseKey(
    patientId: string,
    procedureName: string,
    plannedStart: string,
  ): string {
    return [
      patientId,
      normalizeHeading(procedureName),
      toWallTime(plannedStart, facility.timezone).date,
    ].join();
  }
  const savedCases = await loadCaseRecords(
    scope,
    isAnyId(
      'patientId',
      [...patientsByMrn.values()].map(({id}) => id),
    ),
  );
  const savedByKey = groupBy(
    sortBy(savedCases, isInactive),
    ({patientId, procedureName, plannedStart}) =>
      getCaseKey(patientId, procedureName, plannedStart),
  );
  const rowNumbersByKey = new Map<string, number>();

  function resolvePatient({mrn, patientName}: ImportRow): string {
    let patient = patientsByMrn.get(mrn.toLowerCase());
    if (!patient) {
      patient = {id: generateId(`patient ${mrn}`), fullName: patientName, mrn};
      patientsByMrn.set(mrn.toLowerCase(), patient);
      newPatients.push(patient);
    } else if (!isSamePatientName(patient.fullName, patientName)) {
      throw new BadRowError(
        `MRN ${mrn} belongs to ${patient.fullName}, not ${patientName}.`,
      );
    }
    return patient.id;
  }

  /** Returns null for a case that is already booked as the row says. */
  function planRow(row: ImportRow): PlanRequest | null {
    const {room, surgeon, procedure} = resolveRow(row);
    const patientId = resolvePatient(row);
    const caseKey = getCaseKey(patientId, procedure.name, row.plannedStart);
    const earlierRowNumber = rowNumbersByKey.get(caseKey);
    if (earlierRowNumber) {
      throw new BadRowError(
        `Row ${earlierRowNumber} has the same patient, procedure and day.`,
      );
    }
    rowNumbersByKey.set(caseKey, row.rowNumber);

    const saved = savedByKey.get(caseKey)?.[0];
    const slot = {
      roomId: room.id,
      surgeonId: surgeon.id,
      plannedStart: row.plannedStart,
      plannedMin: row.plannedMin ?? saved?.plannedMin,
    };
    if (!saved) {
      return {
        type: 'book',
        caseId: generateId(`case ${caseKey}`),
        fields: {...slot, patientId, templateId: procedure.id, assignments: []},
      };
    }
    if (isInactive(saved)) {
      throw new BadRowError(
        'This case was cancelled or marked as a no-show. Reinstate it from the case.',
      );
    }
    if (
      !options.includesMoves ||
      (['roomId', 'surgeonId', 'plannedStart', 'plannedMin'] as const).every(
        field => slot[field] === saved[field],
      )
    ) {
      return null;
    }
    if (!isUpcoming(saved)) {
      throw new BadRowError(
        'This case has already started, so it is not moved.',
      );
    }
    return {
      type: 'edit',
      caseId: saved.id,
      fields: {...slot, revision: saved.revision},
    };
  }

  const badRows = [...list.badRows];
  const results = mapGoodRows(list.rows, badRows, planRow);
  await insertInBatches(
    newPatients.map(({id, ...fields}) => ({
      ...toPatientColumns(fields),
      id,
      facilityId: facility.id,
      createdAt: getNowInstant(scope),
    })),
    rows => database.insertInto('patients').values(rows),
  );
  const requests = results.filter(request => request !== null);
  return {
    requests,
    unknownNames,
    badRows: sortBy(badRows, ({rowNumber}) => rowNumber),
    unchangedCount: results.length - requests.length,
  };
}
