import {createFieldError, requireFound} from '../../api/ApiError';
import type {Media} from '../../api/schemas/media';
import type {Template, TemplateContent} from '../../api/schemas/templates';
import {findMediaLimitMessage} from './mediaLimits';

type TemplateVersion = Pick<
  Template,
  | 'name'
  | 'procedureType'
  | 'expectedMin'
  | 'requiredRoles'
  | 'steps'
  | 'setupItems'
>;

function requireUniqueIds(
  field: string,
  records: readonly {id: string}[],
): void {
  if (new Set(records.map(({id}) => id)).size < records.length) {
    throw createFieldError(field, `Each entry of ${field} needs its own id.`);
  }
}

function requireMilestoneOrder(steps: TemplateContent['steps']): void {
  const keys = steps
    .map(({patientMessageKey}) => patientMessageKey)
    .filter(key => key === 'procedure_started' || key === 'closing');
  if (new Set(keys).size < keys.length) {
    throw createFieldError(
      'steps',
      'Only one step can mark “Procedure started”, and only one “Closing”.',
    );
  }
  if (keys.length === 2 && keys[0] === 'closing') {
    throw createFieldError(
      'steps',
      'The “Closing” step must come after the “Procedure started” step.',
    );
  }
}

export function listMediaIds({steps, setupItems}: TemplateContent): string[] {
  return [
    ...steps.flatMap(({media}) => media.map(({mediaId}) => mediaId)),
    ...setupItems.flatMap(({photoId}) => photoId ?? []),
  ];
}

function requireMedia(uploads: readonly Media[], id: string): Media {
  return requireFound(
    uploads.find(({mediaId}) => mediaId === id),
    'photo or video',
  );
}

function resolveStepMedia(
  uploads: readonly Media[],
  references: readonly {mediaId: string}[],
): Media[] {
  const media = references.map(({mediaId}) => requireMedia(uploads, mediaId));
  const limitMessage = findMediaLimitMessage(media);
  if (limitMessage) {
    throw createFieldError('steps', limitMessage);
  }
  return media;
}

/** Validates `content` and turns it into the next version. Steps and items without an id get one. */
export function buildVersion(
  content: TemplateContent,
  uploads: readonly Media[],
  generateId: () => string,
): TemplateVersion {
  const {name, procedureType, expectedMin, requiredRoles} = content;
  const steps = content.steps.map((step, index) => ({
    ...step,
    id: step.id ?? generateId(),
    order: index + 1,
    media: resolveStepMedia(uploads, step.media),
    milestone: step.milestone || step.patientMessageKey !== null,
  }));
  const setupItems = content.setupItems.map(item => ({
    ...item,
    id: item.id ?? generateId(),
  }));
  if (
    setupItems.some(
      ({photoId}) => photoId && requireMedia(uploads, photoId).kind !== 'photo',
    )
  ) {
    throw createFieldError(
      'setupItems',
      'A set-up item takes a photo, not a video.',
    );
  }
  requireUniqueIds('steps', steps);
  requireUniqueIds('setupItems', setupItems);
  requireMilestoneOrder(steps);
  return {
    name,
    procedureType: procedureType || name,
    expectedMin,
    requiredRoles,
    steps,
    setupItems,
  };
}
