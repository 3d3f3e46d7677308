import {createDuplicateError, createFieldError} from '@core/api/ApiError';
import type {RouteRequest} from '@core/api/routeTable';
import type {NewFacility, Session} from '@core/api/schemas/access';
import {hash} from '@node-rs/argon2';
import {
  getNowInstant,
  runTransaction,
  type ServerContext,
} from '@server/context';
import {mapUniqueViolation} from '@server/database/expressions';
import type {Tables} from '@server/database/tables';
import type {PublicScope} from '@server/http/handlerTypes';
import type {Insertable} from 'kysely';
import {generateFacilityCode, hashCode} from './codes';
import {startSession} from './sessions';
import {throttleFailures} from './throttle';

type SignUpRequest = RouteRequest<'signUp'>['body'];
type MemberKey = {facilityId: string; memberId: string};

function insertMember(
  {database}: ServerContext,
  member: Insertable<Tables['members']>,
): Promise<MemberKey> {
  return database
    .insertInto('members')
    .values(member)
    .returning(['facilityId', 'id as memberId'])
    .executeTakeFirstOrThrow();
}

async function createFacility(
  context: ServerContext,
  facility: NewFacility,
  displayName: string,
): Promise<MemberKey> {
  const {id} = await context.database
    .insertInto('facilities')
    .values({
      ...facility,
      ...(await generateFacilityCode(context)),
      createdAt: getNowInstant(context),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return insertMember(context, {facilityId: id, displayName, role: 'admin'});
}

/** A personal invite claims its roster entry. The facility's code adds an unconfirmed member. */
async function joinFacility(
  context: ServerContext,
  {inviteCode = '', email, displayName, role}: SignUpRequest,
): Promise<MemberKey> {
  const now = getNowInstant(context);
  const invitedMember = await context.database
    .deleteFrom('invites')
    .where(eb => eb.and({email, codeHash: hashCode(context, inviteCode)}))
    .where('expiresAt', '>', now)
    .returning(['facilityId', 'memberId'])
    .executeTakeFirst();
  if (invitedMember) {
    return invitedMember;
  }
  const facility = await context.database
    .selectFrom('facilities')
    .select('id')
    .where('inviteCode', '=', inviteCode)
    .where('inviteCodeExpiresAt', '>', now)
    .executeTakeFirst();
  if (!facility) {
    throw createFieldError(
      'inviteCode',
      'This code is wrong, has expired, or was sent to another address.',
    );
  }
  return insertMember(context, {
    facilityId: facility.id,
    displayName,
    role,
    confirmed: false,
  });
}

async function createAccount(
  context: ServerContext,
  request: SignUpRequest,
): Promise<Session> {
  const passwordHash = await hash(request.password);
  return runTransaction(context, async transaction => {
    const memberKey = request.facility
      ? await createFacility(transaction, request.facility, request.displayName)
      : await joinFacility(transaction, request);
    const account = await transaction.database
      .insertInto('accounts')
      .values({...memberKey, email: request.email, passwordHash})
      .returning('id')
      .executeTakeFirstOrThrow()
      .catch(
        mapUniqueViolation('accounts_email_key', () =>
          createDuplicateError(
            'email',
            'This address already has an account. Sign in instead.',
          ),
        ),
      );
    transaction.publish({
      type: 'changed',
      facilityId: memberKey.facilityId,
      topic: 'roster',
    });
    return startSession(transaction, account.id);
  });
}

export function signUp(
  scope: PublicScope,
  request: SignUpRequest,
): Promise<Session> {
  if (request.facility) {
    return createAccount(scope, request);
  }
  return throttleFailures(
    scope,
    {kind: 'code', account: request.email, address: scope.clientAddress},
    () => createAccount(scope, request),
  );
}
