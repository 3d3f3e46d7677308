// Every change to a case's time, room or team goes through this file: one lock, one conflict check.
import {requireFound} from '@core/api/ApiError';
import type {CaseRecord, PlanFields} from '@core/api/schemas/cases';
import {indexById} from '@core/collections';
import {isInactive} from '@core/rules/caseStates';
import {createStateError, requireActive} from '@core/rules/journey/transitions';
import {
  createBlankCase,
  draftCase,
  NO_PROGRESS,
  requireCurrentRevision,
} from '@core/rules/scheduling/draftCase';
import {
  checkPlanChanges,
  type CheckedPlanChange,
  type PlanChange,
} from '@core/rules/scheduling/planChanges';
import type {MemberScope} from '@server/context';
import {isAnyId} from '@server/database/expressions';
import {loadCaseRecords} from '../cases/loadCaseRecords';
import {runWithFacilityLock} from '../facility/lockFacility';
import {announcePlanChanges} from './announcePlanChanges';
import {loadPlanReferences} from './loadPlanReferences';
import {loadSchedule} from './loadSchedule';
import {savePlanChanges} from './savePlanChanges';

export type PlanRequest = {caseId: string} & (
  | {type: 'book'; fields: PlanFields}
  | {
      type: 'edit';
      fields: Partial<PlanFields> & {
        revision: number;
        useLatestTemplate?: boolean;
      };
    }
  | {type: 'reinstate'; fields: Partial<PlanFields>}
);

export type PlanPreview = {
  changes: CheckedPlanChange[];
  neighbors: readonly CaseRecord[];
};

/** Inside a transaction, also locks the cases, so that no milestone lands between check and write. */
async function loadSavedCases(
  scope: MemberScope,
  ids: readonly string[],
): Promise<Map<string, CaseRecord>> {
  if (ids.length === 0) {
    return new Map();
  }
  if (scope.database.isTransaction) {
    await scope.database
      .selectFrom('cases')
      .select('id')
      .where('facilityId', '=', scope.facility.id)
      .where(isAnyId('id', ids))
      .forNoKeyUpdate()
      .execute();
  }
  return indexById(await loadCaseRecords(scope, isAnyId('cases.id', ids)));
}

/** Returns the record that `request.fields` are applied to. */
function getBaseCase(
  {facility}: MemberScope,
  request: PlanRequest,
  savedCase: CaseRecord | undefined,
): CaseRecord {
  if (request.type === 'book') {
    return createBlankCase(facility.id, request.caseId);
  }
  const saved = requireFound(savedCase, 'case');
  if (request.type === 'reinstate') {
    // Clearing the references makes `draftCase` validate them again: the room may have been retired since.
    return {
      ...saved,
      state: 'scheduled',
      cancelReason: null,
      ...NO_PROGRESS,
      patientId: '',
      roomId: '',
      surgeonId: '',
      assignments: [],
    };
  }
  return saved;
}

function requireApplicable(request: PlanRequest, saved: CaseRecord): void {
  if (request.type === 'edit') {
    requireActive(saved);
    requireCurrentRevision(saved, request.fields.revision);
  } else if (!isInactive(saved)) {
    throw createStateError(
      'Only a cancelled or no-show case can be reinstated.',
    );
  }
}

async function draftChanges(
  scope: MemberScope,
  requests: readonly PlanRequest[],
): Promise<PlanChange[]> {
  const savedCases = await loadSavedCases(
    scope,
    requests.filter(({type}) => type !== 'book').map(({caseId}) => caseId),
  );
  const plans = requests.map(request => {
    const saved = savedCases.get(request.caseId);
    return {
      request,
      saved,
      base: getBaseCase(scope, request, saved),
      fields: {...saved, ...request.fields},
    };
  });
  const references = await loadPlanReferences(
    scope,
    plans.map(({fields}) => fields),
  );
  return plans.map(({request, saved, base, fields}) => {
    const draft = draftCase(base, fields, references);
    if (saved) {
      requireApplicable(request, saved);
    }
    return {saved, draft};
  });
}

/** Validates `requests` and finds their conflicts, without writing. */
export async function previewPlans(
  scope: MemberScope,
  requests: readonly PlanRequest[],
): Promise<PlanPreview> {
  const changes = await draftChanges(scope, requests);
  const schedule = await loadSchedule(
    scope,
    changes.flatMap(({saved, draft}) => (saved ? [saved, draft] : [draft])),
  );
  return {
    changes: checkPlanChanges(changes, schedule, scope.clock.now()),
    neighbors: schedule.cases,
  };
}

type ConflictPolicy = {
  /** Throws unless the admin has confirmed every conflict of `preview`. */
  requireConfirmed(preview: PlanPreview): void;
  reason: string | undefined;
};

/** Applies all of `requests` or none, and returns the saved cases in the same order. */
export function changePlans(
  scope: MemberScope,
  requests: readonly PlanRequest[],
  policy: ConflictPolicy,
): Promise<CaseRecord[]> {
  return runWithFacilityLock(scope, async transaction => {
    const preview = await previewPlans(transaction, requests);
    policy.requireConfirmed(preview);
    await savePlanChanges(transaction, preview.changes, policy.reason);
    await announcePlanChanges(transaction, preview.changes);
    return preview.changes.map(({draft}) => draft);
  });
}
