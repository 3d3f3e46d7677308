import type {Transition} from '@core/rules/journey/types';
import {SECOND_MS} from '@core/rules/spans';
import type {MemberScope} from '@server/context';
import type {StoredCase} from '../cases/caseDetail';
import {
  delayCaseTexts,
  queueText,
  releaseHeldTexts,
  withdrawTexts,
} from '../texts/outbox';

/** An action older than this on arrival is part of an offline sync. */
const SYNCED_ACTION_AGE_MS = 15 * SECOND_MS;
/** Long enough for a queued Undo, "Don't send" or later milestone to arrive first. */
const SYNC_HOLD_MS = 10 * SECOND_MS;

/** Carries out the text effects of `transition`, and returns its case with the prompt that still applies. */
export async function applyTextEffects(
  scope: MemberScope,
  {progress, textEffects}: Transition<StoredCase>,
  occurredAt: number,
): Promise<StoredCase> {
  const {facilityId, patientId, id: caseId} = progress;
  let {textPrompt} = progress;
  for (const effect of textEffects) {
    switch (effect.type) {
      case 'queue':
        await queueText(scope, {
          facilityId,
          patientId,
          caseId,
          kind: effect.kind,
          isHeld: effect.isHeld,
          occurredAt,
        });
        break;
      case 'retract': {
        const wasSent = await withdrawTexts(
          scope,
          {caseId, kind: effect.milestone},
          'retracted',
        );
        // Only a text that has gone needs a correction.
        textPrompt = wasSent ? textPrompt : null;
        break;
      }
      case 'releaseHeld':
        await releaseHeldTexts(scope, caseId);
        break;
      case 'declineHeld':
        await withdrawTexts(
          scope,
          {caseId, status: 'queued', isHeld: true},
          'declined',
        );
    }
  }

  // Also blocks what was just queued, so that resuming sends no backlog.
  if (progress.textsPaused) {
    await withdrawTexts(scope, {caseId, status: 'queued'}, 'paused');
  }
  const now = scope.clock.now();
  if (now - occurredAt > SYNCED_ACTION_AGE_MS) {
    await delayCaseTexts(scope, caseId, now + SYNC_HOLD_MS);
  }
  return {...progress, textPrompt};
}
