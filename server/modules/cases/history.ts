import type {CaseHistory, HistoryEvent} from '@core/api/schemas/history';
import {getNowInstant, type MemberScope} from '@server/context';
import {insertInBatches, isAnyId} from '@server/database/expressions';
import {requireVisibleCase} from './requireVisibleCase';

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

export async function getCaseHistory(
  scope: MemberScope,
  caseId: string,
): Promise<CaseHistory> {
  const {database, facility} = scope;
  await requireVisibleCase(scope, caseId);
  const entries = await database
    .selectFrom('caseHistory')
    .selectAll()
    .where(eb => eb.and({facilityId: facility.id, caseId}))
    .orderBy('id', 'desc')
    .execute();
  const memberIds = entries.flatMap(({memberId, event}) =>
    event.type === 'reassigned'
      ? [memberId, ...event.addedMemberIds, ...event.removedMemberIds]
      : [memberId],
  );
  const members = await database
    .selectFrom('members')
    .select(['id', 'displayName'])
    .where('facilityId', '=', facility.id)
    .where(isAnyId('id', memberIds))
    .execute();
  return {entries, members};
}
