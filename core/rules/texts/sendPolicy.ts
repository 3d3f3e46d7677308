import {MILESTONES, type CaseRecord} from '../../api/schemas/cases';
import type {
  BlockReason,
  MessageReason,
  MessageStatus,
} from '../../api/schemas/messageStatus';
import {SCHEDULE_TEXT_KINDS, type TextKind} from '../../api/schemas/textKinds';
import {isInactive, isUpcoming} from '../caseStates';
import {
  getLatestMilestone,
  getMilestoneTime,
  type MilestoneTimes,
} from '../journey/progress';
import {MINUTE_MS} from '../spans';

const SUPERSEDE_AFTER_MS = 2 * MINUTE_MS;
const TOO_LATE_AFTER_MS = 30 * MINUTE_MS;
const PRE_ROOM_KINDS: readonly TextKind[] = [
  'come_to_desk',
  ...SCHEDULE_TEXT_KINDS,
];

/** A message, with the current state of everything that decides whether it may be sent. */
export type SendFacts = {
  kind: TextKind;
  occurredAt: string;
  /** Set when staff asked for this text despite its age. */
  isForced: boolean;
  withdrawnReason: BlockReason | null;
  /** False if the contact is deleted, has no consent, or has another number now. */
  hasConsent: boolean;
  optedOut: boolean;
  /** True if a later text of the same case has reached, or may have reached, this contact. */
  hasLaterSend: boolean;
  surgicalCase: (MilestoneTimes & Pick<CaseRecord, 'textsPaused'>) | null;
};

function hasNewerMilestone(
  {kind, occurredAt}: SendFacts,
  times: MilestoneTimes,
): boolean {
  const latestMilestone = getLatestMilestone(times);
  if (MILESTONES.some(milestone => milestone === kind)) {
    return latestMilestone !== kind;
  }
  const latestTime =
    latestMilestone && getMilestoneTime(times, latestMilestone);
  return latestTime ? Date.parse(latestTime) > Date.parse(occurredAt) : false;
}

function getCaseBlockReason(
  facts: SendFacts,
  ageMs: number,
): BlockReason | null {
  const {surgicalCase, kind} = facts;
  if (!surgicalCase) {
    return null;
  }
  if (isInactive(surgicalCase)) {
    return 'case_inactive';
  }
  if (surgicalCase.textsPaused) {
    return 'paused';
  }
  const isSuperseded =
    facts.hasLaterSend ||
    (PRE_ROOM_KINDS.includes(kind) && !isUpcoming(surgicalCase)) ||
    (ageMs > SUPERSEDE_AFTER_MS && hasNewerMilestone(facts, surgicalCase));
  if (isSuperseded) {
    return 'superseded';
  }
  return ageMs > TOO_LATE_AFTER_MS && !facts.isForced ? 'too_late' : null;
}

/** Returns why a message must not be sent at `now`, or null. Checked at every claim and every Retry. */
export function getBlockReason(
  facts: SendFacts,
  now: number,
): BlockReason | null {
  // The confirmation of an opt-out is the only text that an opted-out number receives.
  if (facts.optedOut && facts.kind !== 'stop_answer') {
    return 'opted_out';
  }
  if (facts.kind.endsWith('_answer')) {
    return null;
  }
  if (!facts.hasConsent) {
    return 'no_consent';
  }
  return (
    facts.withdrawnReason ??
    getCaseBlockReason(facts, now - Date.parse(facts.occurredAt))
  );
}

export function canRetry(
  message: SendFacts & {status: MessageStatus; reason: MessageReason | null},
  now: number,
): boolean {
  const isRetryable =
    message.status === 'failed' || message.reason === 'too_late';
  return (
    isRetryable && getBlockReason({...message, isForced: true}, now) === null
  );
}
