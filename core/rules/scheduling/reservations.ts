import type {Assignment, CaseRecord} from '../../api/schemas/cases';
import type {TeamRole} from '../../api/schemas/members';
import {isInactive} from '../caseStates';
import {
  createSpan,
  mergeSpans,
  MINUTE_MS,
  parseSpan,
  type Span,
} from '../spans';

/** How far past now an overrunning case keeps its room and team. */
const OVERRUN_RESERVATION_MS = 15 * MINUTE_MS;

export type CaseTiming = Pick<
  CaseRecord,
  | 'state'
  | 'plannedStart'
  | 'plannedMin'
  | 'inRoomAt'
  | 'outRoomAt'
  | 'estimatedEndAt'
>;

/** What the scheduling rules need to know of a saved case or a draft. */
export type Booking = CaseTiming &
  Pick<CaseRecord, 'id' | 'patientId' | 'surgeonId' | 'roomId'> & {
    assignments: readonly Assignment[];
  };

export type MemberReservation = {
  memberId: string;
  supervising: boolean;
  spans: Span[];
};

export function getPlannedSpan({
  plannedStart,
  plannedMin,
}: Pick<CaseTiming, 'plannedStart' | 'plannedMin'>): Span {
  return createSpan(plannedStart, plannedMin);
}

/** Returns when a case that entered the room at `inRoomAt` should end. The result may be in the past. */
export function getEstimatedEnd(
  {estimatedEndAt, plannedMin}: CaseTiming,
  inRoomAt: string,
): number {
  return estimatedEndAt
    ? Date.parse(estimatedEndAt)
    : createSpan(inRoomAt, plannedMin).end;
}

/** Returns the spans for which a case reserves its room, patient and surgeon. A running case has two. */
export function getReservedSpans(timing: CaseTiming, now: number): Span[] {
  const {inRoomAt, outRoomAt} = timing;
  if (isInactive(timing)) {
    return [];
  }
  if (!inRoomAt) {
    return [getPlannedSpan(timing)];
  }
  if (outRoomAt) {
    return [parseSpan(inRoomAt, outRoomAt)];
  }
  const estimatedEnd = getEstimatedEnd(timing, inRoomAt);
  const end = estimatedEnd > now ? estimatedEnd : now + OVERRUN_RESERVATION_MS;
  return [getPlannedSpan(timing), {start: Date.parse(inRoomAt), end}];
}

/** Returns the part of `caseSpan` that an assignment covers. */
export function getAssignedSpan(
  caseSpan: Span,
  {fromMin, toMin}: Pick<Assignment, 'fromMin' | 'toMin'>,
): Span {
  return {
    start: caseSpan.start + fromMin * MINUTE_MS,
    end:
      toMin === null
        ? caseSpan.end
        : Math.min(caseSpan.end, caseSpan.start + toMin * MINUTE_MS),
  };
}

export function createWholeCaseSlot(
  role: TeamRole,
): Omit<Assignment, 'memberId'> {
  return {role, supervising: false, fromMin: 0, toMin: null};
}

/** Returns the assignments of `booking`, preceded by one for its surgeon. */
export function getFullTeam({
  surgeonId,
  assignments,
}: Pick<Booking, 'surgeonId' | 'assignments'>): Assignment[] {
  return [
    {
      memberId: surgeonId,
      ...createWholeCaseSlot('surgeon'),
    },
    ...assignments,
  ];
}

export function getMemberReservations(
  booking: Booking,
  caseSpans: readonly Span[],
): MemberReservation[] {
  return getFullTeam(booking).map(assignment => ({
    memberId: assignment.memberId,
    supervising: assignment.supervising,
    spans: mergeSpans(
      caseSpans.map(caseSpan => getAssignedSpan(caseSpan, assignment)),
    ),
  }));
}
