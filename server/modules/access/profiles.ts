import type {Profile} from '@core/api/schemas/access';
import type {Facility} from '@core/api/schemas/facility';
import type {Member} from '@core/api/schemas/members';
import type {ServerContext} from '@server/context';
import {formatInstant} from '@server/database/expressions';
import type {Tables} from '@server/database/tables';
import type {ExpressionOrFactory, SqlBool} from 'kysely';
import {jsonBuildObject} from 'kysely/helpers/postgres';

/** Removes the invite code unless `member` is an admin. */
function redactFacility(facility: Facility, member: Member): Facility {
  return member.role === 'admin'
    ? facility
    : {...facility, inviteCode: undefined, inviteCodeExpiresAt: undefined};
}

/** Loads the member and facility of the account that matches `accountFilter`, in one query. */
export async function findProfile(
  {database}: ServerContext,
  accountFilter: ExpressionOrFactory<Tables, 'accounts', SqlBool>,
): Promise<Profile | undefined> {
  const row = await database
    .selectFrom('accounts')
    .where(accountFilter)
    .innerJoin('members', join =>
      join
        .onRef('members.facilityId', '=', 'accounts.facilityId')
        .onRef('members.id', '=', 'accounts.memberId'),
    )
    .innerJoin('facilities', 'facilities.id', 'accounts.facilityId')
    .selectAll('members')
    .select(({ref}) =>
      jsonBuildObject({
        id: ref('facilities.id'),
        name: ref('name'),
        timezone: ref('timezone'),
        country: ref('country'),
        prepLeadMin: ref('prepLeadMin'),
        turnoverTargetMin: ref('turnoverTargetMin'),
        supervisionLimit: ref('supervisionLimit'),
        createdAt: formatInstant('createdAt'),
        inviteCode: ref('inviteCode'),
        inviteCodeExpiresAt: formatInstant('inviteCodeExpiresAt'),
      }).as('facility'),
    )
    .executeTakeFirst();
  if (!row) {
    return undefined;
  }
  const {facility, ...member} = row;
  return {member, facility: redactFacility(facility, member)};
}
