import {requireFound} from '@core/api/ApiError';
import type {CaseDetail, Confirmation} from '@core/api/schemas/cases';
import {requireConfirmed} from '@core/rules/scheduling/requireConfirmed';
import type {MemberScope} from '@server/context';
import {getCaseDetail, toCaseDetail} from '../cases/caseDetail';
import {changePlans, type PlanRequest} from './changePlans';

/** Books, edits or reinstates one case. */
export async function changeCasePlan(
  scope: MemberScope,
  request: PlanRequest,
  confirmation: Confirmation | undefined,
): Promise<CaseDetail> {
  const [record] = await changePlans(scope, [request], {
    requireConfirmed: ({changes, neighbors}) =>
      requireConfirmed(
        changes.flatMap(({conflicts}) => conflicts),
        confirmation,
        neighbors,
      ),
    reason: confirmation?.reason,
  });
  // An edit can also change what the database derives, such as `setupComplete`, so it is read back.
  return request.type === 'book'
    ? toCaseDetail(scope, requireFound(record, 'case'))
    : getCaseDetail(scope, request.caseId);
}
