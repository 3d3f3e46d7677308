import {runTransaction, type FacilityContext} from '@server/context';

/**
 * Runs `work` in a transaction that holds the facility's row lock, so that a check and the write
 * that depends on it cannot interleave with another on any process. The isolation level must stay
 * READ COMMITTED: statements after the lock have to see what its previous holder committed.
 */
export function runWithFacilityLock<Context extends FacilityContext, Result>(
  context: Context,
  work: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async transaction => {
    await transaction.database
      .selectFrom('facilities')
      .select('id')
      .where('id', '=', context.facility.id)
      .forNoKeyUpdate()
      .execute();
    return work(transaction);
  });
}
