import {z} from 'zod';
import {MILESTONES} from './cases';
import {messageReasonSchema, messageStatusSchema} from './messageStatus';
import {LANGUAGES} from './patients';
import {idSchema, instantSchema} from './primitives';

export const SCHEDULE_TEXT_KINDS = [
  'reminder',
  'time_changed',
  'running_late',
] as const;
export type ScheduleTextKind = (typeof SCHEDULE_TEXT_KINDS)[number];

export const CASE_TEXT_KINDS = [
  ...MILESTONES,
  'general_update',
  'come_to_desk',
  'correction',
  ...SCHEDULE_TEXT_KINDS,
] as const;
export type CaseTextKind = (typeof CASE_TEXT_KINDS)[number];

/** Automatic answers to a reply. They belong to a number, not to a contact. */
export type AnswerKind =
  'stop_answer' | 'start_answer' | 'help_answer' | 'unmonitored_answer';
export type TextKind = CaseTextKind | AnswerKind | 'welcome';

/** The texts that a facility may reword. The welcome and the answers carry required notices, so they are fixed. */
export const wordingSchema = z.object({
  kind: z.enum(CASE_TEXT_KINDS),
  language: z.enum(LANGUAGES),
  text: z.string(),
});
export type Wording = z.output<typeof wordingSchema>;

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
