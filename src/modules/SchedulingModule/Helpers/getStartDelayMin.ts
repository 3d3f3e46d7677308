import type {CaseSummary} from '@core/api/schemas/cases';
import {MINUTE_MS} from '@core/rules/spans';

/** Returns by how many whole minutes a case started, or is expected to start, after its plan. Negative if early. */
export default function getStartDelayMin({
  expectedStart,
  plannedStart,
}: CaseSummary): number {
  return Math.trunc(
    (Date.parse(expectedStart) - Date.parse(plannedStart)) / MINUTE_MS,
  );
}
