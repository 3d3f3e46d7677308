import type {MessageReason} from '@core/api/schemas/messageStatus';
import {LIMITS} from '@core/limits';
import {DAY_MS, toInstant} from '@core/rules/spans';
import {getBlockReason} from '@core/rules/texts/sendPolicy';
import {
  getNowInstant,
  runTransaction,
  type ServerContext,
} from '@server/context';
import {sql} from 'kysely';
import {getSendingStatus} from '../getSendingStatus';
import {
  loadMessages,
  publishMessageChange,
  type LoadedMessage,
} from '../messageQueries';

export type ClaimedMessage = LoadedMessage & {phoneE164: string};
type ClaimResult = ClaimedMessage | 'refused' | 'queue_empty';
type Refusal = {status: 'blocked' | 'failed'; reason: MessageReason};

/** Locks the oldest due text whose number has nothing in flight and nothing earlier to send or retry. */
async function lockNextMessage(
  context: ServerContext,
): Promise<LoadedMessage | undefined> {
  const now = getNowInstant(context);
  const next = await context.database
    .selectFrom('messages')
    .select('id')
    .where(
      sql<boolean>`status = 'queued' and claimed_at is null and due_at <= ${now} and not exists (
      select from messages other
      where other.status = 'queued' and other.phone_hash = messages.phone_hash
        and (other.claimed_at is not null
          or other.sequence < messages.sequence and (other.due_at <= ${now} or other.auto_retry_count > 0))
    )`,
    )
    .orderBy('sequence')
    .limit(1)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
  return (
    next &&
    (await loadMessages(context, eb => eb('messages.id', '=', next.id)))[0]
  );
}

async function isOverDailyLimit(
  {database, config, clock}: ServerContext,
  facilityId: string,
  phoneHash: string,
): Promise<boolean> {
  const {facilityCount, numberCount} = await database
    .selectFrom('messages')
    .select(({fn}) => [
      fn.countAll<number>().as('facilityCount'),
      fn
        .countAll<number>()
        .filterWhere('phoneHash', '=', phoneHash)
        .as('numberCount'),
    ])
    .where('facilityId', '=', facilityId)
    .where('claimedAt', '>', toInstant(clock.now() - DAY_MS))
    .executeTakeFirstOrThrow();
  return (
    facilityCount >= config.TEXTS_PER_FACILITY_PER_DAY ||
    numberCount >= LIMITS.textsPerNumberPerDay
  );
}

async function findRefusal(
  context: ServerContext,
  message: LoadedMessage,
): Promise<Refusal | undefined> {
  const {facilityId, phoneHash, kind} = message;
  const blockReason = getBlockReason(message, context.clock.now());
  if (blockReason) {
    return {status: 'blocked', reason: blockReason};
  }
  const sendingStatus = getSendingStatus(context, facilityId);
  if (sendingStatus !== 'ready') {
    return {status: 'failed', reason: sendingStatus};
  }
  if (
    facilityId &&
    kind !== 'stop_answer' &&
    (await isOverDailyLimit(context, facilityId, phoneHash))
  ) {
    return {status: 'blocked', reason: 'daily_limit'};
  }
  return undefined;
}

/**
 * Commits a claim before anything is sent. A crash after it can therefore leave a text's outcome
 * unknown, which is reported, but can never cause a second send.
 */
export function claimNextMessage(context: ServerContext): Promise<ClaimResult> {
  return runTransaction(context, async transaction => {
    const message = await lockNextMessage(transaction);
    if (!message) {
      return 'queue_empty';
    }
    const now = getNowInstant(context);
    const update = transaction.database
      .updateTable('messages')
      .where('id', '=', message.id);
    const refusal = await findRefusal(transaction, message);
    if (refusal || !message.phoneE164) {
      await update
        .set({
          status: 'blocked',
          reason: 'no_consent',
          ...refusal,
          answerPhoneE164: null,
          updatedAt: now,
        })
        .execute();
      publishMessageChange(transaction, message);
      return 'refused';
    }
    const attemptCount = message.attemptCount + 1;
    await update
      .set({attemptCount, claimedAt: now, isHeld: false, updatedAt: now})
      .execute();
    return {...message, attemptCount, phoneE164: message.phoneE164};
  });
}
