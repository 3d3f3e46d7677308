import type {HistoryEvent} from '@core/api/schemas/history';
import {pick} from '@core/collections';
import {NO_PROGRESS} from '@core/rules/scheduling/draftCase';
import {findOpenRoles} from '@core/rules/scheduling/openRoles';
import {
  getHistoryEvents,
  type CheckedPlanChange,
  type PlanChange,
} from '@core/rules/scheduling/planChanges';
import {getNowInstant, type MemberScope} from '@server/context';
import {insertInBatches, isAnyId} from '@server/database/expressions';
import type {Tables} from '@server/database/tables';
import {sql} from 'kysely';
import {recordHistory} from '../cases/history';
import {detachCaseTexts} from '../texts/outbox';

const PLAN_COLUMNS = [
  'revision',
  'state',
  'patientId',
  'templateId',
  'templateVersion',
  'surgeonId',
  'roomId',
  'plannedStart',
  'plannedMin',
  'calledAt',

  'cancelReason',
  'setupComplete',
] as const;

function saveCases(
  scope: MemberScope,
  changes: readonly PlanChange[],
): Promise<void> {
  const rows = changes.map(({saved, draft}) => ({
    ...pick(draft, ['facilityId', 'id', ...PLAN_COLUMNS]),
    hasOpenRole: findOpenRoles(draft).length > 0,
    startMovedAt:
      saved && saved.plannedStart !== draft.plannedStart
        ? getNowInstant(scope)
        : null,
  }));
  return insertInBatches(rows, batch =>
    scope.database
      .insertInto('cases')
      .values(batch)
      .onConflict(conflict =>
        conflict.columns(['facilityId', 'id']).doUpdateSet({
          ...Object.fromEntries(
            [...PLAN_COLUMNS, 'hasOpenRole'].map(column => [
              column,
              sql.ref(`excluded.${column}`),
            ]),
          ),
          startMovedAt: sql`coalesce(excluded.start_moved_at, cases.start_moved_at)`,
        }),
      ),
  );
}

function saveAssignments(
  {database}: MemberScope,
  changes: readonly PlanChange[],
): Promise<void> {
  const rows = changes.flatMap(({draft: {facilityId, id, assignments}}) =>
    assignments.map(
      ({memberId, role, supervising, fromMin, toMin}, position) => ({
        facilityId,
        caseId: id,
        position,
        memberId,
        role,
        supervising,
        fromMin,
        toMin,
      }),
    ),
  );
  return insertInBatches(rows, batch =>
    database.insertInto('assignments').values(batch),
  );
}

export async function deleteConfirmedConflicts(
  {database}: MemberScope,
  caseIds: readonly string[],
): Promise<void> {
  await database
    .deleteFrom('confirmedConflicts')
    .where(eb =>
      eb.or([isAnyId('caseId', caseIds), isAnyId('otherCaseId', caseIds)]),
    )
    .execute();
}

function saveConfirmedConflicts(
  {database}: MemberScope,
  changes: readonly PlanChange[],
): Promise<void> {
  const rows = changes.flatMap(
    ({draft: {facilityId, id, confirmedConflicts}}) =>
      confirmedConflicts.flatMap(
        ({kind, caseId, memberId}): Tables['confirmedConflicts'][] => {
          const ownRow = {
            facilityId,
            kind,
            memberId,
            caseId: id,
            otherCaseId: caseId,
          };
          return caseId
            ? [ownRow, {...ownRow, caseId, otherCaseId: id}]
            : [ownRow];
        },
      ),
  );
  // Two changed cases that conflict with each other both produce the same pair of rows.
  const uniqueRows = new Map(rows.map(row => [JSON.stringify(row), row]));
  return insertInBatches([...uniqueRows.values()], batch =>
    database.insertInto('confirmedConflicts').values(batch),
  );
}

/** Keeps the checks of items that the case's new template version still has. */
async function reconcileSetupChecks(
  {database, facility}: MemberScope,
  caseId: string,
): Promise<void> {
  await sql`
    with items as (
      select item.id, item.required
      from cases
      join template_versions version
        on (version.facility_id, version.template_id, version.version) = (cases.facility_id, cases.template_id, cases.template_version)
      cross join jsonb_to_recordset(version.setup_items) item (id uuid, required boolean)
      where (cases.facility_id, cases.id) = (${facility.id}, ${caseId})
    ), deleted as (
      delete from setup_checks where (facility_id, case_id) = (${facility.id}, ${caseId}) and item_id not in (select id from items)
    )
    update cases set setup_complete = not exists (
      select id from items where required
      except
      select item_id from setup_checks where (facility_id, case_id) = (${facility.id}, ${caseId}) and checked
    )
    where (facility_id, id) = (${facility.id}, ${caseId})`.execute(database);
}

/** A reinstated case starts its journey again. Its history keeps the earlier milestones. */
async function resetProgress(
  {database, facility}: MemberScope,
  caseId: string,
): Promise<void> {
  await database
    .updateTable('cases')
    .set(NO_PROGRESS)
    .where(eb => eb.and({facilityId: facility.id, id: caseId}))
    .execute();
  await database
    .deleteFrom('stepEvents')
    .where(eb => eb.and({facilityId: facility.id, caseId}))
    .execute();
}

export async function savePlanChanges(
  scope: MemberScope,
  changes: readonly CheckedPlanChange[],
  confirmReason: string | undefined,
): Promise<void> {
  const {database, facility} = scope;
  const editedIds = changes.flatMap(({saved}) => saved?.id ?? []);
  if (editedIds.length > 0) {
    await database
      .deleteFrom('assignments')
      .where('facilityId', '=', facility.id)
      .where(isAnyId('caseId', editedIds))
      .execute();
    await deleteConfirmedConflicts(scope, editedIds);
  }
  await saveCases(scope, changes);
  await saveAssignments(scope, changes);
  await saveConfirmedConflicts(scope, changes);

  const historyEntries = changes.flatMap(change => {
    const conflictCount = change.conflicts.length;
    const confirmEvents: HistoryEvent[] =
      conflictCount > 0
        ? [{type: 'conflicts_confirmed', conflictCount, reason: confirmReason}]
        : [];
    return [...getHistoryEvents(change), ...confirmEvents].map(event => ({
      caseId: change.draft.id,
      event,
    }));
  });
  await recordHistory(scope, historyEntries);
  for (const {caseId, event} of historyEntries) {
    if (event.type === 'procedure_changed') {
      await reconcileSetupChecks(scope, caseId);
    } else if (event.type === 'reinstated') {
      await resetProgress(scope, caseId);
    } else if (event.type === 'patient_changed') {
      await detachCaseTexts(scope, caseId);
    }
  }
}
