import type {Conflict} from '@core/api/schemas/cases';
import {
  excludeExistingConflicts,
  findConflicts,
} from '@core/rules/scheduling/conflicts';
import type {DaySchedule} from '@core/rules/scheduling/DaySchedule';
import type {PlanChange} from '@core/rules/scheduling/planChanges';

/** Returns the conflicts that the server would ask about if `change` were saved now. */
export default function findNewConflicts(
  {saved, draft}: PlanChange,
  day: DaySchedule,
): Conflict[] {
  const conflicts = findConflicts(draft, day, day.now);
  return saved
    ? excludeExistingConflicts(conflicts, saved, day, day.now)
    : conflicts;
}
