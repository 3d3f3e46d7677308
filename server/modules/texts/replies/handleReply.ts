import type {Language} from '@core/api/schemas/patients';
import type {AnswerKind} from '@core/api/schemas/textKinds';
import {parseMobileNumber} from '@core/rules/phoneNumbers';
import {DAY_MS, toInstant} from '@core/rules/spans';
import {classifyReply} from '@core/rules/texts/classifyReply';
import {composeText, getWording} from '@core/rules/texts/wording';
import {
  getNowInstant,
  runTransaction,
  type ServerContext,
} from '@server/context';
import {acquireAdvisoryLock} from '@server/database/expressions';
import {computeKeyedHash} from '@server/keyedHash';
import type {Reply} from '../MessageSender';
import {liftOptOut, listContactsByNumber, recordOptOut} from '../optOuts';
import {setConsent} from '../setConsent';

const MAX_REPLY_LENGTH = 1600;
const SHARED_NUMBER_WINDOW_MS = 7 * DAY_MS;

/** A number, with the facility that texted it last. */
type Conversation = {
  phoneE164: string;
  phoneHash: string;
  facilityId: string | null;
  facilityName: string;
  language: Language;
  hasContact: boolean;
};

async function loadConversation(
  {database, config}: ServerContext,
  phoneE164: string,
): Promise<Conversation> {
  const phoneHash = computeKeyedHash(config, 'phone', phoneE164);
  await acquireAdvisoryLock(database, `reply ${phoneHash}`);
  const lastText = await database
    .selectFrom('messages')
    .innerJoin('facilities', 'facilities.id', 'messages.facilityId')
    .leftJoin('contacts', join =>
      join
        .onRef('contacts.facilityId', '=', 'facilities.id')
        .on('contacts.phoneHash', '=', phoneHash),
    )
    .select(['facilities.id', 'facilities.name', 'language'])
    .where('messages.phoneHash', '=', phoneHash)
    .where('claimedAt', 'is not', null)
    .orderBy('messages.sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    phoneE164,
    phoneHash,
    facilityId: lastText?.id ?? null,
    facilityName: lastText?.name ?? 'Suiteday',
    language: lastText?.language ?? 'en',
    hasContact: Boolean(lastText?.language),
  };
}

async function queueAnswer(
  context: ServerContext,
  conversation: Conversation,
  kind: AnswerKind,
): Promise<void> {
  const {facilityId, facilityName, language, phoneE164, phoneHash} =
    conversation;
  const now = getNowInstant(context);
  const body = composeText(getWording([], kind, language), {
    facility: {name: facilityName, timezone: 'UTC'},
    language,
    firstName: '',
    occurredAt: context.clock.now(),
  });
  await context.database
    .insertInto('messages')
    .values({
      facilityId,
      phoneHash,
      answerPhoneE164: phoneE164,
      kind,
      body,
      redactedBody: body,
      occurredAt: now,
      dueAt: now,
      createdAt: now,
      updatedAt: now,
    })
    .execute();
  context.publish({type: 'textsQueued'});
}

/** The limit stops an endless exchange with a phone that replies automatically. */
async function queueDailyAnswer(
  context: ServerContext,
  conversation: Conversation,
  kind: AnswerKind,
): Promise<void> {
  const recentAnswer = await context.database
    .selectFrom('messages')
    .select('id')
    .where(eb => eb.and({phoneHash: conversation.phoneHash, kind}))
    .where('createdAt', '>', toInstant(context.clock.now() - DAY_MS))
    .executeTakeFirst();
  if (!recentAnswer) {
    await queueAnswer(context, conversation, kind);
  }
}

async function clearConsent(
  context: ServerContext,
  phoneHash: string,
): Promise<void> {
  for (const {facilityId, contactId} of (
    await listContactsByNumber(context, phoneHash)
  ).filter(({consent}) => consent)) {
    await setConsent(context, {
      facilityId,
      contactId,
      consent: false,
      cause: 'wrong_number',
      memberId: null,
    });
  }
}

/** Returns false, and stores nothing, if the reply could be meant for another facility. */
async function storeInInbox(
  context: ServerContext,
  {facilityId, phoneHash, hasContact}: Conversation,
  body: string,
): Promise<boolean> {
  if (!facilityId || !hasContact) {
    return false;
  }
  const otherFacilityText = await context.database
    .selectFrom('messages')
    .select('id')
    .where('phoneHash', '=', phoneHash)
    .where(
      'claimedAt',
      '>',
      toInstant(context.clock.now() - SHARED_NUMBER_WINDOW_MS),
    )
    .where('facilityId', '<>', facilityId)
    .executeTakeFirst();
  if (otherFacilityText) {
    return false;
  }
  await context.database
    .insertInto('replies')
    .values({facilityId, phoneHash, body, receivedAt: getNowInstant(context)})
    .execute();
  context.publish({
    type: 'changed',
    facilityId,
    topic: 'replies',
    memberIds: [],
  });
  return true;
}

async function applyReply(
  context: ServerContext,
  conversation: Conversation,
  body: string,
): Promise<void> {
  const kind = classifyReply(body);
  if (kind === 'wrong_number') {
    await clearConsent(context, conversation.phoneHash);
  }
  if (kind === 'stop' || kind === 'wrong_number') {
    if (await recordOptOut(context, conversation.phoneHash)) {
      await queueAnswer(context, conversation, 'stop_answer');
    }
  } else if (kind === 'start') {
    if (await liftOptOut(context, conversation.phoneHash)) {
      await queueAnswer(context, conversation, 'start_answer');
    }
  } else if (kind === 'help') {
    await queueDailyAnswer(context, conversation, 'help_answer');
  } else if (
    kind === 'other' &&
    !(await storeInInbox(context, conversation, body))
  ) {
    await queueDailyAnswer(context, conversation, 'unmonitored_answer');
  }
}

export async function handleReply(
  context: ServerContext,
  {from, body}: Reply,
): Promise<void> {
  // Gateways report the sender in international form, some without the plus sign.
  const phoneE164 =
    parseMobileNumber(from, 'US') ?? parseMobileNumber(`+${from}`, 'US');
  const text = body.slice(0, MAX_REPLY_LENGTH).replaceAll('\0', '').trim();
  if (phoneE164 && text) {
    await runTransaction(context, async transaction =>
      applyReply(
        transaction,
        await loadConversation(transaction, phoneE164),
        text,
      ),
    );
  }
}
