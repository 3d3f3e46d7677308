import {ApiError} from '@core/api/ApiError';
import type {Template, TemplateContent} from '@core/api/schemas/templates';
import {requireSurgeon, requireTemplateOwner} from '@core/rules/access';
import {RUNNING_STATES} from '@core/rules/caseStates';
import {buildVersion, listMediaIds} from '@core/rules/templates/buildVersion';
import {getNowInstant, publishChange, type MemberScope} from '@server/context';
import {randomUUID} from 'node:crypto';
import {runWithFacilityLock} from '../facility/lockFacility';
import {retainMedia} from '../media/mediaStore';
import {getRosterEntry} from '../roster/rosterQueries';
import {getTemplate} from './templateQueries';

export async function saveVersion(
  scope: MemberScope,
  {id, version, surgeonId}: Pick<Template, 'id' | 'version' | 'surgeonId'>,
  content: TemplateContent,
): Promise<Template> {
  requireSurgeon(await getRosterEntry(scope, surgeonId));
  requireTemplateOwner(scope.member, surgeonId);
  const {steps, setupItems, ...fields} = buildVersion(
    content,
    await retainMedia(scope, listMediaIds(content)),
    randomUUID,
  );
  const facilityId = scope.facility.id;
  const latest = {version, surgeonId, updatedAt: getNowInstant(scope)};
  await scope.database
    .insertInto('templates')
    .values({facilityId, id, ...latest})
    .onConflict(conflict =>
      conflict.columns(['facilityId', 'id']).doUpdateSet(latest),
    )
    .execute();
  await scope.database
    .insertInto('templateVersions')
    .values({
      facilityId,
      templateId: id,
      version,
      ...fields,
      steps: JSON.stringify(steps),
      setupItems: JSON.stringify(setupItems),
    })
    .execute();
  publishChange(scope, 'templates');
  return getTemplate(scope, id);
}

async function requireNoRunningCase(
  {database}: MemberScope,
  {facilityId, id, version}: Template,
): Promise<void> {
  const runningCase = await database
    .selectFrom('cases')
    .select('id')
    .where(eb => eb.and({facilityId, templateId: id, templateVersion: version}))
    .where('state', 'in', RUNNING_STATES)
    .executeTakeFirst();
  if (runningCase) {
    throw new ApiError(
      409,
      'template_in_use',
      'A case in the room is using this version, so no step can be removed until it ends.',
    );
  }
}

export function createTemplate(
  scope: MemberScope,
  content: TemplateContent,
): Promise<Template> {
  const surgeonId = content.surgeonId ?? scope.member.id;
  return runWithFacilityLock(scope, transaction =>
    saveVersion(
      transaction,
      {id: randomUUID(), version: 1, surgeonId},
      content,
    ),
  );
}

export async function setTemplateArchived(
  scope: MemberScope,
  id: string,
  archived: boolean,
): Promise<void> {
  const {facilityId, surgeonId} = await getTemplate(scope, id);
  requireTemplateOwner(scope.member, surgeonId);
  await scope.database
    .updateTable('templates')
    .set({archived})
    .where(eb => eb.and({facilityId, id}))
    .execute();
  publishChange(scope, 'templates');
}

/** `content.version`, if given, is the version that was edited; saving over a newer one is refused. */
export function updateTemplate(
  scope: MemberScope,
  id: string,
  content: TemplateContent & {version?: number},
): Promise<Template> {
  return runWithFacilityLock(scope, async transaction => {
    const saved = await getTemplate(transaction, id);
    requireTemplateOwner(scope.member, saved.surgeonId);
    if (content.version !== undefined && content.version !== saved.version) {
      throw new ApiError(
        409,
        'stale',
        'Someone else saved this template while you were editing. Reopen it to see their changes.',
      );
    }
    if (
      saved.steps.some(
        savedStep => !content.steps.some(step => step.id === savedStep.id),
      )
    ) {
      await requireNoRunningCase(transaction, saved);
    }
    return saveVersion(
      transaction,
      {
        id,
        version: saved.version + 1,
        surgeonId: content.surgeonId ?? saved.surgeonId,
      },
      content,
    );
  });
}
