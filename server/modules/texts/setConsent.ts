import type {ConsentCause} from '@core/api/schemas/patients';
import {getNowInstant, type ServerContext} from '@server/context';
import {queueText, withdrawTexts} from './outbox';

type ConsentChange = {
  facilityId: string;
  contactId: string;
  consent: boolean;
  cause: ConsentCause;
  /** Null when a reply changed it. */
  memberId: string | null;
};

/** The only writer of `contacts.consent`, so that every change is logged. Call it inside a transaction. */
export async function setConsent(
  context: ServerContext,
  change: ConsentChange,
): Promise<void> {
  const {facilityId, contactId, consent} = change;
  const at = getNowInstant(context);
  const {patientId, ...phoneColumns} = await context.database
    .updateTable('contacts')
    .set({consent, consentAt: consent ? at : null})
    .where(eb => eb.and({facilityId, id: contactId}))
    .returning(['patientId', 'phoneE164', 'phoneHash'])
    .executeTakeFirstOrThrow();
  await context.database
    .insertInto('consentChanges')
    .values({...change, ...phoneColumns, at})
    .execute();
  if (consent) {
    await queueText(context, {
      kind: 'welcome',
      facilityId,
      patientId,
      contactId,
    });
  } else {
    await withdrawTexts(context, {contactId, status: 'queued'}, 'no_consent');
  }
}
