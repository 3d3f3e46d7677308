import {isInactive} from '../caseStates';
import {checkSetupItem} from './checkSetupItem';
import {
  correctMilestone,
  estimateEnd,
  recordMilestone,
  revertMilestone,
} from './milestoneActions';
import {deriveState} from './progress';
import {finishStep, startStep, undoStep} from './stepActions';
import {answerTextPrompt, setTextsPaused} from './textActions';
import type {CaseAction, CaseProgress, Transition} from './types';

function dispatchAction(transition: Transition, action: CaseAction): void {
  switch (action.type) {
    case 'recordMilestone':
      return recordMilestone(
        transition,
        action.body.milestone,
        action.body.destination,
      );
    case 'revertMilestone':
      return revertMilestone(transition, action.body.milestone);
    case 'correctMilestone':
      return correctMilestone(
        transition,
        action.body.milestone,
        action.body.correctedAt,
      );
    case 'estimateEnd':
      return estimateEnd(transition, action.body.remainingMin);
    case 'checkSetupItem':
      return checkSetupItem(
        transition,
        action.params.itemId,
        action.body.checked,
      );
    case 'startStep':
      return startStep(transition, action.params.stepId);
    case 'finishStep':
      return finishStep(
        transition,
        action.params.stepId,
        action.body.startNext,
      );
    case 'undoStep':
      return undoStep(transition, action.params.stepId);
    case 'answerTextPrompt':
      return answerTextPrompt(transition, action.body.prompt, action.body.send);
    case 'setTextsPaused':
      return setTextsPaused(transition, action.body.paused);
  }
}

/**
 * The one rule that moves a case. Returns a changed copy of `progress` with the history and text
 * effects of `action`, or throws an `ApiError`. The server stores the result; the app uses it to
 * preview queued actions.
 */
export function applyCaseAction<Progress extends CaseProgress>(
  progress: Progress,
  action: CaseAction,
  actor: Transition['actor'],
): Transition<Progress> {
  const transition: Transition<Progress> = {
    progress: {...progress},
    at: action.body.at,
    actor,
    historyEvents: [],
    textEffects: [],
  };
  dispatchAction(transition, action);
  if (!isInactive(progress)) {
    transition.progress.state = deriveState(transition.progress);
  }
  return transition;
}
