import {ApiError} from '@core/api/ApiError';
import type {RouteRequest} from '@core/api/routeTable';
import type {RosterEntry} from '@core/api/schemas/members';
import {publishChange, type FacilityContext} from '@server/context';
import type {Tables} from '@server/database/tables';
import {sql, type Updateable} from 'kysely';
import {runWithFacilityLock} from '../facility/lockFacility';
import {getRosterEntry} from './rosterQueries';

export async function createMember(
  context: FacilityContext,
  member: RouteRequest<'createMember'>['body'],
): Promise<RosterEntry> {
  const {id} = await context.database
    .insertInto('members')
    .values({...member, facilityId: context.facility.id})
    .returning('id')
    .executeTakeFirstOrThrow();
  publishChange(context, 'roster', {memberIds: []});
  return getRosterEntry(context, id);
}

/** An admin without an account does not count, since nobody can sign in as them. */
export async function requireRemainingAdmin({
  database,
  facility,
}: FacilityContext): Promise<void> {
  const admin = await database
    .selectFrom('members')
    .innerJoin('accounts', 'accounts.memberId', 'members.id')
    .select('members.id')
    .where(eb =>
      eb.and({'members.facilityId': facility.id, role: 'admin', active: true}),
    )
    .executeTakeFirst();
  if (!admin) {
    throw new ApiError(
      409,
      'last_admin',
      'The facility needs an active admin. Make someone else an admin first.',
    );
  }
}

export function updateMember(
  context: FacilityContext,
  id: string,
  changes: Updateable<Tables['members']>,
): Promise<RosterEntry> {
  const facilityId = context.facility.id;
  return runWithFacilityLock(context, async transaction => {
    const {database} = transaction;
    await database
      .updateTable('members')
      .set({
        ...changes,
        id,
        previousRole:
          changes.role &&
          sql`case when role = ${changes.role} then previous_role else role end`,
      })
      .where(eb => eb.and({facilityId, id}))
      .execute();
    if (changes.active === false) {
      await database
        .deleteFrom('invites')
        .where(eb => eb.and({facilityId, memberId: id}))
        .execute();
    }
    await requireRemainingAdmin(transaction);
    transaction.publish({type: 'accessChanged', memberId: id});
    publishChange(transaction, 'roster');
    return getRosterEntry(transaction, id);
  });
}
