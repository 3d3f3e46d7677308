import {SECOND_MS, toInstant} from '@core/rules/spans';
import {getNowInstant, type ServerContext} from '@server/context';
import {isAnyId} from '@server/database/expressions';
import type {Tables} from '@server/database/tables';
import {sql, type Updateable} from 'kysely';
import {loadMessages, publishMessageChange} from '../messageQueries';
import type {SendErrorCode, SendResult} from '../MessageSender';
import {recordOptOut} from '../optOuts';
import type {ClaimedMessage} from './claimNextMessage';
import {applyStoredReceipt, redactGatewayError} from './receipts';

const SEND_TIMEOUT_MS = 30 * SECOND_MS;
const AUTO_RETRY_DELAYS_MS = [5, 20, 60].map(seconds => seconds * SECOND_MS);

type Outcome = Updateable<Tables['messages']>;

/** Does nothing if a later attempt has started. An answer that arrives after the timeout still counts. */
async function saveOutcome(
  context: ServerContext,
  message: ClaimedMessage,
  outcome: Outcome,
): Promise<void> {
  await context.database
    .updateTable('messages')
    .set({
      reason: null,
      answerPhoneE164: null,
      updatedAt: getNowInstant(context),
      ...outcome,
    })
    .where(eb => eb.and({id: message.id, attemptCount: message.attemptCount}))
    .execute();
  publishMessageChange(context, message);
}

export async function recordSendResult(
  context: ServerContext,
  message: ClaimedMessage,
  {providerId, status}: SendResult,
): Promise<void> {
  const outcome: Outcome =
    status === 'failed'
      ? {status, reason: 'undeliverable', claimedAt: null}
      : {status: status === 'delivered' ? 'delivered' : 'sent', error: null};
  await saveOutcome(context, message, {...outcome, providerId});
  await applyStoredReceipt(context, providerId);
}

function getErrorOutcome(
  {clock}: ServerContext,
  message: ClaimedMessage,
  code: SendErrorCode | undefined,
): Outcome {
  const retryDelayMs = AUTO_RETRY_DELAYS_MS[message.autoRetryCount];
  switch (code) {
    case 'opted_out':
      return {status: 'blocked', reason: 'opted_out', claimedAt: null};
    case 'bad_number':
      return {status: 'failed', reason: 'bad_number', claimedAt: null};
    case 'try_later':
      return retryDelayMs === undefined
        ? {status: 'failed', reason: 'gateway_unavailable', claimedAt: null}
        : {
            status: 'queued',
            claimedAt: null,
            dueAt: toInstant(clock.now() + retryDelayMs),
            autoRetryCount: message.autoRetryCount + 1,
            answerPhoneE164: message.answerPhoneE164,
          };
    default:
      return {status: 'failed', reason: 'outcome_unknown'};
  }
}

export async function recordSendError(
  context: ServerContext,
  message: ClaimedMessage,
  error: unknown,
): Promise<void> {
  const {code, message: errorText = 'The sender failed'} = Object(error) as {
    code?: SendErrorCode;
    message?: string;
  };
  if (code === 'opted_out') {
    await recordOptOut(context, message.phoneHash);
  }
  await saveOutcome(context, message, {
    ...getErrorOutcome(context, message, code),
    error: redactGatewayError(errorText),
  });
}

/** Fails the texts whose sender timed out or whose process died. Only Retry sends them again. */
export async function failExpiredClaims(context: ServerContext): Promise<void> {
  const expired = await context.database
    .updateTable('messages')
    .set({
      status: 'failed',
      reason: 'outcome_unknown',
      answerPhoneE164: null,
      updatedAt: getNowInstant(context),
    })
    .where(
      sql<boolean>`status = 'queued' and claimed_at <= ${toInstant(context.clock.now() - SEND_TIMEOUT_MS)}`,
    )
    .returning('id')
    .execute();
  if (expired.length > 0) {
    const messages = await loadMessages(
      context,
      isAnyId(
        'messages.id',
        expired.map(({id}) => id),
      ),
    );
    messages.forEach(message => publishMessageChange(context, message));
  }
}
