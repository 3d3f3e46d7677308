import {ApiError, createUnauthorizedError} from '@core/api/ApiError';
import type {Profile, Session} from '@core/api/schemas/access';
import {DAY_MS, toInstant} from '@core/rules/spans';
import {getNowInstant, type ServerContext} from '@server/context';
import {isAnyId} from '@server/database/expressions';
import {computeKeyedHash} from '@server/keyedHash';
import {randomBytes} from 'node:crypto';
import {signAccessToken} from './accessTokens';
import {findProfile} from './profiles';

const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;

function hashRefreshToken(
  {config}: ServerContext,
  refreshToken: string,
): string {
  return computeKeyedHash(config, 'refresh-token', refreshToken);
}

function getSessionExpiry({clock}: ServerContext): string {
  return toInstant(clock.now() + SESSION_IDLE_TIMEOUT_MS);
}

async function requireActiveProfile(
  context: ServerContext,
  accountId: string,
): Promise<Profile> {
  const profile = await findProfile(context, eb =>
    eb('accounts.id', '=', accountId),
  );
  if (!profile?.member.active) {
    throw new ApiError(
      401,
      'deactivated',
      'This account has been deactivated. Ask an admin of your facility.',
    );
  }
  return profile;
}

export async function startSession(
  context: ServerContext,
  accountId: string,
): Promise<Session> {
  const profile = await requireActiveProfile(context, accountId);
  const refreshToken = randomBytes(32).toString('base64url');
  const session = await context.database
    .insertInto('sessions')
    .values({
      accountId,
      tokenHash: hashRefreshToken(context, refreshToken),
      expiresAt: getSessionExpiry(context),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return {
    ...profile,
    refreshToken,
    accessToken: await signAccessToken(context, session.id),
  };
}

/**
 * Rotates `refreshToken`. Its successor is derived from it, so a client that lost the response
 * gets the same successor by asking again. The old token expires when the successor is used.
 */
export async function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<Session> {
  const tokenHash = hashRefreshToken(context, refreshToken);
  const nextToken = computeKeyedHash(
    context.config,
    'next-refresh-token',
    refreshToken,
  );
  const session = await context.database
    .updateTable('sessions')
    .set({
      previousTokenHash: tokenHash,
      tokenHash: hashRefreshToken(context, nextToken),
      expiresAt: getSessionExpiry(context),
    })
    .where(eb => eb.or({tokenHash, previousTokenHash: tokenHash}))
    .where('expiresAt', '>', getNowInstant(context))
    .returning(['id', 'accountId'])
    .executeTakeFirst();
  if (!session) {
    throw createUnauthorizedError();
  }
  const profile = await requireActiveProfile(context, session.accountId);
  return {
    ...profile,
    refreshToken: nextToken,
    accessToken: await signAccessToken(context, session.id),
  };
}

export async function endSession(
  context: ServerContext,
  refreshToken: string,
): Promise<void> {
  const tokenHash = hashRefreshToken(context, refreshToken);
  const account = await context.database
    .deleteFrom('sessions')
    .using('accounts')
    .whereRef('accounts.id', '=', 'sessions.accountId')
    .where(eb => eb.or({tokenHash, previousTokenHash: tokenHash}))
    .returning(['accounts.facilityId', 'accounts.memberId'])
    .executeTakeFirst();
  if (account) {
    // A signed-out device must get no more pushes. Other devices register again when they start.
    await context.database
      .updateTable('members')
      .set({pushToken: null})
      .where(eb =>
        eb.and({facilityId: account.facilityId, id: account.memberId}),
      )
      .execute();
    context.publish({type: 'accessChanged', memberId: account.memberId});
  }
}

export async function endOtherSessions(
  context: ServerContext,
  account: {id: string; memberId: string},
  keptSessionIds: readonly string[],
): Promise<void> {
  await context.database
    .deleteFrom('sessions')
    .where('accountId', '=', account.id)
    .where(eb => eb.not(isAnyId('id', keptSessionIds)))
    .execute();
  context.publish({type: 'accessChanged', memberId: account.memberId});
}
