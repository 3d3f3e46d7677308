import type {SendFacts} from '@core/rules/texts/sendPolicy';
import type {ServerContext} from '@server/context';
import type {Tables} from '@server/database/tables';
import {
  sql,
  type ExpressionOrFactory,
  type Selectable,
  type SqlBool,
} from 'kysely';
import {jsonObjectFrom} from 'kysely/helpers/postgres';
import {hasLaterSend, isOptedOut} from '../cases/textConditions';

export type LoadedMessage = Selectable<Tables['messages']> &
  SendFacts & {
    contactName: string | null;
    phoneE164: string | null;
    /** Who, besides the admins, may see the message. */
    teamMemberIds: string[];
  };

/** Loads messages, oldest first, with everything that the send policy needs. */
export function loadMessages(
  {database}: ServerContext,
  filter: ExpressionOrFactory<Tables, 'messages', SqlBool>,
): Promise<LoadedMessage[]> {
  return database
    .selectFrom('messages')
    .where(filter)
    .leftJoin('contacts', join =>
      join
        .onRef('contacts.facilityId', '=', 'messages.facilityId')
        .onRef('contacts.id', '=', 'contactId'),
    )
    .selectAll('messages')
    .select(({selectFrom, fn}) => [
      'contacts.name as contactName',
      fn.coalesce('answerPhoneE164', 'contacts.phoneE164').as('phoneE164'),
      sql<boolean>`(contacts.consent and contacts.phone_hash = messages.phone_hash) is true`.as(
        'hasConsent',
      ),
      isOptedOut('messages.phoneHash').as('optedOut'),
      hasLaterSend.as('hasLaterSend'),
      jsonObjectFrom(
        selectFrom('cases')
          .select([
            'state',
            'textsPaused',
            'checkedInAt',
            'inRoomAt',
            'procedureStartedAt',
            'closeAt',
            'outRoomAt',
          ])
          .whereRef('cases.facilityId', '=', 'messages.facilityId')
          .whereRef('cases.id', '=', 'caseId'),
      ).as('surgicalCase'),
      sql<string[]>`array(
        select surgeon_id from cases where (facility_id, id) = (messages.facility_id, messages.case_id)
        union all
        select member_id from assignments where (facility_id, case_id) = (messages.facility_id, messages.case_id)
      )`.as('teamMemberIds'),
    ])
    .orderBy('messages.sequence')
    .execute();
}

export function publishMessageChange(
  context: ServerContext,
  {facilityId, caseId, teamMemberIds}: LoadedMessage,
): void {
  if (facilityId) {
    context.publish({
      type: 'changed',
      facilityId,
      topic: caseId ? 'cases' : 'patients',
      caseId: caseId ?? undefined,
      memberIds: teamMemberIds,
    });
  }
}
