import {createFieldError} from '../../api/ApiError';
import {MILESTONES, type Milestone} from '../../api/schemas/cases';
import {createSpan, toInstant} from '../spans';
import {
  getLatestMilestone,
  getMilestoneTime,
  hasPassedMilestone,
  TIMESTAMP_FIELDS,
} from './progress';
import {setTextsPaused} from './textActions';
import {
  activateStep,
  clearMilestone,
  createStateError,
  logSetupOverride,
  requireActive,
  requireRunning,
  setMilestone,
} from './transitions';
import type {Transition} from './types';

function startProcedure(transition: Transition): void {
  const {progress, at} = transition;
  const [firstStep] = progress.steps;
  setMilestone(transition, 'procedure_started', 'immediate');
  progress.incisionAt = at;
  if (!firstStep) {
    logSetupOverride(transition);
  } else if (progress.stepEvents.length === 0) {
    activateStep(transition, firstStep, 'immediate');
  }
}

export function recordMilestone(
  transition: Transition,
  milestone: Milestone,
  destination: 'recovery' | 'elsewhere' = 'recovery',
): void {
  const {progress} = transition;
  requireActive(progress);
  if (hasPassedMilestone(progress, milestone)) {
    return;
  }
  switch (milestone) {
    case 'checked_in':
      setMilestone(transition, milestone, 'immediate');
      break;
    case 'in_room':
      setMilestone(transition, 'checked_in', 'none');
      setMilestone(transition, milestone, 'immediate');
      break;
    case 'procedure_started':
      requireRunning(progress);
      startProcedure(transition);
      break;
    case 'closing':
      if (progress.state !== 'in_progress') {
        throw createStateError('The procedure has not started yet.');
      }
      setMilestone(transition, milestone, 'immediate');
      break;
    case 'in_recovery':
      // Allowed from any running state: an abandoned procedure must not have to text "closing" first.
      requireRunning(progress);
      progress.destination = destination;
      setMilestone(
        transition,
        milestone,
        destination === 'recovery' ? 'immediate' : 'none',
      );
      if (destination === 'elsewhere') {
        setTextsPaused(transition, true);
      }
  }
}

export function revertMilestone(
  transition: Transition,
  milestone: Milestone,
): void {
  const {progress} = transition;
  requireActive(progress);
  if (getLatestMilestone(progress) !== milestone) {
    throw createStateError('Only the latest milestone can be taken back.');
  }
  const reachedAt = getMilestoneTime(progress, milestone);
  clearMilestone(transition, milestone);

  // What the same tap recorded along with the milestone has the same timestamp.
  if (milestone === 'in_room') {
    progress.stepEvents = [];
    progress.estimatedEndAt = null;
    if (progress.checkedInAt === reachedAt) {
      progress.checkedInAt = null;
    }
  } else if (milestone === 'procedure_started') {
    progress.stepEvents = progress.stepEvents.filter(
      ({stepOrder, startedAt, doneAt}) =>
        stepOrder > 1 || doneAt !== null || startedAt !== reachedAt,
    );
  } else if (milestone === 'in_recovery') {
    progress.destination = null;
  }
}

export function correctMilestone(
  {progress, at, historyEvents}: Transition,
  milestone: Milestone,
  correctedAt: string,
): void {
  const recordedAt = getMilestoneTime(progress, milestone);
  if (!recordedAt) {
    throw createStateError('This milestone has not been reached.');
  }
  if (correctedAt > at) {
    throw createFieldError('correctedAt', 'This time is in the future.');
  }
  const index = MILESTONES.indexOf(milestone);
  const times = MILESTONES.map(other => getMilestoneTime(progress, other));
  if (times.slice(0, index).some(time => time !== null && time > correctedAt)) {
    throw createFieldError(
      'correctedAt',
      'This time is before the previous milestone.',
    );
  }
  if (
    times.slice(index + 1).some(time => time !== null && time < correctedAt)
  ) {
    throw createFieldError(
      'correctedAt',
      'This time is after the next milestone.',
    );
  }
  progress[TIMESTAMP_FIELDS[milestone]] = correctedAt;
  if (milestone === 'procedure_started') {
    progress.incisionAt = correctedAt;
  }
  historyEvents.push({
    type: 'timestamp_corrected',
    milestone,
    from: recordedAt,
    to: correctedAt,
  });
}

export function estimateEnd(
  {progress, at}: Transition,
  remainingMin: number,
): void {
  requireRunning(progress);
  progress.estimatedEndAt = toInstant(createSpan(at, remainingMin).end);
}
