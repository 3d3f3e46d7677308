import {z} from 'zod';
import {defineRoute} from '../defineRoute';
import {caseRecordSchema} from '../schemas/cases';
import {dateInput, emptySchema} from '../schemas/primitives';
import {
  inboxReplySchema,
  messageSchema,
  textSettingsSchema,
  wordingInput,
} from '../schemas/texts';

export const textRoutes = {
  listCaseMessages: defineRoute({
    method: 'GET',
    path: '/api/cases/:caseId/messages',
    access: 'member',
    summary: 'List a case’s texts, oldest first',
    response: z.object({messages: z.array(messageSchema)}),
  }),
  retryMessage: defineRoute({
    method: 'POST',
    path: '/api/messages/:messageId/retry',
    access: 'member',
    summary: 'Queue a failed or too-late text again',
    response: emptySchema,
  }),
  listFailedTexts: defineRoute({
    method: 'GET',
    path: '/api/texts/failures',
    access: 'admin',
    summary:
      'List a day’s undelivered texts that no later text has replaced, with their cases',
    query: z.object({date: dateInput}),
    response: z.object({
      messages: z.array(messageSchema),
      cases: z.array(caseRecordSchema),
    }),
  }),
  listReplies: defineRoute({
    method: 'GET',
    path: '/api/texts/replies',
    access: 'admin',
    summary: 'List up to 200 replies, unhandled ones first',
    response: z.object({replies: z.array(inboxReplySchema)}),
  }),
  setReplyHandled: defineRoute({
    method: 'PATCH',
    path: '/api/texts/replies/:replyId',
    access: 'admin',
    summary: 'Mark a reply as handled or unhandled',
    body: z.object({handled: z.boolean()}),
    response: emptySchema,
  }),
  getTextSettings: defineRoute({
    method: 'GET',
    path: '/api/texts/settings',
    access: 'admin',
    summary:
      'Read whether texts can be sent, which are switched on, and their custom wording',
    response: textSettingsSchema,
  }),
  saveScheduleTextKinds: defineRoute({
    method: 'PATCH',
    path: '/api/texts/settings',
    access: 'admin',
    summary:
      'Switch the reminder, time-changed and running-late texts on or off',
    body: textSettingsSchema.pick({scheduleTextKinds: true}),
    response: emptySchema,
  }),
  saveWording: defineRoute({
    method: 'PUT',
    path: '/api/texts/wording',
    access: 'admin',
    summary:
      'Reword one text in one language; null `text` restores the default',
    body: wordingInput,
    response: emptySchema,
  }),
};
