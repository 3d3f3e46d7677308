import {ApiError, requireFound} from '@core/api/ApiError';
import {messageSchema, type Message} from '@core/api/schemas/texts';
import {canRetry} from '@core/rules/texts/sendPolicy';
import {getNowInstant, type MemberScope} from '@server/context';
import {
  loadMessages,
  publishMessageChange,
  type LoadedMessage,
} from './messageQueries';

export function toMessageView(
  {member, clock}: MemberScope,
  message: LoadedMessage,
): Message {
  const view = messageSchema.parse({
    ...message,
    canRetry: canRetry(message, clock.now()),
  });
  return member.role === 'admin'
    ? view
    : {...view, providerId: null, error: null};
}

/** The caller has checked that the member may see the case. */
export async function listCaseMessages(
  scope: MemberScope,
  caseId: string,
): Promise<Message[]> {
  const messages = await loadMessages(scope, eb =>
    eb.and({'messages.facilityId': scope.facility.id, caseId}),
  );
  return messages.map(message => toMessageView(scope, message));
}

export async function retryMessage(
  scope: MemberScope,
  id: string,
): Promise<void> {
  const {member, facility} = scope;
  const messages = await loadMessages(scope, eb =>
    eb.and({'messages.facilityId': facility.id, 'messages.id': id}),
  );
  const message = requireFound(
    messages.find(
      ({teamMemberIds}) =>
        member.role === 'admin' || teamMemberIds.includes(member.id),
    ),
    'text',
  );
  if (!canRetry(message, scope.clock.now())) {
    throw new ApiError(
      409,
      'not_retryable',
      'This text can no longer be sent.',
    );
  }
  const now = getNowInstant(scope);
  await scope.database
    .updateTable('messages')
    .set({
      status: 'queued',
      reason: null,
      error: null,
      providerId: null,
      claimedAt: null,
      isForced: true,
      autoRetryCount: 0,
      dueAt: now,
      updatedAt: now,
    })
    // Of two simultaneous presses, only the first finds the row unchanged.
    .where(eb =>
      eb.and({id, status: message.status, attemptCount: message.attemptCount}),
    )
    .execute();
  scope.publish({type: 'textsQueued'});
  publishMessageChange(scope, message);
}
