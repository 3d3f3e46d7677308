import {createDuplicateError} from '@core/api/ApiError';
import type {RouteRequest} from '@core/api/routeTable';
import type {Contact} from '@core/api/schemas/patients';
import {requireMobileNumber} from '@core/rules/phoneNumbers';
import {requireContactCapacity} from '@core/rules/texts/consent';
import {publishChange, runTransaction, type MemberScope} from '@server/context';
import {isAnyId, mapUniqueViolation} from '@server/database/expressions';
import {computeKeyedHash} from '@server/keyedHash';
import {withdrawTexts} from '../texts/outbox';
import {setConsent} from '../texts/setConsent';
import {getContact, getPatient} from './patientQueries';

const rethrowDuplicatePhone = mapUniqueViolation('contacts_phone_key', () =>
  createDuplicateError(
    'phone',
    'This patient already has a contact with this number.',
  ),
);

function toPhoneColumns(
  {config, facility}: MemberScope,
  phone: string,
): {phoneE164: string; phoneHash: string} {
  const phoneE164 = requireMobileNumber(phone, facility.country);
  return {phoneE164, phoneHash: computeKeyedHash(config, 'phone', phoneE164)};
}

export function createContact(
  scope: MemberScope,
  patientId: string,
  fields: RouteRequest<'createContact'>['body'],
): Promise<Contact> {
  const {name, phone, language, consent, consentMethod} = fields;
  return runTransaction(scope, async transaction => {
    requireContactCapacity(await getPatient(transaction, patientId));
    const {id} = await transaction.database
      .insertInto('contacts')
      .values({
        facilityId: scope.facility.id,
        patientId,
        name,
        language,
        ...toPhoneColumns(scope, phone),
      })
      .returning('id')
      .executeTakeFirstOrThrow()
      .catch(rethrowDuplicatePhone);
    if (consent) {
      await setConsent(transaction, {
        facilityId: scope.facility.id,
        contactId: id,
        consent,
        cause: consentMethod,
        memberId: scope.member.id,
      });
    }
    publishChange(transaction, 'patients', {memberIds: []});
    return getContact(transaction, id);
  });
}

export function updateContact(
  scope: MemberScope,
  id: string,
  changes: RouteRequest<'updateContact'>['body'],
): Promise<Contact> {
  const {name, language, consent, consentMethod} = changes;
  const facilityId = scope.facility.id;
  const consentSubject = {facilityId, contactId: id, memberId: scope.member.id};
  return runTransaction(scope, async transaction => {
    await transaction.database
      .selectFrom('contacts')
      .select('id')
      .where(eb => eb.and({facilityId, id}))
      .forNoKeyUpdate()
      .execute();
    const saved = await getContact(transaction, id);
    const phoneColumns = toPhoneColumns(
      scope,
      changes.phone ?? saved.phoneE164,
    );
    await transaction.database
      .updateTable('contacts')
      .set({name, language, ...phoneColumns})
      .where(eb => eb.and({facilityId, id}))
      .execute()
      .catch(rethrowDuplicatePhone);

    // A new number ignores `consent`: it has to be given again, in a request of its own.
    if (phoneColumns.phoneE164 !== saved.phoneE164) {
      if (saved.consent) {
        await setConsent(transaction, {
          ...consentSubject,
          consent: false,
          cause: 'number_changed',
        });
      }
    } else if (consent !== undefined && consent !== saved.consent) {
      await setConsent(transaction, {
        ...consentSubject,
        consent,
        cause: consent ? consentMethod : 'withdrawn',
      });
    }
    publishChange(transaction, 'patients', {memberIds: []});
    return getContact(transaction, id);
  });
}

/** Deletes `contacts` and their replies, and erases their numbers from the consent log. */
export async function deleteContacts(
  scope: MemberScope,
  contacts: readonly Contact[],
): Promise<void> {
  const ids = contacts.map(({id}) => id);
  await runTransaction(scope, async transaction => {
    for (const {id, phoneE164} of contacts) {
      await withdrawTexts(
        transaction,
        {contactId: id, status: 'queued'},
        'no_consent',
      );
      await transaction.database
        .deleteFrom('replies')
        .where(eb =>
          eb.and({
            facilityId: scope.facility.id,
            phoneHash: computeKeyedHash(scope.config, 'phone', phoneE164),
          }),
        )
        .execute();
    }
    await transaction.database
      .updateTable('consentChanges')
      .set({phoneE164: null})
      .where(isAnyId('contactId', ids))
      .execute();
    await transaction.database
      .deleteFrom('contacts')
      .where('facilityId', '=', scope.facility.id)
      .where(isAnyId('id', ids))
      .execute();
    publishChange(transaction, 'patients', {memberIds: []});
  });
}
