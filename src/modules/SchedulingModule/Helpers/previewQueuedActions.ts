import {ApiError} from '@core/api/ApiError';
import type {CaseSummary} from '@core/api/schemas/cases';
import type {Member} from '@core/api/schemas/members';
import {applyCaseAction} from '@core/rules/journey/applyCaseAction';
import type {CaseAction} from '@core/rules/journey/types';

/** What `applyCaseAction` needs beyond a summary, for a case whose detail is not on the device. */
const EMPTY_DETAIL = {
  steps: [],
  stepEvents: [],
  setupItems: [],
  setupChecks: [],
  textPrompt: null,
  textDecidedAt: null,
};

/** Returns `cached` as it will be once the server has applied the queued actions. */
export default function previewQueuedActions<Case extends CaseSummary>(
  cached: Case,
  queuedActions: readonly CaseAction[],
  actor: Member,
): Case {
  let preview = cached;
  for (const action of queuedActions.filter(
    ({params}) => params.caseId === cached.id,
  )) {
    try {
      preview = applyCaseAction(
        {...EMPTY_DETAIL, ...preview},
        action,
        actor,
      ).progress;
    } catch (error) {
      // Either `cached` already includes the action, or the server will refuse it and say why.
      if (!(error instanceof ApiError)) {
        throw error;
      }
    }
  }
  return preview;
}
