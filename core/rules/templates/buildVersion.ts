import {createFieldError} from '../../api/ApiError';
import type {Template, TemplateContent} from '../../api/schemas/templates';

export type TemplateVersion = Pick<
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

/** Validates `content` and turns it into the next version. Steps and items without an id get one. */
export function buildVersion(
  content: TemplateContent,
  generateId: () => string,
): TemplateVersion {
  const {name, procedureType, expectedMin, requiredRoles} = content;
  const steps = content.steps.map((step, index) => ({
    ...step,
    id: step.id ?? generateId(),
    order: index + 1,
    milestone: step.milestone || step.patientMessageKey !== null,
  }));
  const setupItems = content.setupItems.map(item => ({
    ...item,
    id: item.id ?? generateId(),
  }));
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
