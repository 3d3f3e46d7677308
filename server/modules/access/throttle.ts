import {ApiError} from '@core/api/ApiError';
import {MINUTE_MS, toInstant} from '@core/rules/spans';
import {getNowInstant, type ServerContext} from '@server/context';
import {computeKeyedHash} from '@server/keyedHash';
import {sql} from 'kysely';

const WINDOW_MIN = 15;

// An address may be a whole hospital, so it is allowed far more attempts than an account.
const ATTEMPT_LIMITS = {
  password: {account: 10, address: 1000},
  code: {account: 10, address: 50},
  resetMail: {account: 5, address: 100},
  invite: {account: 5, address: 400},
};

type ThrottleSubject = {
  kind: keyof typeof ATTEMPT_LIMITS;
  account: string;
  address: string;
};
type Counter = {keyHash: string; limit: number};

function getCounters(
  {config}: ServerContext,
  subject: ThrottleSubject,
): Counter[] {
  return (['account', 'address'] as const).map(field => ({
    keyHash: computeKeyedHash(
      config,
      'throttle',
      `${subject.kind} ${field} ${subject[field]}`,
    ),
    limit: ATTEMPT_LIMITS[subject.kind][field],
  }));
}

/** Counts one attempt in the database, so that all server processes share the limit. Throws a 429 past it. */
export async function countAttempt(
  context: ServerContext,
  subject: ThrottleSubject,
): Promise<void> {
  const isExpired = sql`throttles.expires_at <= ${getNowInstant(context)}`;
  for (const {keyHash, limit} of getCounters(context, subject)) {
    const {attemptCount} = await context.database
      .insertInto('throttles')
      .values({
        keyHash,
        attemptCount: 1,
        expiresAt: toInstant(context.clock.now() + WINDOW_MIN * MINUTE_MS),
      })
      .onConflict(conflict =>
        conflict.column('keyHash').doUpdateSet({
          attemptCount: sql`case when ${isExpired} then 1 else least(throttles.attempt_count, ${limit}) + 1 end`,
          expiresAt: sql`case when ${isExpired} then excluded.expires_at else throttles.expires_at end`,
        }),
      )
      .returning('attemptCount')
      .executeTakeFirstOrThrow();
    if (attemptCount > limit) {
      throw new ApiError(
        429,
        'throttled',
        `Too many attempts. Wait ${WINDOW_MIN} minutes and try again.`,
      );
    }
  }
}

/**
 * Runs `attempt` unless the subject has failed too often. The attempt is counted first, so that
 * parallel guesses cannot pass the limit, and is discounted if it succeeds.
 */
export async function throttleFailures<Result>(
  context: ServerContext,
  subject: ThrottleSubject,
  attempt: () => Promise<Result>,
): Promise<Result> {
  await countAttempt(context, subject);
  const result = await attempt();
  for (const {keyHash} of getCounters(context, subject)) {
    await context.database
      .updateTable('throttles')
      .set({attemptCount: sql`greatest(attempt_count - 1, 0)`})
      .where('keyHash', '=', keyHash)
      .execute();
  }
  return result;
}
