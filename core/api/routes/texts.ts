import {z} from 'zod';
import {defineRoute} from '../defineRoute';
import {emptySchema} from '../schemas/primitives';
import {messageSchema} from '../schemas/texts';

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
};
