import {requireFound} from '@core/api/ApiError';
import type {MemberScope} from '@server/context';
import {isVisibleTo} from './caseFilters';

/** Throws a 404 unless the member may see the case. Inside a transaction, also locks the case. */
export async function requireVisibleCase(
  {database, facility, member}: MemberScope,
  id: string,
): Promise<void> {
  const visibleCase = await database
    .selectFrom('cases')
    .select('id')
    .where(eb => eb.and({facilityId: facility.id, id}))
    .where(isVisibleTo(member))
    .$if(database.isTransaction, query => query.forNoKeyUpdate())
    .executeTakeFirst();
  requireFound(visibleCase, 'case');
}
