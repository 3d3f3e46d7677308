import {SECOND_MS} from '../spans';

/** Below this, a difference between the clocks is taken for network latency. */
const CLOCK_SKEW_TOLERANCE_MS = 5 * SECOND_MS;

/** Returns when an action happened by the server's clock `now`, correcting for a wrong device clock. */
export function getOccurredAt(
  {at, sentAt}: {at: string; sentAt?: string},
  now: number,
): number {
  const skewMs = sentAt ? now - Date.parse(sentAt) : 0;
  const correctionMs = Math.abs(skewMs) > CLOCK_SKEW_TOLERANCE_MS ? skewMs : 0;
  return Math.min(now, Date.parse(at) + correctionMs);
}
