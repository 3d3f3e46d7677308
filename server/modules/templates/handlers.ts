import type {templateRoutes} from '@core/api/routes/templates';
import type {Handlers} from '@server/http/handlerTypes';
import {getMediaFile, storeMedia} from '../media/mediaStore';
import {
  createTemplate,
  setTemplateArchived,
  updateTemplate,
} from './saveTemplate';
import {getTemplate, listTemplates} from './templateQueries';

export const templateHandlers: Handlers<typeof templateRoutes> = {
  listTemplates: async scope => ({
    templates: await listTemplates(
      scope,
      scope.member.role === 'admin' ? {} : {surgeonId: scope.member.id},
    ),
  }),
  getTemplate: (scope, {params}) => getTemplate(scope, params.templateId),
  setTemplateArchived: (scope, {params, body}) =>
    setTemplateArchived(scope, params.templateId, body.archived),
  uploadMedia: (scope, {body, file}) => storeMedia(scope, body.kind, file),
  downloadMedia: (scope, {params}) => getMediaFile(scope, params.mediaId),
  createTemplate: (scope, {body}) => createTemplate(scope, body),
  updateTemplate: (scope, {params, body}) =>
    updateTemplate(scope, params.templateId, body),
};
