import {z} from 'zod';
import {LIMITS} from '../../limits';
import {DAY_MS} from '../../rules/spans';
import {defineRoute} from '../defineRoute';
import {errorReportInput, usageInput} from '../schemas/diagnostics';
import {analyticsSchema, benchmarksSchema} from '../schemas/insights';
import {dateInput, emptySchema, idInput} from '../schemas/primitives';

const analyticsFilterInput = z
  .object({
    from: dateInput,
    to: dateInput,
    roomId: z.union([idInput, z.literal('')]).optional(),
  })
  .refine(({from, to}) => from <= to, {
    path: ['to'],
    error: 'The last day must not be before the first',
  })
  .refine(
    ({from, to}) =>
      Date.parse(to) - Date.parse(from) < LIMITS.analyticsDays * DAY_MS,
    {
      path: ['to'],
      error: `Choose a range of up to ${LIMITS.analyticsDays} days`,
    },
  );

export const insightRoutes = {
  getAnalytics: defineRoute({
    method: 'GET',
    path: '/api/analytics',
    access: 'surgeon',
    summary:
      'Read times and gaps for a range of days, both included: a surgeon’s own, or the facility’s',
    query: analyticsFilterInput,
    response: analyticsSchema,
  }),
  getBenchmarks: defineRoute({
    method: 'GET',
    path: '/api/benchmarks',
    access: 'surgeon',
    summary:
      'Compare a surgeon’s last 12 months with anonymous peers; only admins may name another surgeon',
    query: z.object({surgeonId: idInput.optional()}),
    response: benchmarksSchema,
  }),
  reportUsage: defineRoute({
    method: 'POST',
    path: '/api/diagnostics/usage',
    access: 'public',
    summary: 'Add to the anonymous daily screen counts',
    body: usageInput,
    response: emptySchema,
  }),
  reportError: defineRoute({
    method: 'POST',
    path: '/api/diagnostics/errors',
    access: 'public',
    summary: 'Count a crash anonymously',
    body: errorReportInput,
    response: emptySchema,
  }),
};
