import {ApiError} from '@core/api/ApiError';
import type {RosterEntry} from '@core/api/schemas/members';
import {publishChange, type FacilityContext} from '@server/context';
import pg from 'pg';
import {runWithFacilityLock} from '../facility/lockFacility';
import {requireRemainingAdmin} from './members';
import {getRosterEntry} from './rosterQueries';

const FOREIGN_KEY_VIOLATION = '23503';

/** Moves the account of someone who joined with the facility code to the roster entry that was made for them. */
export function linkMember(
  context: FacilityContext,
  memberId: string,
  targetMemberId: string,
): Promise<RosterEntry> {
  return runWithFacilityLock(context, async transaction => {
    const {database} = transaction;
    const joiner = await getRosterEntry(transaction, memberId);
    const {facilityId, email, displayName} = await getRosterEntry(
      transaction,
      targetMemberId,
    );
    if (joiner.confirmed) {
      throw new ApiError(
        409,
        'already_confirmed',
        `${joiner.displayName} is already confirmed.`,
      );
    }
    if (email) {
      throw new ApiError(
        409,
        'has_account',
        `${displayName} already has an account.`,
      );
    }
    await database
      .updateTable('accounts')
      .set({memberId: targetMemberId})
      .where('memberId', '=', memberId)
      .execute();
    await database
      .deleteFrom('invites')
      .where(eb => eb.and({facilityId, memberId: targetMemberId}))
      .execute();
    await database
      .deleteFrom('members')
      .where(eb => eb.and({facilityId, id: memberId}))
      .execute()
      .catch((error: unknown) => {
        throw error instanceof pg.DatabaseError &&
          error.code === FOREIGN_KEY_VIOLATION
          ? new ApiError(
              409,
              'member_in_use',
              `${joiner.displayName} already has cases or templates. Confirm them instead.`,
            )
          : error;
      });
    await requireRemainingAdmin(transaction);
    transaction.publish({type: 'accessChanged', memberId});
    publishChange(transaction, 'roster');
    return getRosterEntry(transaction, targetMemberId);
  });
}
