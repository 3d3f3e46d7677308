import {ApiError} from '@core/api/ApiError';
import type {Facility} from '@core/api/schemas/facility';
import {getNowInstant, publishChange, type MemberScope} from '@server/context';
import type {Tables} from '@server/database/tables';
import type {UpdateObject} from 'kysely';
import {sendInviteMail} from '../access/sendInviteMail';

export async function updateFacility(
  scope: MemberScope,
  changes: UpdateObject<Tables, 'facilities'>,
): Promise<Facility> {
  const {id} = scope.facility;
  const facility = await scope.database
    .updateTable('facilities')
    // Setting `id` keeps the statement valid when `changes` is empty.
    .set({...changes, id})
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  publishChange(scope, 'facility');
  return facility;
}

export async function emailFacilityCode(
  scope: MemberScope,
  email: string,
): Promise<void> {
  const {inviteCode: code, inviteCodeExpiresAt: expiresAt} = scope.facility;
  if (!code || !expiresAt || expiresAt <= getNowInstant(scope)) {
    throw new ApiError(
      409,
      'code_expired',
      'The facility code has expired. Renew it first.',
    );
  }
  await sendInviteMail(scope, email, {code, expiresAt});
}
