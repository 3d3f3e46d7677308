import {ApiError} from '../../api/ApiError';
import type {CaseRecord, Confirmation, Conflict} from '../../api/schemas/cases';
import {areConfirmedBy} from './conflicts';

/** Throws a 409 that lists all `conflicts` unless `confirmation` covers each of them. */
export function requireConfirmed(
  conflicts: Conflict[],
  confirmation: Confirmation | undefined,
  cases: readonly CaseRecord[],
): void {
  if (areConfirmedBy(conflicts, confirmation?.keys ?? [])) {
    return;
  }
  const conflictingIds = new Set(conflicts.map(({caseId}) => caseId));
  const countText =
    conflicts.length === 1 ? 'a conflict' : `${conflicts.length} conflicts`;
  throw new ApiError(
    409,
    'conflicts',
    `This booking has ${countText}. Change it, or confirm to schedule anyway.`,
    {
      conflicts,
      conflictingCases: cases.filter(({id}) => conflictingIds.has(id)),
    },
  );
}
