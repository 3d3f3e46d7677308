import {requireFound} from '@core/api/ApiError';
import type {InboxReply} from '@core/api/schemas/texts';
import {getNowInstant, publishChange, type MemberScope} from '@server/context';
import {jsonArrayFrom} from 'kysely/helpers/postgres';

const LISTED_REPLY_LIMIT = 200;

export function listReplies({
  database,
  facility,
}: MemberScope): Promise<InboxReply[]> {
  return (
    database
      .selectFrom('replies')
      .leftJoin('members', join =>
        join
          .on('members.facilityId', '=', facility.id)
          .onRef('members.id', '=', 'handledByMemberId'),
      )
      .select([
        'replies.id',
        'body',
        'receivedAt',
        'handledAt',
        'displayName as handledByName',
      ])
      .select(({selectFrom}) =>
        jsonArrayFrom(
          selectFrom('contacts')
            .innerJoin('patients', join =>
              join
                .onRef('patients.facilityId', '=', 'contacts.facilityId')
                .onRef('patients.id', '=', 'patientId'),
            )
            .select([
              'contacts.name',
              'phoneE164',
              'patientId',
              'fullName as patientName',
            ])
            .where('contacts.facilityId', '=', facility.id)
            .whereRef('contacts.phoneHash', '=', 'replies.phoneHash'),
        ).as('contacts'),
      )
      .where('replies.facilityId', '=', facility.id)
      // Descending order puts nulls, and so the unhandled replies, first.
      .orderBy('handledAt', 'desc')
      .orderBy('receivedAt', 'desc')
      .limit(LISTED_REPLY_LIMIT)
      .execute()
  );
}

export async function setReplyHandled(
  scope: MemberScope,
  id: string,
  handled: boolean,
): Promise<void> {
  const reply = await scope.database
    .updateTable('replies')
    .set(
      handled
        ? {handledAt: getNowInstant(scope), handledByMemberId: scope.member.id}
        : {handledAt: null, handledByMemberId: null},
    )
    .where(eb => eb.and({facilityId: scope.facility.id, id}))
    .returning('id')
    .executeTakeFirst();
  requireFound(reply, 'reply');
  publishChange(scope, 'replies', {memberIds: []});
}
