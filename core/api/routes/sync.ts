import {z} from 'zod';
import {defineRoute} from '../defineRoute';
import {revisionsSchema} from '../schemas/sync';

export const syncRoutes = {
  checkHealth: defineRoute({
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Answer 200 if the database answers',
    response: z.object({status: z.literal('ok')}),
  }),
  getRevisions: defineRoute({
    method: 'GET',
    path: '/api/revisions',
    access: 'member',
    summary:
      'Read the change counter of each topic, to detect missed socket events',
    response: z.object({revisions: revisionsSchema}),
  }),
};
