import {ApiError, requireFound} from '../../api/ApiError';
import type {Milestone, StepEvent} from '../../api/schemas/cases';
import type {TemplateStep} from '../../api/schemas/templates';
import {
  getActiveStepEvent,
  getCurrentStep,
  getMilestoneTime,
  UNDO_WINDOW_MS,
} from './progress';
import {
  activateStep,
  clearMilestone,
  getStepMilestones,
  requireRunning,
  setMilestone,
} from './transitions';
import type {CaseProgress, Transition} from './types';

function createStepError(
  progress: CaseProgress,
  code: string,
  message: string,
): ApiError {
  return new ApiError(409, code, message, {
    currentStep: getCurrentStep(progress) ?? null,
  });
}

function requireStep(progress: CaseProgress, stepId: string): TemplateStep {
  const step = requireFound(
    progress.steps.find(({id}) => id === stepId),
    'step',
  );
  requireRunning(progress);
  return step;
}

export function startStep(transition: Transition, stepId: string): void {
  const {progress} = transition;
  const step = requireStep(progress, stepId);
  if (getCurrentStep(progress) !== step || getActiveStepEvent(progress)) {
    throw createStepError(
      progress,
      'step_changed',
      `“${step.title}” is not waiting to be started.`,
    );
  }
  activateStep(transition, step, 'immediate');
}

export function finishStep(
  transition: Transition,
  stepId: string,
  startNext: boolean = true,
): void {
  const {progress, at, actor} = transition;
  const step = requireStep(progress, stepId);
  const activeEvent = getActiveStepEvent(progress);
  if (activeEvent?.stepId !== stepId) {
    throw createStepError(
      progress,
      'step_changed',
      `“${step.title}” is not the active step.`,
    );
  }
  progress.stepEvents = [
    ...progress.stepEvents.slice(0, -1),
    {...activeEvent, doneAt: at, byMemberId: actor.id},
  ];

  const nextStep = getCurrentStep(progress);
  if (!nextStep) {
    setMilestone(transition, 'closing', 'held');
  } else if (startNext) {
    activateStep(transition, nextStep, 'held');
  }
}

/** Returns the milestones reached by finishing `finishedEvent` or by starting the step after it. */
function getMilestonesToUndo(
  progress: CaseProgress,
  finishedEvent: StepEvent,
): Milestone[] {
  const nextStep = getCurrentStep(progress);
  const candidates: Milestone[] = nextStep
    ? getStepMilestones(progress.steps, nextStep)
    : ['closing'];
  const reachedAt = nextStep
    ? getActiveStepEvent(progress)?.startedAt
    : finishedEvent.doneAt;
  // A different timestamp means that the milestone button recorded it, so it stays.
  return candidates.filter(
    milestone => getMilestoneTime(progress, milestone) === reachedAt,
  );
}

export function undoStep(transition: Transition, stepId: string): void {
  const {progress, at} = transition;
  const step = requireStep(progress, stepId);
  const finishedEvents = progress.stepEvents.filter(({doneAt}) => doneAt);
  const lastEvent = finishedEvents.at(-1);
  if (!lastEvent?.doneAt || lastEvent.stepId !== stepId) {
    throw createStepError(
      progress,
      'step_changed',
      `“${step.title}” is not the last finished step.`,
    );
  }
  if (Date.parse(at) - Date.parse(lastEvent.doneAt) > UNDO_WINDOW_MS) {
    throw createStepError(
      progress,
      'undo_expired',
      'A step can only be undone within 60 seconds.',
    );
  }
  for (const milestone of getMilestonesToUndo(progress, lastEvent)) {
    clearMilestone(transition, milestone);
  }
  if (progress.textPrompt?.type === 'general_update') {
    progress.textPrompt = null;
  }
  progress.stepEvents = [
    ...finishedEvents.slice(0, -1),
    {...lastEvent, doneAt: null},
  ];
}
