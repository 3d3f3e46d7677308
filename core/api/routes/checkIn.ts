import {z} from 'zod';
import {defineRoute} from '../defineRoute';
import {caseDetailSchema, caseSummarySchema} from '../schemas/cases';
import {dateInput} from '../schemas/primitives';

const dayInput = z.object({date: dateInput});

export const checkInRoutes = {
  listCheckInQueue: defineRoute({
    method: 'GET',
    path: '/api/check-in',
    access: 'admin',
    summary:
      'List the day’s patients who have not checked in, by target check-in time',
    query: dayInput,
    response: z.object({
      cases: z.array(caseSummarySchema.extend({patientName: z.string()})),
    }),
  }),
  callNextPatient: defineRoute({
    method: 'POST',
    path: '/api/check-in/call-next',
    access: 'admin',
    summary:
      'Text the first waiting patient who has not been called to come to the desk',
    body: dayInput,
    response: caseDetailSchema,
  }),
  markNoShow: defineRoute({
    method: 'POST',
    path: '/api/cases/:caseId/no-show',
    access: 'admin',
    summary: 'Mark a no-show, from 30 min past the target check-in',
    response: caseDetailSchema,
  }),
};
