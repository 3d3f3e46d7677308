import {getNowInstant, type ServerContext} from '@server/context';
import {withdrawTexts} from './outbox';

type ContactKey = {facilityId: string; contactId: string; consent: boolean};

/** Looks across facilities, because an opt-out belongs to the number. */
export function listContactsByNumber(
  {database}: ServerContext,
  phoneHash: string,
): Promise<ContactKey[]> {
  return database
    .selectFrom('contacts')
    .select(['facilityId', 'id as contactId', 'consent'])
    .where('phoneHash', '=', phoneHash)
    .execute();
}

function publishContactChanges(
  context: ServerContext,
  contacts: readonly ContactKey[],
): void {
  for (const facilityId of new Set(
    contacts.map(contact => contact.facilityId),
  )) {
    context.publish({type: 'changed', facilityId, topic: 'patients'});
  }
}

/** Returns false if the number had already opted out. */
export async function recordOptOut(
  context: ServerContext,
  phoneHash: string,
): Promise<boolean> {
  const inserted = await context.database
    .insertInto('optOuts')
    .values({phoneHash, at: getNowInstant(context)})
    .onConflict(conflict => conflict.doNothing())
    .returning('phoneHash')
    .executeTakeFirst();
  const contacts = await listContactsByNumber(context, phoneHash);
  for (const {contactId} of contacts) {
    await withdrawTexts(context, {contactId, status: 'queued'}, 'opted_out');
  }
  publishContactChanges(context, contacts);
  return inserted !== undefined;
}

/** Returns false if the number had not opted out. */
export async function liftOptOut(
  context: ServerContext,
  phoneHash: string,
): Promise<boolean> {
  const deleted = await context.database
    .deleteFrom('optOuts')
    .where('phoneHash', '=', phoneHash)
    .returning('phoneHash')
    .executeTakeFirst();
  publishContactChanges(
    context,
    await listContactsByNumber(context, phoneHash),
  );
  return deleted !== undefined;
}
