import {z} from 'zod';
import {LIMITS} from '../../limits';
import {defineRoute} from '../defineRoute';
import {mediaKindSchema, mediaSchema} from '../schemas/media';
import {emptySchema} from '../schemas/primitives';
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
  setTemplateArchived: defineRoute({
    method: 'PATCH',
    path: '/api/templates/:templateId',
    access: 'surgeon',
    summary: 'Archive a template, or restore it',
    body: z.object({archived: z.boolean()}),
    response: emptySchema,
  }),
  uploadMedia: defineRoute({
    method: 'POST',
    path: '/api/media',
    access: 'surgeon',
    summary: 'Store a photo or video for a template, without its location',
    body: z.object({kind: mediaKindSchema.default('photo')}),
    upload: {
      maxBytes: LIMITS.mediaUploadBytes,
      limitMessage:
        'A file can be up to 100 MB. Choose a shorter video or a smaller photo.',
    },
    response: mediaSchema,
    status: 201,
  }),
  downloadMedia: defineRoute({
    method: 'GET',
    path: '/api/media/:mediaId',
    access: 'member',
    summary: 'Fetch a photo or video; supports range requests',
    response: mediaSchema.pick({storagePath: true}),
    isDownload: true,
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
