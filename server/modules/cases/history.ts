import type {HistoryEvent} from '@core/api/schemas/history';
import {getNowInstant, type MemberScope} from '@server/context';
import {insertInBatches} from '@server/database/expressions';

export function recordHistory(
  scope: MemberScope,
  entries: readonly {caseId: string; event: HistoryEvent}[],
  at: string = getNowInstant(scope),
): Promise<void> {
  return insertInBatches(
    entries.map(entry => ({
      ...entry,
      facilityId: scope.facility.id,
      memberId: scope.member.id,
      at,
    })),
    rows => scope.database.insertInto('caseHistory').values(rows),
  );
}
