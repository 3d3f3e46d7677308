import {createFieldError} from '@core/api/ApiError';
import type {RouteRequest} from '@core/api/routeTable';
import type {Session} from '@core/api/schemas/access';
import {MINUTE_MS} from '@core/rules/spans';
import {hash} from '@node-rs/argon2';
import {getNowInstant, runTransaction} from '@server/context';
import type {PublicScope} from '@server/http/handlerTypes';
import {generateCode, hashCode} from './codes';
import {endOtherSessions, startSession} from './sessions';
import {countAttempt, throttleFailures} from './throttle';

const RESET_CODE_LIFETIME_MIN = 30;

/** Succeeds or fails in the same way whether or not `email` has an account. */
export async function requestPasswordReset(
  scope: PublicScope,
  email: string,
): Promise<void> {
  await countAttempt(scope, {
    kind: 'resetMail',
    account: email,
    address: scope.clientAddress,
  });
  const {code, codeHash, expiresAt} = generateCode(
    scope,
    RESET_CODE_LIFETIME_MIN * MINUTE_MS,
  );
  const account = await scope.database
    .updateTable('accounts')
    .set({resetCodeHash: codeHash, resetCodeExpiresAt: expiresAt})
    .where('email', '=', email)
    .returning('id')
    .executeTakeFirst();
  if (!account) {
    return scope.mailer.verifyConnection();
  }
  return scope.mailer.sendMail({
    to: email,
    subject: 'Your Suiteday password reset code',
    text: [
      'Enter this code in Suiteday to choose a new password:',
      code,
      `It works once, for ${RESET_CODE_LIFETIME_MIN} minutes. If you did not ask for it, you can ignore this e-mail.`,
    ].join('\n\n'),
  });
}

export function resetPassword(
  scope: PublicScope,
  {email, code, password}: RouteRequest<'resetPassword'>['body'],
): Promise<Session> {
  return throttleFailures(
    scope,
    {kind: 'code', account: email, address: scope.clientAddress},
    async () => {
      const passwordHash = await hash(password);
      return runTransaction(scope, async transaction => {
        const account = await transaction.database
          .updateTable('accounts')
          .set({passwordHash, resetCodeHash: null, resetCodeExpiresAt: null})
          .where(eb => eb.and({email, resetCodeHash: hashCode(scope, code)}))
          .where('resetCodeExpiresAt', '>', getNowInstant(scope))
          .returning(['id', 'memberId'])
          .executeTakeFirst();
        if (!account) {
          throw createFieldError('code', 'This code is wrong or has expired.');
        }
        await endOtherSessions(transaction, account, []);
        return startSession(transaction, account.id);
      });
    },
  );
}
