import {z} from 'zod';
import {defineRoute} from '../defineRoute';
import {
  bookingInput,
  cancellationInput,
  caseDetailSchema,
  caseSummarySchema,
} from '../schemas/cases';
import {caseHistorySchema} from '../schemas/history';
import {dateInput, idInput} from '../schemas/primitives';

export const schedulingRoutes = {
  listCases: defineRoute({
    method: 'GET',
    path: '/api/cases',
    access: 'member',
    summary: 'List the cases of one facility day that the caller may see',
    query: z.object({date: dateInput}),
    response: z.object({cases: z.array(caseSummarySchema)}),
  }),
  getCase: defineRoute({
    method: 'GET',
    path: '/api/cases/:caseId',
    access: 'member',
    summary: 'Read a case with its steps and set-up',
    response: caseDetailSchema,
  }),
  bookCase: defineRoute({
    method: 'POST',
    path: '/api/cases',
    access: 'admin',
    summary:
      'Book a case; answers 409 `conflicts` until each conflict is confirmed',
    body: bookingInput.extend({
      assignments: bookingInput.shape.assignments.default([]),
    }),
    response: caseDetailSchema,
    status: 201,
  }),
  updateCase: defineRoute({
    method: 'PATCH',
    path: '/api/cases/:caseId',
    access: 'admin',
    summary:
      'Change a case’s plan; answers 409 `conflicts`, or `stale` for an old `revision`',
    body: bookingInput.partial().extend({
      revision: z.number().int(),
      useLatestTemplate: z.boolean().default(false),
    }),
    response: caseDetailSchema,
  }),
  cancelCase: defineRoute({
    method: 'POST',
    path: '/api/cases/:caseId/cancel',
    access: 'admin',
    summary: 'Cancel a case; the team is told and the family is not',
    body: cancellationInput,
    response: caseDetailSchema,
  }),
  reinstateCase: defineRoute({
    method: 'POST',
    path: '/api/cases/:caseId/reinstate',
    access: 'admin',
    summary:
      'Schedule a cancelled or no-show case again, through the conflict check',
    body: bookingInput.partial(),
    response: caseDetailSchema,
  }),
  getCaseHistory: defineRoute({
    method: 'GET',
    path: '/api/cases/:caseId/history',
    access: 'member',
    summary: 'Read who changed a case, how and when',
    response: caseHistorySchema,
  }),
  getTypicalDuration: defineRoute({
    method: 'GET',
    path: '/api/templates/:templateId/typical-duration',
    access: 'admin',
    summary:
      'Read a surgeon’s median over their last 50 such cases; null below three',
    query: z.object({surgeonId: idInput}),
    response: z.object({count: z.number(), medianMin: z.number().nullable()}),
  }),
};
