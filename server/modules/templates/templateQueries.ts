import {requireFound} from '@core/api/ApiError';
import type {Template, TemplateSummary} from '@core/api/schemas/templates';
import type {FacilityContext} from '@server/context';

type TemplateFilter = {'templates.id'?: string; surgeonId?: string};

export function listTemplates(
  {database, facility}: FacilityContext,
  filter: TemplateFilter,
): Promise<TemplateSummary[]> {
  return database
    .selectFrom('templates')
    .innerJoin('templateVersions as latest', join =>
      join
        .onRef('latest.facilityId', '=', 'templates.facilityId')
        .onRef('latest.templateId', '=', 'templates.id')
        .onRef('latest.version', '=', 'templates.version'),
    )
    .innerJoin('members', join =>
      join
        .onRef('members.facilityId', '=', 'templates.facilityId')
        .onRef('members.id', '=', 'surgeonId'),
    )
    .selectAll('templates')
    .select([
      'name',
      'procedureType',
      'expectedMin',
      'requiredRoles',
      'displayName as surgeonName',
    ])
    .where(eb => eb.and({...filter, 'templates.facilityId': facility.id}))
    .orderBy('name')
    .orderBy('displayName')
    .execute();
}

export async function getTemplate(
  context: FacilityContext,
  templateId: string,
): Promise<Template> {
  const [match] = await listTemplates(context, {'templates.id': templateId});
  const summary = requireFound(match, 'template');
  const content = await context.database
    .selectFrom('templateVersions')
    .select(['steps', 'setupItems'])
    .where(eb =>
      eb.and({
        facilityId: summary.facilityId,
        templateId,
        version: summary.version,
      }),
    )
    .executeTakeFirstOrThrow();
  return {...summary, ...content};
}
