import {requireFound} from '@core/api/ApiError';
import type {
  CaseDetail,
  CaseRecord,
  CaseSummary,
  Forecast,
} from '@core/api/schemas/cases';
import {toWallTime} from '@core/rules/zonedTime';
import type {MemberScope} from '@server/context';
import {formatInstant, isAnyId} from '@server/database/expressions';
import {sql} from 'kysely';
import {jsonArrayFrom} from 'kysely/helpers/postgres';
import {isVisibleTo} from './caseFilters';
import {addForecast} from './dayQueries';
import {loadCaseRecords} from './loadCaseRecords';
import {isOptedOut} from './textConditions';

export type StoredCase = Omit<CaseDetail, keyof Forecast>;

export async function getCaseRecord(
  scope: MemberScope,
  caseId: string,
): Promise<CaseRecord> {
  const [record] = await loadCaseRecords(
    scope,
    isAnyId('cases.id', [caseId]),
    isVisibleTo(scope.member),
  );
  return requireFound(record, 'case');
}

function loadDetailFields(
  {database}: MemberScope,
  record: CaseRecord,
): Promise<Omit<CaseDetail, keyof CaseSummary>> {
  const {
    facilityId,
    id: caseId,
    patientId,
    templateId,
    templateVersion,
  } = record;
  return database
    .selectFrom(['cases', 'patients', 'templateVersions as version'])
    .where(eb => eb.and({'cases.facilityId': facilityId, 'cases.id': caseId}))
    .where(eb =>
      eb.and({'patients.facilityId': facilityId, 'patients.id': patientId}),
    )
    .where(eb =>
      eb.and({
        'version.facilityId': facilityId,
        'version.templateId': templateId,
        'version.version': templateVersion,
      }),
    )
    .select([
      'fullName as patientName',
      'mrn as patientMrn',
      'steps',
      'setupItems',
      'textPrompt',
      'textDecidedAt',
    ])
    .select(({selectFrom}) => [
      sql<number>`(select version from templates where (facility_id, id) = (cases.facility_id, cases.template_id))`.as(
        'latestTemplateVersion',
      ),
      jsonArrayFrom(
        selectFrom('contacts')
          .select([
            'contacts.id',
            'contacts.name',
            'consent',
            isOptedOut('contacts.phoneHash').as('optedOut'),
          ])
          .where('contacts.patientId', '=', patientId)
          .orderBy('sequence'),
      ).as('recipients'),
      jsonArrayFrom(
        selectFrom('stepEvents')
          .select([
            'stepId',
            'stepOrder',
            'byMemberId',
            formatInstant('startedAt').as('startedAt'),
            formatInstant<string | null>('doneAt').as('doneAt'),
          ])
          .where(eb => eb.and({'stepEvents.facilityId': facilityId, caseId}))
          .orderBy('stepOrder'),
      ).as('stepEvents'),
      jsonArrayFrom(
        selectFrom('setupChecks')
          .select([
            'itemId',
            'checked',
            'byMemberId',
            formatInstant('at').as('at'),
          ])
          .select(
            sql<string>`(select display_name from members where (facility_id, id) = (cases.facility_id, by_member_id))`.as(
              'byMemberName',
            ),
          )
          .where(eb => eb.and({'setupChecks.facilityId': facilityId, caseId})),
      ).as('setupChecks'),
    ])
    .executeTakeFirstOrThrow();
}

export async function getStoredCase(
  scope: MemberScope,
  caseId: string,
): Promise<StoredCase> {
  const record = await getCaseRecord(scope, caseId);
  return {...record, ...(await loadDetailFields(scope, record))};
}

export async function forecastCase<Case extends CaseRecord>(
  scope: MemberScope,
  record: Case,
): Promise<Case & Forecast> {
  const {date} = toWallTime(
    record.inRoomAt ?? record.plannedStart,
    scope.facility.timezone,
  );
  const [forecast] = await addForecast(scope, date, [record]);
  return requireFound(forecast, 'case');
}

export async function toCaseDetail(
  scope: MemberScope,
  record: CaseRecord,
): Promise<CaseDetail> {
  const [summary, detailFields] = await Promise.all([
    forecastCase(scope, record),
    loadDetailFields(scope, record),
  ]);
  return {...summary, ...detailFields};
}

export async function getCaseDetail(
  scope: MemberScope,
  caseId: string,
): Promise<CaseDetail> {
  return toCaseDetail(scope, await getCaseRecord(scope, caseId));
}
