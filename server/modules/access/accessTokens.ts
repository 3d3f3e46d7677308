import {MINUTE_MS} from '@core/rules/spans';
import type {ServerContext} from '@server/context';
import {jwtVerify, SignJWT} from 'jose';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

export function signAccessToken(
  {config, clock}: ServerContext,
  sessionId: string,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({alg: 'HS256'})
    .setSubject(sessionId)
    .setExpirationTime(new Date(clock.now() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(Buffer.from(config.APP_SECRET));
}

/** Returns the session id in `accessToken`, or undefined if the token is invalid or expired. */
export async function verifyAccessToken(
  {config, clock}: ServerContext,
  accessToken: string,
): Promise<string | undefined> {
  try {
    const {payload} = await jwtVerify(
      accessToken,
      Buffer.from(config.APP_SECRET),
      {
        algorithms: ['HS256'],
        currentDate: new Date(clock.now()),
      },
    );
    return payload.sub;
  } catch {
    return undefined;
  }
}
