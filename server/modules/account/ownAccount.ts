import {createFieldError} from '@core/api/ApiError';
import type {RouteRequest} from '@core/api/routeTable';
import {pick} from '@core/collections';
import {requireMobileNumber} from '@core/rules/phoneNumbers';
import {hash, verify} from '@node-rs/argon2';
import {publishChange, runTransaction, type MemberScope} from '@server/context';
import {endOtherSessions} from '../access/sessions';
import {throttleFailures} from '../access/throttle';
import {updateMember} from '../roster/members';

function requireCurrentPassword(
  scope: MemberScope,
  password: string,
): Promise<{id: string; memberId: string}> {
  const memberId = scope.member.id;
  return throttleFailures(
    scope,
    {kind: 'password', account: memberId, address: scope.facility.id},
    async () => {
      const {id, passwordHash} = await scope.database
        .selectFrom('accounts')
        .select(['id', 'passwordHash'])
        .where('memberId', '=', memberId)
        .executeTakeFirstOrThrow();
      if (!(await verify(passwordHash, password))) {
        throw createFieldError(
          'currentPassword',
          'This is not your current password.',
        );
      }
      return {id, memberId};
    },
  );
}

export async function updateProfile(
  scope: MemberScope,
  {displayName, phone}: RouteRequest<'updateProfile'>['body'],
): Promise<void> {
  await scope.database
    .updateTable('members')
    .set({
      displayName,
      phone: phone ? requireMobileNumber(phone, scope.facility.country) : null,
    })
    .where(eb => eb.and(pick(scope.member, ['facilityId', 'id'])))
    .execute();
  publishChange(scope, 'roster');
}

export async function changePassword(
  scope: MemberScope,
  {currentPassword, newPassword}: RouteRequest<'changePassword'>['body'],
): Promise<void> {
  const account = await requireCurrentPassword(scope, currentPassword);
  const passwordHash = await hash(newPassword);
  return runTransaction(scope, async transaction => {
    await transaction.database
      .updateTable('accounts')
      .set({passwordHash, resetCodeHash: null})
      .where('id', '=', account.id)
      .execute();
    await endOtherSessions(transaction, account, [scope.sessionId]);
  });
}

/** The roster entry stays, deactivated, because the facility's cases name who worked on them. */
export async function deleteAccount(
  scope: MemberScope,
  currentPassword: string,
): Promise<void> {
  const account = await requireCurrentPassword(scope, currentPassword);
  await runTransaction(scope, async transaction => {
    await updateMember(transaction, account.memberId, {
      active: false,
      phone: null,
      pushToken: null,
    });
    await transaction.database
      .deleteFrom('notices')
      .where('memberId', '=', account.memberId)
      .execute();
    await transaction.database
      .deleteFrom('accounts')
      .where('id', '=', account.id)
      .execute();
  });
}
