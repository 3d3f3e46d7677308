import {requireFound} from '@core/api/ApiError';
import type {RosterEntry} from '@core/api/schemas/members';
import type {FacilityContext} from '@server/context';

export function listRosterEntries(
  {database, facility}: FacilityContext,
  filter: {'members.id'?: string} = {},
): Promise<RosterEntry[]> {
  return database
    .selectFrom('members')
    .leftJoin('accounts', 'accounts.memberId', 'members.id')
    .leftJoin('invites', join =>
      join
        .onRef('invites.facilityId', '=', 'members.facilityId')
        .onRef('invites.memberId', '=', 'members.id'),
    )
    .selectAll('members')
    .select([
      'accounts.email',
      'invites.email as invitedEmail',
      'invites.expiresAt as inviteExpiresAt',
    ])
    .where(eb => eb.and({...filter, 'members.facilityId': facility.id}))
    .orderBy('members.displayName')
    .execute();
}

export async function getRosterEntry(
  context: FacilityContext,
  memberId: string,
): Promise<RosterEntry> {
  const [entry] = await listRosterEntries(context, {'members.id': memberId});
  return requireFound(entry, 'member');
}
