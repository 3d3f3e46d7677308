import {ApiError} from '@core/api/ApiError';
import type {RosterEntry} from '@core/api/schemas/members';
import {publishChange, type MemberScope} from '@server/context';
import {generateCode} from '../access/codes';
import {sendInviteMail} from '../access/sendInviteMail';
import {getRosterEntry} from './rosterQueries';

/** Replaces any earlier invite, but only once the new one has been handed to the mail server. */
export async function inviteMember(
  scope: MemberScope,
  memberId: string,
  email: string,
): Promise<RosterEntry> {
  const member = await getRosterEntry(scope, memberId);
  if (member.email) {
    throw new ApiError(
      409,
      'has_account',
      `${member.displayName} already has an account.`,
    );
  }
  if (!member.active) {
    throw new ApiError(
      409,
      'deactivated',
      `Reactivate ${member.displayName} before inviting them.`,
    );
  }
  const {code, codeHash, expiresAt} = generateCode(scope);
  await sendInviteMail(scope, email, {code, expiresAt});
  await scope.database
    .insertInto('invites')
    .values({
      facilityId: scope.facility.id,
      memberId,
      email,
      codeHash,
      expiresAt,
    })
    .onConflict(conflict =>
      conflict
        .columns(['facilityId', 'memberId'])
        .doUpdateSet({email, codeHash, expiresAt}),
    )
    .execute();
  publishChange(scope, 'roster', {memberIds: []});
  return getRosterEntry(scope, memberId);
}
