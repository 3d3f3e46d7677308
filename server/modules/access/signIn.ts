import {ApiError} from '@core/api/ApiError';
import type {RouteRequest} from '@core/api/routeTable';
import type {Session} from '@core/api/schemas/access';
import {hash, verify} from '@node-rs/argon2';
import type {PublicScope} from '@server/http/handlerTypes';
import {startSession} from './sessions';
import {throttleFailures} from './throttle';

export function signIn(
  scope: PublicScope,
  {email, password}: RouteRequest<'signIn'>['body'],
): Promise<Session> {
  return throttleFailures(
    scope,
    {kind: 'password', account: email, address: scope.clientAddress},
    async () => {
      const account = await scope.database
        .selectFrom('accounts')
        .select(['id', 'passwordHash'])
        .where('email', '=', email)
        .executeTakeFirst();
      if (!account) {
        // Takes as long as a verification, so that timing does not reveal which addresses have accounts.
        await hash(password);
      } else if (await verify(account.passwordHash, password)) {
        return startSession(scope, account.id);
      }
      throw new ApiError(
        401,
        'wrong_credentials',
        'The e-mail address or password is wrong.',
      );
    },
  );
}
