import {DAY_MS, toInstant} from '@core/rules/spans';
import {getNowInstant, type ServerContext} from '@server/context';
import {sql} from 'kysely';
import {loadMessages, publishMessageChange} from '../messageQueries';
import type {Receipt} from '../MessageSender';

const MAX_ERROR_LENGTH = 300;
const RECEIPT_RETENTION_MS = 7 * DAY_MS;

/** Gateways quote the recipient's number in errors, which would outlive the contact. */
export function redactGatewayError(error: string): string {
  return String(error)
    .slice(0, MAX_ERROR_LENGTH)
    .replaceAll('\0', '')
    .replace(/[+(]?\d[\d\s().-]{5,}\d/g, '[number]');
}

/** Within one attempt, a status only moves forward: sent, then failed, then delivered. */
export async function applyStoredReceipt(
  context: ServerContext,
  providerId: string,
): Promise<void> {
  const updated = await context.database
    .updateTable('messages')
    .from('receipts')
    .set(({ref}) => ({
      status: ref('receipts.status'),
      reason: sql`case when receipts.status = 'failed' then 'undeliverable' end`,
      error: ref('receipts.error'),
      updatedAt: getNowInstant(context),
    }))
    .where(eb =>
      eb.and({
        'messages.providerId': providerId,
        'receipts.providerId': providerId,
      }),
    )
    .where(
      sql<boolean>`messages.status in ('sent', 'failed') and messages.status <> receipts.status`,
    )
    .returning('messages.id')
    .executeTakeFirst();
  if (updated) {
    const messages = await loadMessages(context, eb =>
      eb('messages.id', '=', updated.id),
    );
    messages.forEach(message => publishMessageChange(context, message));
  }
}

/** Stores the receipt before matching it, because it may arrive before `send` has returned its `providerId`. */
export async function handleReceipt(
  context: ServerContext,
  {providerId, status, error}: Receipt,
): Promise<void> {
  if (status !== 'delivered' && status !== 'failed') {
    return;
  }
  const receipt = {status, error: error ? redactGatewayError(error) : null};
  await context.database
    .insertInto('receipts')
    .values({
      providerId,
      ...receipt,
      expiresAt: toInstant(context.clock.now() + RECEIPT_RETENTION_MS),
    })
    .onConflict(conflict =>
      conflict
        .column('providerId')
        .doUpdateSet(receipt)
        .where('receipts.status', '<>', 'delivered'),
    )
    .execute();
  await applyStoredReceipt(context, providerId);
}
