import {requireFound} from '@core/api/ApiError';
import type {RouteResponse} from '@core/api/routeTable';
import type {Contact, PatientDetail} from '@core/api/schemas/patients';
import {splitSearchTerms} from '@core/rules/searchText';
import type {FacilityContext} from '@server/context';
import {formatInstant} from '@server/database/expressions';
import {sql} from 'kysely';
import {jsonArrayFrom, jsonObjectFrom} from 'kysely/helpers/postgres';

const SEARCH_RESULT_LIMIT = 50;

export async function searchPatients(
  {database, facility}: FacilityContext,
  search: string,
): Promise<RouteResponse<'listPatients'>> {
  const patients = await database
    .selectFrom('patients')
    .selectAll()
    .where('facilityId', '=', facility.id)
    .where('deletedAt', 'is', null)
    // Terms have no punctuation, so they cannot contain LIKE wildcards.
    .where(eb =>
      eb.and(
        splitSearchTerms(search).map(term =>
          eb('searchText', 'like', `%${term}%`),
        ),
      ),
    )
    .orderBy('createdAt', 'desc')
    .limit(SEARCH_RESULT_LIMIT + 1)
    .execute();
  return {
    patients: patients.slice(0, SEARCH_RESULT_LIMIT),
    hasMore: patients.length > SEARCH_RESULT_LIMIT,
  };
}

function listContacts(
  {database, facility}: FacilityContext,
  filter: {patientId: string} | {id: string},
): Promise<Contact[]> {
  return database
    .selectFrom('contacts')
    .leftJoin('optOuts', 'optOuts.phoneHash', 'contacts.phoneHash')
    .selectAll('contacts')
    .select(({selectFrom}) => [
      'optOuts.at as optedOutAt',
      sql<boolean>`opt_outs.at is not null`.as('optedOut'),
      jsonObjectFrom(
        selectFrom('messages')
          .select(['status', 'reason'])
          .whereRef('contactId', '=', 'contacts.id')
          .whereRef('messages.phoneHash', '=', 'contacts.phoneHash')
          .where('kind', '=', 'welcome')
          .orderBy('messages.sequence', 'desc')
          .limit(1),
      ).as('welcome'),
      jsonArrayFrom(
        selectFrom('consentChanges as change')
          .leftJoin('members', join =>
            join
              .onRef('members.facilityId', '=', 'change.facilityId')
              .onRef('members.id', '=', 'memberId'),
          )
          .select([
            'change.consent',
            'cause',
            'change.phoneE164',
            'displayName as memberName',
            formatInstant('change.at').as('at'),
          ])
          .whereRef('contactId', '=', 'contacts.id')
          .orderBy('change.id', 'desc'),
      ).as('consentChanges'),
    ])
    .where(eb => eb.and({...filter, facilityId: facility.id}))
    .orderBy('sequence')
    .execute();
}

export async function getContact(
  context: FacilityContext,
  id: string,
): Promise<Contact> {
  const [contact] = await listContacts(context, {id});
  return requireFound(contact, 'contact');
}

/** Inside a transaction, also locks the patient, which serializes changes to their contacts. */
export async function getPatient(
  context: FacilityContext,
  id: string,
): Promise<PatientDetail> {
  const patient = await context.database
    .selectFrom('patients')
    .selectAll()
    .where(eb => eb.and({facilityId: context.facility.id, id}))
    .where('deletedAt', 'is', null)
    .$if(context.database.isTransaction, query => query.forNoKeyUpdate())
    .executeTakeFirst();
  return {
    ...requireFound(patient, 'patient'),
    contacts: await listContacts(context, {patientId: id}),
  };
}
