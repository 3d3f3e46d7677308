import type {TextPrompt} from '../../api/schemas/cases';
import {isInactive, isRunning} from '../caseStates';
import {MINUTE_MS, toInstant} from '../spans';
import {getUndoSecondsLeft} from './progress';
import type {CaseProgress, Transition} from './types';

const GENERAL_UPDATE_INTERVAL_MS = 45 * MINUTE_MS;

/** Returns the question about a text that the team should see at `now`, if any. */
export function getTextPrompt(
  progress: CaseProgress,
  now: number,
): TextPrompt | null {
  const {textPrompt, textDecidedAt} = progress;
  if (progress.textsPaused || isInactive(progress)) {
    return null;
  }
  if (
    textPrompt &&
    (textPrompt.type !== 'held' || getUndoSecondsLeft(textPrompt.at, now) > 0)
  ) {
    return textPrompt;
  }
  if (!isRunning(progress) || !textDecidedAt) {
    return null;
  }
  const updateDueAt = Date.parse(textDecidedAt) + GENERAL_UPDATE_INTERVAL_MS;
  return now >= updateDueAt
    ? {type: 'general_update', milestone: null, at: toInstant(updateDueAt)}
    : null;
}

export function answerTextPrompt(
  {progress, at, textEffects}: Transition,
  promptType: TextPrompt['type'],
  send: boolean,
): void {
  // The stored prompt is also accepted, because the answering device's clock may run ahead.
  const openTypes = [
    progress.textPrompt?.type,
    getTextPrompt(progress, Date.parse(at))?.type,
  ];
  if (!openTypes.includes(promptType)) {
    return;
  }
  progress.textPrompt = null;
  progress.textDecidedAt = at;
  if (promptType === 'held') {
    textEffects.push({type: send ? 'releaseHeld' : 'declineHeld'});
  } else if (send) {
    textEffects.push({type: 'queue', kind: promptType, isHeld: false});
  }
}

export function setTextsPaused(
  {progress, historyEvents}: Transition,
  paused: boolean,
): void {
  if (progress.textsPaused === paused) {
    return;
  }
  progress.textsPaused = paused;
  progress.textPrompt = null;
  historyEvents.push({type: paused ? 'texts_paused' : 'texts_resumed'});
}
