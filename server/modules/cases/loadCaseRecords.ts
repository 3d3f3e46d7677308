import type {CaseRecord} from '@core/api/schemas/cases';
import {formatInitials} from '@core/rules/personNames';
import type {ForecastInput} from '@core/rules/scheduling/forecast';
import type {FacilityContext} from '@server/context';
import {sql} from 'kysely';
import type {CaseFilter} from './caseFilters';
import {isOpenFailure} from './textConditions';

const assignments = sql<CaseRecord['assignments']>`(
  select coalesce(json_agg(json_build_object(
    'memberId', member_id, 'role', role, 'supervising', supervising, 'fromMin', from_min, 'toMin', to_min,
    'displayName', (select display_name from members where (facility_id, id) = (cases.facility_id, member_id))
  ) order by position), '[]')
  from assignments where (facility_id, case_id) = (cases.facility_id, cases.id)
)`.as('assignments');

const confirmedConflicts = sql<CaseRecord['confirmedConflicts']>`(
  select coalesce(json_agg(json_build_object('kind', kind, 'caseId', other_case_id, 'memberId', member_id)), '[]')
  from confirmed_conflicts where case_id = cases.id
)`.as('confirmedConflicts');

const hasFailedText =
  sql<boolean>`(select true from messages where case_id = cases.id and ${isOpenFailure} limit 1) is true`.as(
    'hasFailedText',
  );

// Scalar subqueries instead of joins: PostgreSQL plans them several times faster, and always as key lookups.
const names = [
  sql<string>`(select full_name from patients where (facility_id, id) = (cases.facility_id, patient_id))`.as(
    'patientInitials',
  ),
  sql<string>`(select display_name from members where (facility_id, id) = (cases.facility_id, surgeon_id))`.as(
    'surgeonName',
  ),
  sql<string>`(select name from rooms where (facility_id, id) = (cases.facility_id, room_id))`.as(
    'roomName',
  ),
] as const;

export async function loadCaseRecords(
  {database, facility}: FacilityContext,
  ...filters: CaseFilter[]
): Promise<CaseRecord[]> {
  const rows = await database
    .selectFrom('cases')
    .innerJoin('templateVersions as version', join =>
      join
        .onRef('version.facilityId', '=', 'cases.facilityId')
        .onRef('version.templateId', '=', 'cases.templateId')
        .onRef('version.version', '=', 'cases.templateVersion'),
    )
    .selectAll('cases')
    .select([
      ...names,
      'version.name as procedureName',
      'requiredRoles',
      assignments,
      confirmedConflicts,
      hasFailedText,
    ])
    .where(eb => eb.and([eb('cases.facilityId', '=', facility.id), ...filters]))
    .execute();
  // The query returns the full name here. It is shortened in place because copying these wide rows is slow.
  for (const row of rows) {
    row.patientInitials = formatInitials(row.patientInitials);
  }
  return rows;
}

/** Loads only what the forecast needs, for cases that the caller will not return. */
export function loadForecastInputs(
  {database, facility}: FacilityContext,
  filter: CaseFilter,
): Promise<ForecastInput[]> {
  return database
    .selectFrom('cases')
    .select([
      'id',
      'state',
      'roomId',
      'surgeonId',
      'plannedStart',
      'plannedMin',
    ])
    .select([
      'checkedInAt',
      'inRoomAt',
      'outRoomAt',
      'estimatedEndAt',
      confirmedConflicts,
    ])
    .where('facilityId', '=', facility.id)
    .where(filter)
    .execute();
}
