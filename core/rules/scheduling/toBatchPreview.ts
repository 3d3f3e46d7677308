import type {CaseRecord} from '../../api/schemas/cases';
import type {BatchPreview} from '../../api/schemas/proposals';
import {indexById} from '../../collections';
import type {CheckedPlanChange} from './planChanges';

/** Lists the conflicts of several changes. Each key also names its changed case, so it confirms that case only. */
export function toBatchPreview(
  changes: readonly CheckedPlanChange[],
  neighbors: readonly CaseRecord[],
): BatchPreview {
  const conflictsByPair = new Map<string, BatchPreview['conflicts'][number]>();
  for (const {draft, conflicts} of changes) {
    for (const conflict of conflicts) {
      const pairKey = [
        conflict.kind,
        conflict.memberId,
        ...[draft.id, conflict.caseId].sort(),
      ].join();
      conflictsByPair.set(pairKey, {
        ...conflict,
        changedCaseId: draft.id,
        key: `${draft.id}:${conflict.key}`,
      });
    }
  }
  const conflicts = [...conflictsByPair.values()];
  const caseIds = new Set(
    conflicts.flatMap(({caseId, changedCaseId}) => [caseId, changedCaseId]),
  );
  const cases = indexById([...neighbors, ...changes.map(({draft}) => draft)]);
  return {
    conflicts,
    conflictingCases: [...cases.values()].filter(({id}) => caseIds.has(id)),
  };
}
