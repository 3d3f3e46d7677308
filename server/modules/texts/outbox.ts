// Writes to the delivery queue. Callers run these in the transaction of the change that causes the text.
import type {BlockReason} from '@core/api/schemas/messageStatus';
import type {CaseTextKind} from '@core/api/schemas/textKinds';
import {UNDO_WINDOW_MS} from '@core/rules/journey/progress';
import {toInstant} from '@core/rules/spans';
import {canReceiveTexts} from '@core/rules/texts/consent';
import {composeText, getWording} from '@core/rules/texts/wording';
import {getNowInstant, type ServerContext} from '@server/context';
import type {Tables} from '@server/database/tables';
import {sql, type Selectable} from 'kysely';
import {isOptedOut} from '../cases/textConditions';

const REDACTED_NAME = '[removed]';

type MessageRow = Selectable<Tables['messages']>;
type MessageFilter = Partial<Pick<MessageRow, 'kind' | 'status' | 'isHeld'>> &
  ({caseId: string} | {contactId: string});

type TextRequest = {
  kind: CaseTextKind | 'welcome';
  facilityId: string;
  patientId: string;
  caseId?: string;
  /** Defaults to all of the patient's contacts. */
  contactId?: string;
  /** Defaults to now. */
  occurredAt?: number;
  isHeld?: boolean;
  arrivalAt?: number;
  delayMin?: number;
};

/** Queues one message per contact who has consented and has not opted out. The others get no row. */
export async function queueText(
  context: ServerContext,
  request: TextRequest,
): Promise<void> {
  const {
    kind,
    facilityId,
    patientId,
    caseId,
    contactId,
    occurredAt = context.clock.now(),
    isHeld = false,
    arrivalAt,
    delayMin,
  } = request;
  const contacts = await context.database
    .selectFrom('contacts')
    .innerJoin('patients', join =>
      join
        .onRef('patients.facilityId', '=', 'contacts.facilityId')
        .onRef('patients.id', '=', 'patientId'),
    )
    .innerJoin('facilities', 'facilities.id', 'contacts.facilityId')
    .select([
      'contacts.id',
      'phoneHash',
      'language',
      'consent',
      isOptedOut('contacts.phoneHash').as('optedOut'),
    ])
    .select(['firstName', 'facilities.name', 'timezone', 'textWording'])
    .where(eb =>
      eb.and({
        'contacts.facilityId': facilityId,
        patientId,
        'contacts.id': contactId,
      }),
    )
    .orderBy('sequence')
    .execute();

  const now = getNowInstant(context);
  const messages = contacts
    .filter(canReceiveTexts)
    .map(
      ({id, phoneHash, language, firstName, name, timezone, textWording}) => {
        const wording = getWording(textWording, kind, language);
        const facts = {
          facility: {name, timezone},
          language,
          occurredAt,
          arrivalAt,
        };
        return {
          facilityId,
          patientId,
          caseId,
          contactId: id,
          phoneHash,
          kind,
          body: composeText(wording, {...facts, firstName}),
          redactedBody: composeText(wording, {
            ...facts,
            firstName: REDACTED_NAME,
          }),
          isHeld,
          arrivalAt: arrivalAt === undefined ? null : toInstant(arrivalAt),
          delayMin,
          occurredAt: toInstant(occurredAt),
          dueAt: isHeld ? toInstant(occurredAt + UNDO_WINDOW_MS) : now,
          createdAt: now,
          updatedAt: now,
        };
      },
    );
  if (messages.length > 0) {
    await context.database.insertInto('messages').values(messages).execute();
    context.publish({type: 'textsQueued'});
  }
}

/**
 * Blocks the matching texts that are still waiting, and marks the others so that they are never
 * attempted again. Returns true if one of them has, or may have, reached its recipient.
 */
export async function withdrawTexts(
  context: ServerContext,
  filter: MessageFilter,
  reason: BlockReason,
): Promise<boolean> {
  const isWaiting = sql`status = 'queued' and claimed_at is null`;
  const messages = await context.database
    .updateTable('messages')
    .set({
      withdrawnReason: reason,
      status: sql`case when ${isWaiting} then 'blocked' else status end`,
      reason: sql`case when ${isWaiting} then ${reason} else reason end`,
    })
    .where(eb => eb.and(filter))
    .where('withdrawnReason', 'is', null)
    .returning('claimedAt')
    .execute();
  return messages.some(({claimedAt}) => claimedAt);
}

/** Removes the texts about a case's previous patient from the case, after its patient was changed. */
export async function detachCaseTexts(
  context: ServerContext,
  caseId: string,
): Promise<void> {
  await withdrawTexts(context, {caseId}, 'retracted');
  await context.database
    .updateTable('messages')
    .set({caseId: null})
    .where('caseId', '=', caseId)
    .execute();
}

export async function releaseHeldTexts(
  context: ServerContext,
  caseId: string,
): Promise<void> {
  await context.database
    .updateTable('messages')
    .set({isHeld: false, dueAt: getNowInstant(context)})
    .where(eb => eb.and({caseId, status: 'queued', isHeld: true}))
    .execute();
  context.publish({type: 'textsQueued'});
}

export async function delayCaseTexts(
  {database}: ServerContext,
  caseId: string,
  earliestDueAt: number,
): Promise<void> {
  await database
    .updateTable('messages')
    .set({dueAt: sql`greatest(due_at, ${toInstant(earliestDueAt)})`})
    .where(eb => eb.and({caseId, status: 'queued'}))
    .execute();
}
