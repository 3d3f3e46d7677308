import {ApiError} from '@core/api/ApiError';
import type {
  CaseDetail,
  CaseRecord,
  Confirmation,
  Conflict,
} from '@core/api/schemas/cases';
import {pick} from '@core/collections';
import {isInactive} from '@core/rules/caseStates';
import type {PlanChange} from '@core/rules/scheduling/planChanges';
import useSession from '@hooks/useSession';
import cacheCase from '@modules/SyncModule/Helpers/cacheCase';
import {useQueryClient} from '@tanstack/react-query';
import {invalidateTopics} from '@utils/queryCache';
import {useState} from 'react';

export type PlanRefusal = PlanChange & {
  conflicts: Conflict[];
  conflictingCases: CaseRecord[];
};

export type PlanSaver = {
  /** Resolves after saving, or after setting `refusal` if there are conflicts. Rejects on any other error. */
  savePlan(change: PlanChange, confirm?: Confirmation): Promise<void>;
  refusal: PlanRefusal | undefined;
  dismissRefusal(): void;
};

export default function useSavePlan(
  onSaved: (detail: CaseDetail, change: PlanChange) => void,
): PlanSaver {
  const {callApi} = useSession();
  const queryClient = useQueryClient();
  const [refusal, setRefusal] = useState<PlanRefusal>();

  function sendPlan(
    {saved, draft}: PlanChange,
    confirm: Confirmation | undefined,
  ): Promise<CaseDetail> {
    const body = {
      ...pick(draft, [
        'patientId',
        'templateId',
        'surgeonId',
        'roomId',
        'plannedStart',
        'plannedMin',
        'assignments',
      ]),
      confirm,
    };
    if (!saved) {
      return callApi('bookCase', {body});
    }
    const params = {caseId: saved.id};
    return isInactive(saved)
      ? callApi('reinstateCase', {params, body})
      : callApi('updateCase', {
          params,
          body: {...body, revision: saved.revision},
        });
  }

  async function savePlan(
    change: PlanChange,
    confirm?: Confirmation,
  ): Promise<void> {
    try {
      const detail = await sendPlan(change, confirm);
      cacheCase(queryClient, detail);
      setRefusal(undefined);
      onSaved(detail, change);
    } catch (error) {
      void invalidateTopics(queryClient, ['cases', 'roster']);
      const {conflicts, conflictingCases = []} =
        error instanceof ApiError ? error.details : {};
      if (!conflicts) {
        throw error;
      }
      setRefusal({...change, conflicts, conflictingCases});
    }
  }

  return {savePlan, refusal, dismissRefusal: () => setRefusal(undefined)};
}
