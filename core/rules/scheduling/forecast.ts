import type {CaseRecord, Forecast} from '../../api/schemas/cases';
import type {Facility} from '../../api/schemas/facility';
import {sortBy} from '../../collections';
import {isInactive} from '../caseStates';
import {MINUTE_MS, toInstant, type Span} from '../spans';
import {getEstimatedEnd, getPlannedSpan, type CaseTiming} from './reservations';

export const SURGEON_TURNOVER_MIN = 15;

export type ForecastInput = CaseTiming &
  Pick<
    CaseRecord,
    'id' | 'roomId' | 'surgeonId' | 'checkedInAt' | 'confirmedConflicts'
  >;
type ForecastSettings = Pick<Facility, 'prepLeadMin' | 'turnoverTargetMin'>;

type Predecessor = {
  id: string;
  roomId: string;
  expectedEnd: number;
  /** True once this case, or one that it waits on, has checked in. */
  isLive: boolean;
};

/** A surgeon does not wait for a case in another room that an admin confirmed as overlapping. */
function findSurgeonPredecessor(
  input: ForecastInput,
  latestFirst: readonly Predecessor[],
): Predecessor | undefined {
  return latestFirst.find(
    ({id, roomId}) =>
      roomId === input.roomId ||
      !input.confirmedConflicts.some(
        ({caseId, memberId}) => caseId === id && memberId === input.surgeonId,
      ),
  );
}

function computeExpectedSpan(
  input: ForecastInput,
  earliestStart: number,
  now: number,
): Span {
  const {inRoomAt, outRoomAt, checkedInAt, plannedMin} = input;
  if (isInactive(input)) {
    return getPlannedSpan(input);
  }
  if (inRoomAt) {
    const end = outRoomAt
      ? Date.parse(outRoomAt)
      : Math.max(now, getEstimatedEnd(input, inRoomAt));
    return {start: Date.parse(inRoomAt), end};
  }
  const start = checkedInAt ? Math.max(earliestStart, now) : earliestStart;
  return {start, end: start + plannedMin * MINUTE_MS};
}

/** Adds the forecast to each of one facility day's `cases`, and returns them in running order. */
export function forecastDay<Case extends ForecastInput>(
  cases: readonly Case[],
  settings: ForecastSettings,
  now: number,
): (Case & Forecast)[] {
  const latestByRoom = new Map<string, Predecessor>();
  const casesBySurgeon = new Map<string, Predecessor[]>();
  // Started cases come first, by wheels-in, and then the rest by plan.
  const sortedCases = sortBy(
    cases,
    ({inRoomAt}) => !inRoomAt,
    ({inRoomAt, plannedStart}) => inRoomAt ?? plannedStart,
    ({id}) => id,
  );

  return sortedCases.map(input => {
    const isActive = !isInactive(input);
    const surgeonCases = casesBySurgeon.get(input.surgeonId) ?? [];
    const roomPredecessor = isActive
      ? latestByRoom.get(input.roomId)
      : undefined;
    const surgeonPredecessor = isActive
      ? findSurgeonPredecessor(input, surgeonCases)
      : undefined;

    const plannedStart = Date.parse(input.plannedStart);
    const roomReady = roomPredecessor
      ? roomPredecessor.expectedEnd + settings.turnoverTargetMin * MINUTE_MS
      : plannedStart;
    const surgeonReady = surgeonPredecessor
      ? surgeonPredecessor.expectedEnd + SURGEON_TURNOVER_MIN * MINUTE_MS
      : plannedStart;
    const bothReady = Math.max(roomReady, surgeonReady);
    const isLive = [
      input.checkedInAt,
      roomPredecessor?.isLive,
      surgeonPredecessor?.isLive,
    ].some(Boolean);
    const expected = computeExpectedSpan(
      input,
      isLive ? Math.max(plannedStart, bothReady) : plannedStart,
      now,
    );

    if (isActive) {
      const predecessor = {
        id: input.id,
        roomId: input.roomId,
        expectedEnd: expected.end,
        isLive,
      };
      latestByRoom.set(input.roomId, predecessor);
      casesBySurgeon.set(input.surgeonId, [predecessor, ...surgeonCases]);
    }
    return {
      ...input,
      surgeonReadyAt: toInstant(surgeonReady),
      roomReadyAt: toInstant(roomReady),
      targetCheckInAt: toInstant(bothReady - settings.prepLeadMin * MINUTE_MS),
      expectedStart: toInstant(expected.start),
      expectedEnd: toInstant(expected.end),
    };
  });
}
