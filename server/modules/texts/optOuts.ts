import {getNowInstant, type ServerContext} from '@server/context';
import {withdrawTexts} from './outbox';

type ContactKey = {facilityId: string; contactId: string; consent: boolean};

/** Returns the contacts with this number in every facility, and tells those facilities' admins to refetch. */
export async function touchContacts(
  context: ServerContext,
  phoneHash: string,
): Promise<ContactKey[]> {
  const contacts = await context.database
    .selectFrom('contacts')
    .select(['facilityId', 'id as contactId', 'consent'])
    .where('phoneHash', '=', phoneHash)
    .execute();
  for (const facilityId of new Set(
    contacts.map(contact => contact.facilityId),
  )) {
    context.publish({type: 'changed', facilityId, topic: 'patients'});
  }
  return contacts;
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
  for (const {contactId} of await touchContacts(context, phoneHash)) {
    await withdrawTexts(context, {contactId, status: 'queued'}, 'opted_out');
  }
  return inserted !== undefined;
}
