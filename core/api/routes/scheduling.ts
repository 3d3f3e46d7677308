import {z} from 'zod';
import {defineRoute} from '../defineRoute';
import {
  bookingInput,
  caseDetailSchema,
  caseSummarySchema,
} from '../schemas/cases';
import {dateInput} from '../schemas/primitives';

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
};
