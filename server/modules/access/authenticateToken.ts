import {createUnauthorizedError} from '@core/api/ApiError';
import type {MemberScope, ServerContext} from '@server/context';
import {verifyAccessToken} from './accessTokens';
import {findProfile} from './profiles';

/** Resolves a token to its member. It reads the database, so sign-out and role changes apply at once. */
export async function authenticateToken(
  context: ServerContext,
  accessToken: unknown,
): Promise<MemberScope> {
  const sessionId =
    typeof accessToken === 'string'
      ? await verifyAccessToken(context, accessToken)
      : undefined;
  if (!sessionId) {
    throw createUnauthorizedError();
  }
  const profile = await findProfile(context, ({eb, selectFrom}) =>
    eb(
      'accounts.id',
      '=',
      selectFrom('sessions')
        .select('accountId')
        .where('sessions.id', '=', sessionId),
    ),
  );
  if (!profile?.member.active) {
    throw createUnauthorizedError();
  }
  return {...context, ...profile, sessionId};
}
