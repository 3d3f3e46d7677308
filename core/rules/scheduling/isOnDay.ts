import {isRunning} from '../caseStates';
import {hasOverlap, parseSpan, type Span} from '../spans';
import {getPlannedSpan, type CaseTiming} from './reservations';

/** True if a case is planned on `day` or was in the room during it. A running case is always on the current day. */
export function isOnDay(timing: CaseTiming, day: Span, now: number): boolean {
  const {inRoomAt, outRoomAt} = timing;
  if (hasOverlap(getPlannedSpan(timing), day)) {
    return true;
  }
  if (!inRoomAt) {
    return false;
  }
  if (outRoomAt) {
    return hasOverlap(parseSpan(inRoomAt, outRoomAt), day);
  }
  return (
    isRunning(timing) &&
    Math.min(Date.parse(inRoomAt), now) < day.end &&
    day.start <= now
  );
}
