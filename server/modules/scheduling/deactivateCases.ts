import type {
  CaseDetail,
  CaseRecord,
  CaseSummary,
} from '@core/api/schemas/cases';
import type {HistoryEvent} from '@core/api/schemas/history';
import {createStateError} from '@core/rules/journey/transitions';
import type {MemberScope} from '@server/context';
import {isAnyId} from '@server/database/expressions';
import {sql} from 'kysely';
import {forecastCase, getCaseDetail, getCaseRecord} from '../cases/caseDetail';
import {recordHistory} from '../cases/history';
import {requireVisibleCase} from '../cases/requireVisibleCase';
import {runWithFacilityLock} from '../facility/lockFacility';
import {withdrawTexts} from '../texts/outbox';
import {announcePlanChanges} from './announcePlanChanges';
import {deleteConfirmedConflicts} from './savePlanChanges';

type Deactivation = HistoryEvent & {type: 'cancelled' | 'no_show'};

/** Frees the room and team of `records`, withdraws their texts and tells their teams. Needs the facility lock. */
export async function deactivateCases(
  scope: MemberScope,
  records: readonly CaseRecord[],
  event: Deactivation,
): Promise<void> {
  const ids = records.map(({id}) => id);
  const state = event.type;
  await scope.database
    .updateTable('cases')
    .set({
      state,
      cancelReason: state === 'cancelled' ? event.reason : null,
      textPrompt: null,
      revision: sql`revision + 1`,
    })
    .where('facilityId', '=', scope.facility.id)
    .where(isAnyId('id', ids))
    .execute();
  await deleteConfirmedConflicts(scope, ids);
  for (const caseId of ids) {
    await withdrawTexts(scope, {caseId}, 'case_inactive');
  }
  await recordHistory(
    scope,
    ids.map(caseId => ({caseId, event})),
  );
  await announcePlanChanges(
    scope,
    records.map(saved => ({saved, draft: {...saved, state}})),
  );
}

/** `requireAllowed` runs under the case's lock, and throws if its state does not permit `event`. */
export async function deactivateCase(
  scope: MemberScope,
  caseId: string,
  event: Deactivation,
  requireAllowed: (summary: CaseSummary) => void,
): Promise<CaseDetail> {
  await runWithFacilityLock(scope, async transaction => {
    await requireVisibleCase(transaction, caseId);
    const summary = await forecastCase(
      transaction,
      await getCaseRecord(transaction, caseId),
    );
    requireAllowed(summary);
    await deactivateCases(transaction, [summary], event);
  });
  return getCaseDetail(scope, caseId);
}

export function cancelCase(
  scope: MemberScope,
  caseId: string,
  reason: string,
): Promise<CaseDetail> {
  return deactivateCase(
    scope,
    caseId,
    {type: 'cancelled', reason},
    ({state}) => {
      if (state === 'completed' || state === 'cancelled') {
        throw createStateError(`This case is already ${state}.`);
      }
    },
  );
}
