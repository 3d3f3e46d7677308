import type {CaseSummary} from '@core/api/schemas/cases';
import {getPlannedSpan} from '@core/rules/scheduling/reservations';
import {MINUTE_MS} from '@core/rules/spans';

/** Returns by how many minutes a case is expected to end after its plan. Negative if early. */
export default function getEndDelayMin(summary: CaseSummary): number {
  return (
    (Date.parse(summary.expectedEnd) - getPlannedSpan(summary).end) / MINUTE_MS
  );
}
