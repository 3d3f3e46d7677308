import type {Absence} from '../../api/schemas/availability';
import type {ConflictKind} from '../../api/schemas/cases';
import {getTeamMemberIds} from '../access';
import {
  findConcurrentSpans,
  hasOverlap,
  intersectSpans,
  mergeSpans,
  parseSpan,
  type Span,
} from '../spans';
import {
  getMemberReservations,
  getReservedSpans,
  type Booking,
  type MemberReservation,
} from './reservations';

/** Everything a booking can collide with. `cases` may include the booking's own saved copy. */
export type Schedule<Case extends Booking = Booking> = {
  cases: readonly Case[];
  absences: readonly Pick<Absence, 'memberId' | 'startsAt' | 'endsAt'>[];
  supervisionLimit: number;
};

export type Overlap = {
  kind: ConflictKind;
  caseId?: string;
  memberId?: string;
  spans: Span[];
};

type ReservedCase = {
  booking: Booking;
  spans: Span[];
  members: MemberReservation[];
};

function getMemberSpans(
  {members}: ReservedCase,
  memberId: string,
  supervising?: boolean,
): Span[] {
  return members
    .filter(reservation => reservation.memberId === memberId)
    .filter(
      reservation =>
        supervising === undefined || reservation.supervising === supervising,
    )
    .flatMap(({spans}) => spans);
}

/** A member is double-booked while in both cases, unless they only supervise both. */
function findDoubleBookedSpans(
  own: ReservedCase,
  other: ReservedCase,
  memberId: string,
): Span[] {
  return mergeSpans([
    ...intersectSpans(
      getMemberSpans(own, memberId, false),
      getMemberSpans(other, memberId),
    ),
    ...intersectSpans(
      getMemberSpans(own, memberId, true),
      getMemberSpans(other, memberId, false),
    ),
  ]);
}

function findCaseOverlaps(own: ReservedCase, other: ReservedCase): Overlap[] {
  const caseId = other.booking.id;
  const overlaps: Overlap[] = [];
  if (own.booking.roomId === other.booking.roomId) {
    overlaps.push({
      kind: 'room',
      caseId,
      spans: intersectSpans(own.spans, other.spans),
    });
  }
  if (own.booking.patientId === other.booking.patientId) {
    overlaps.push({
      kind: 'patient',
      caseId,
      spans: intersectSpans(own.spans, other.spans),
    });
  }
  for (const memberId of getTeamMemberIds(own.booking)) {
    if (other.members.some(reservation => reservation.memberId === memberId)) {
      overlaps.push({
        kind: 'member',
        caseId,
        memberId,
        spans: findDoubleBookedSpans(own, other, memberId),
      });
    }
  }
  return overlaps;
}

function findMemberOverlaps(
  own: ReservedCase,
  others: readonly ReservedCase[],
  memberId: string,
  schedule: Schedule,
): Overlap[] {
  const absentSpans = schedule.absences
    .filter(absence => absence.memberId === memberId)
    .map(({startsAt, endsAt}) => parseSpan(startsAt, endsAt));
  const supervisedSpans = others.flatMap(other =>
    mergeSpans(getMemberSpans(other, memberId, true)),
  );
  const spansAtLimit = findConcurrentSpans(
    supervisedSpans,
    schedule.supervisionLimit,
  );
  return [
    {
      kind: 'time_off',
      memberId,
      spans: intersectSpans(getMemberSpans(own, memberId), absentSpans),
    },
    {
      kind: 'supervision',
      memberId,
      spans: intersectSpans(getMemberSpans(own, memberId, true), spansAtLimit),
    },
  ];
}

/**
 * Returns one overlap per kind, other case and member.
 * `getSpans` decides when a case takes place: as reserved, or as forecast.
 */
export function findOverlaps<Case extends Booking>(
  booking: Case,
  schedule: Schedule<Case>,
  getSpans: (booking: Case) => Span[],
): Overlap[] {
  const ownSpans = getSpans(booking);
  const own: ReservedCase = {
    booking,
    spans: ownSpans,
    members: getMemberReservations(booking, ownSpans),
  };
  const others: ReservedCase[] = [];
  for (const other of schedule.cases) {
    const spans = getSpans(other);
    if (
      other.id !== booking.id &&
      spans.some(span => ownSpans.some(ownSpan => hasOverlap(span, ownSpan)))
    ) {
      others.push({
        booking: other,
        spans,
        members: getMemberReservations(other, spans),
      });
    }
  }
  return [
    ...others.flatMap(other => findCaseOverlaps(own, other)),
    ...getTeamMemberIds(booking).flatMap(memberId =>
      findMemberOverlaps(own, others, memberId, schedule),
    ),
  ].filter(({spans}) => spans.length > 0);
}

/** Returns the overlaps of what the cases reserve at time `now`. */
export function findReservedOverlaps(
  booking: Booking,
  schedule: Schedule,
  now: number,
): Overlap[] {
  return findOverlaps(booking, schedule, timing =>
    getReservedSpans(timing, now),
  );
}
