import {z} from 'zod';
import {findWordingError} from '../../rules/texts/wording';
import {messageReasonSchema, messageStatusSchema} from './messageStatus';
import {LANGUAGES} from './patients';
import {createTextInput, idSchema, instantSchema} from './primitives';
import {CASE_TEXT_KINDS, SCHEDULE_TEXT_KINDS} from './textKinds';

const wordingSchema = z.object({
  kind: z.enum(CASE_TEXT_KINDS),
  language: z.enum(LANGUAGES),
  text: z.string(),
});

const wordingTextInput = createTextInput(480, 'Enter the text');

/** A null `text` restores the default. */
export const wordingInput = wordingSchema
  .extend({text: wordingTextInput.nullable()})
  .superRefine(({kind, text}, context) => {
    const message = text && findWordingError(kind, text);
    if (message) {
      context.addIssue({code: 'custom', path: ['text'], message});
    }
  });

export const textSettingsSchema = z.object({
  sendingStatus: z.enum(['ready', 'no_sender', 'not_approved']),
  /** The schedule texts that are switched on. */
  scheduleTextKinds: z
    .array(z.enum(SCHEDULE_TEXT_KINDS))
    .max(SCHEDULE_TEXT_KINDS.length),
  customWording: z.array(wordingSchema),
});
export type TextSettings = z.output<typeof textSettingsSchema>;

export const messageSchema = z.object({
  id: idSchema,
  caseId: idSchema,
  /** Null once the contact is deleted, as is `contactName`. */
  contactId: idSchema.nullable(),
  contactName: z.string().nullable(),
  kind: z.enum(CASE_TEXT_KINDS),
  body: z.string(),
  status: messageStatusSchema,
  reason: messageReasonSchema.nullable(),
  canRetry: z.boolean(),
  /** The gateway's own values: only admins get `providerId` and `error`. */
  providerId: z.string().nullable(),
  error: z.string().nullable(),
  /** When the reported event happened. Equal for all recipients of one text. */
  occurredAt: instantSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Message = z.output<typeof messageSchema>;

export const inboxReplySchema = z.object({
  id: idSchema,
  body: z.string(),
  receivedAt: instantSchema,
  handledAt: instantSchema.nullable(),
  handledByName: z.string().nullable(),
  /** The facility's contacts that have the sender's number. */
  contacts: z.array(
    z.object({
      name: z.string(),
      phoneE164: z.string(),
      patientId: idSchema,
      patientName: z.string(),
    }),
  ),
});
export type InboxReply = z.output<typeof inboxReplySchema>;
