import type {Confirmation} from '@core/api/schemas/cases';
import type {BatchPreview, PlanEdit} from '@core/api/schemas/proposals';
import {requireConfirmed} from '@core/rules/scheduling/requireConfirmed';
import {toBatchPreview} from '@core/rules/scheduling/toBatchPreview';
import type {MemberScope} from '@server/context';
import {
  changePlans,
  previewPlans,
  type PlanPreview,
  type PlanRequest,
} from '../scheduling/changePlans';

export async function previewBatch(
  scope: MemberScope,
  requests: readonly PlanRequest[],
): Promise<BatchPreview & Pick<PlanPreview, 'changes'>> {
  const {changes, neighbors} = await previewPlans(scope, requests);
  return {...toBatchPreview(changes, neighbors), changes};
}

export async function applyBatch(
  scope: MemberScope,
  requests: readonly PlanRequest[],
  confirmation: Confirmation | undefined,
): Promise<void> {
  await changePlans(scope, requests, {
    reason: confirmation?.reason,
    requireConfirmed({changes, neighbors}): void {
      const {conflicts, conflictingCases} = toBatchPreview(changes, neighbors);
      requireConfirmed(conflicts, confirmation, conflictingCases);
    },
  });
}

export function toPlanRequests(edits: readonly PlanEdit[]): PlanRequest[] {
  return edits.map(({caseId, ...fields}) => ({type: 'edit', caseId, fields}));
}
