import type {CaseDetail} from '@core/api/schemas/cases';
import {getTeamMemberIds} from '@core/rules/access';
import {applyCaseAction} from '@core/rules/journey/applyCaseAction';
import {getOccurredAt} from '@core/rules/journey/getOccurredAt';
import type {CaseAction} from '@core/rules/journey/types';
import {toInstant} from '@core/rules/spans';
import {
  getNowInstant,
  publishChange,
  runTransaction,
  type MemberScope,
} from '@server/context';
import {forecastCase, getStoredCase} from '../cases/caseDetail';
import {recordHistory} from '../cases/history';
import {requireVisibleCase} from '../cases/requireVisibleCase';
import {applyTextEffects} from './applyTextEffects';
import {saveProgress} from './saveProgress';

/** Records the action's id. Returns false if it was recorded before. */
async function registerAction(
  scope: MemberScope,
  {type, params, body}: CaseAction,
): Promise<boolean> {
  const inserted = await scope.database
    .insertInto('caseActions')
    .values({
      facilityId: scope.facility.id,
      caseId: params.caseId,
      actionId: body.actionId,
      type,
      at: body.at,
      receivedAt: getNowInstant(scope),
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('actionId')
    .executeTakeFirst();
  return inserted !== undefined;
}

/** Applies `action` once, however often it is sent. Conflicts never refuse it: it records what happened. */
export async function performCaseAction(
  scope: MemberScope,
  action: CaseAction,
): Promise<CaseDetail> {
  const {caseId} = action.params;
  const occurredAt = getOccurredAt(action.body, scope.clock.now());

  const storedCase = await runTransaction(scope, async transaction => {
    await requireVisibleCase(transaction, caseId);
    const before = await getStoredCase(transaction, caseId);
    if (!(await registerAction(transaction, action))) {
      return before;
    }
    const transition = applyCaseAction(before, action, scope.member);
    const after = await applyTextEffects(transaction, transition, occurredAt);
    await saveProgress(transaction, before, after);
    await recordHistory(
      transaction,
      transition.historyEvents.map(event => ({caseId, event})),
      toInstant(occurredAt),
    );
    publishChange(transaction, 'cases', {
      caseId,
      memberIds: getTeamMemberIds(after),
    });
    return after;
  });
  return forecastCase(scope, storedCase);
}
