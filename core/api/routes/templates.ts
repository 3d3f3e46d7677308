import {z} from 'zod';
import {defineRoute} from '../defineRoute';
import {
  templateInput,
  templateSchema,
  templateSummarySchema,
} from '../schemas/templates';

export const templateRoutes = {
  listTemplates: defineRoute({
    method: 'GET',
    path: '/api/templates',
    access: 'surgeon',
    summary: 'List a surgeon’s own templates, or all of them for an admin',
    response: z.object({templates: z.array(templateSummarySchema)}),
  }),
  getTemplate: defineRoute({
    method: 'GET',
    path: '/api/templates/:templateId',
    access: 'surgeon',
    summary: 'Read the latest version of a template',
    response: templateSchema,
  }),
  createTemplate: defineRoute({
    method: 'POST',
    path: '/api/templates',
    access: 'surgeon',
    summary: 'Save a new template as version 1',
    body: templateInput,
    response: templateSchema,
    status: 201,
  }),
  updateTemplate: defineRoute({
    method: 'PUT',
    path: '/api/templates/:templateId',
    access: 'surgeon',
    summary: 'Save the next version of a template; booked cases keep theirs',
    body: templateInput.extend({version: z.number().int().optional()}),
    response: templateSchema,
  }),
};
