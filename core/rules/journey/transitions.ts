// The changes that milestone actions and step actions share.
import {ApiError} from '../../api/ApiError';
import type {Milestone} from '../../api/schemas/cases';
import type {TemplateStep} from '../../api/schemas/templates';
import {isInactive, isRunning} from '../caseStates';
import {
  getUncheckedRequiredItems,
  hasPassedMilestone,
  TIMESTAMP_FIELDS,
} from './progress';
import {getTextPrompt} from './textActions';
import type {CaseProgress, Transition} from './types';

export function createStateError(message: string): ApiError {
  return new ApiError(409, 'invalid_state', message);
}

export function requireActive({state}: Pick<CaseProgress, 'state'>): void {
  if (isInactive({state})) {
    throw createStateError(
      state === 'cancelled'
        ? 'This case was cancelled.'
        : 'This case was marked as a no-show.',
    );
  }
}

export function requireRunning(progress: CaseProgress): void {
  requireActive(progress);
  if (!isRunning(progress)) {
    throw createStateError(
      progress.outRoomAt
        ? 'The patient has already left the room.'
        : 'The patient is not in the room yet.',
    );
  }
}

/** Records `milestone` once. `text` says whether the family is told at once, after the Undo window, or not at all. */
export function setMilestone(
  transition: Transition,
  milestone: Milestone,
  text: 'immediate' | 'held' | 'none',
): void {
  const {progress, at, historyEvents, textEffects} = transition;
  if (hasPassedMilestone(progress, milestone)) {
    return;
  }
  progress[TIMESTAMP_FIELDS[milestone]] = at;
  historyEvents.push({type: 'milestone_reached', milestone});
  if (text !== 'none') {
    textEffects.push(
      {type: 'releaseHeld'},
      {type: 'queue', kind: milestone, isHeld: text === 'held'},
    );
    progress.textPrompt =
      text === 'held' ? {type: 'held', milestone, at} : null;
    progress.textDecidedAt = at;
  }
}

export function clearMilestone(
  {progress, at, historyEvents, textEffects}: Transition,
  milestone: Milestone,
): void {
  progress[TIMESTAMP_FIELDS[milestone]] = null;
  if (milestone === 'procedure_started') {
    progress.incisionAt = null;
  }
  historyEvents.push({type: 'milestone_reverted', milestone});
  textEffects.push({type: 'retract', milestone});
  const prompt = getTextPrompt(progress, Date.parse(at));
  const isStillHeld = prompt?.type === 'held' && prompt.milestone === milestone;
  progress.textPrompt = isStillHeld
    ? null
    : {type: 'correction', milestone, at};
}

export function logSetupOverride({progress, historyEvents}: Transition): void {
  const uncheckedCount = getUncheckedRequiredItems(progress).length;
  if (uncheckedCount > 0) {
    historyEvents.push({type: 'setup_overridden', uncheckedCount});
  }
}

/** Returns the milestones that starting `step` reaches. The first step stands in if none marks the incision. */
export function getStepMilestones(
  steps: readonly TemplateStep[],
  step: TemplateStep,
): Milestone[] {
  const procedureStartStep =
    steps.find(
      ({patientMessageKey}) => patientMessageKey === 'procedure_started',
    ) ?? steps[0];
  const milestones: Milestone[] =
    step.id === procedureStartStep?.id ? ['procedure_started'] : [];
  return step.patientMessageKey === 'closing'
    ? [...milestones, 'closing']
    : milestones;
}

export function activateStep(
  transition: Transition,
  step: TemplateStep,
  text: 'immediate' | 'held',
): void {
  const {progress, at, actor} = transition;
  if (progress.stepEvents.length === 0) {
    logSetupOverride(transition);
  }
  progress.stepEvents = [
    ...progress.stepEvents,
    {
      stepId: step.id,
      stepOrder: step.order,
      startedAt: at,
      doneAt: null,
      byMemberId: actor.id,
    },
  ];
  if (
    step.patientMessageKey === 'procedure_started' &&
    !hasPassedMilestone(progress, 'procedure_started')
  ) {
    progress.incisionAt = at;
  }
  const milestones = getStepMilestones(progress.steps, step);
  for (const milestone of milestones) {
    setMilestone(transition, milestone, text);
  }
  if (
    step.milestone &&
    milestones.length === 0 &&
    !getTextPrompt(progress, Date.parse(at))
  ) {
    progress.textPrompt = {type: 'general_update', milestone: null, at};
  }
}
