import type {StaffMember} from '../../api/schemas/availability';
import type {Assignment} from '../../api/schemas/cases';
import {groupBy, sortBy} from '../../collections';
import {getTeamMemberIds} from '../access';
import {findShiftAdvice, getExpectedSpan, type Advice} from './advice';
import type {DaySchedule} from './DaySchedule';
import {findOverlaps, findReservedOverlaps, type Overlap} from './overlaps';
import {
  getAssignedSpan,
  getMemberReservations,
  getPlannedSpan,
  getReservedSpans,
  type Booking,
} from './reservations';
import {getShiftSpans} from './shifts';

/** A position on a case's team, without the person. */
export type TeamSlot = Omit<Assignment, 'memberId'>;

export type Candidate = {
  member: StaffMember;
  /** What assigning the member would conflict with. */
  overlaps: Overlap[];
  shiftAdvice: (Advice & {type: 'off_shift'}) | undefined;
  /** A case that only the forecast says the member will still be in. */
  forecastClash: Overlap | undefined;
  /** The start of the member's next case or the end of their shift, if either is on this day. */
  freeUntil: number | undefined;
};

/** Someone who joined with the facility code is not suggested until an admin confirms them. */
export function isSuggestible(
  member: StaffMember,
  role: TeamSlot['role'],
): boolean {
  return member.active && member.confirmed && member.role === role;
}

/** Rates the members that pass `filter` for `slot` of `booking`: those free and on shift first, those with a conflict last. */
export function rankCandidates(
  booking: Booking,
  slot: TeamSlot,
  day: DaySchedule,
  filter: (member: StaffMember) => boolean,
): Candidate[] {
  const staff = [...day.staff.values()].filter(filter);
  const staffIds = new Set(staff.map(({id}) => id));
  // One check with everyone assigned costs far less than one check per member.
  const trial = {
    ...booking,
    surgeonId: '',
    assignments: staff.map(({id}) => ({...slot, memberId: id})),
  };
  const plannedSpan = getPlannedSpan(booking);
  const slotEnd = getAssignedSpan(plannedSpan, slot).end;
  const overlaps = groupBy(
    findReservedOverlaps(trial, day, day.now),
    ({memberId}) => memberId,
  );
  const expectedSpans = new Map(
    day.cases.map(summary => [summary.id, getExpectedSpan(summary)]),
  ).set(booking.id, plannedSpan);
  const forecastClashes = groupBy(
    findOverlaps<Booking>(trial, day, ({id}) => [
      expectedSpans.get(id) ?? plannedSpan,
    ]),
    ({memberId}) => memberId,
  );
  const shiftAdvice = groupBy(
    findShiftAdvice(trial, plannedSpan, day),
    ({memberId}) => memberId,
  );
  const reservations = groupBy(
    day.cases
      .filter(
        other =>
          other.id !== booking.id &&
          getTeamMemberIds(other).some(id => staffIds.has(id)),
      )
      .flatMap(other =>
        getMemberReservations(other, getReservedSpans(other, day.now)),
      ),
    ({memberId}) => memberId,
  );

  const candidates = staff.map(member => {
    const caseStarts =
      reservations
        .get(member.id)
        ?.flatMap(({spans}) => spans.map(({start}) => start)) ?? [];
    const limits = [
      ...caseStarts,
      ...getShiftSpans(member).map(({end}) => end),
    ].filter(time => time >= slotEnd && time < day.span.end);
    return {
      member,
      overlaps: overlaps.get(member.id) ?? [],
      shiftAdvice: shiftAdvice.get(member.id)?.[0],
      forecastClash: forecastClashes
        .get(member.id)
        ?.find(({kind}) => kind === 'member'),
      freeUntil: limits.length > 0 ? Math.min(...limits) : undefined,
    };
  });
  return sortBy(
    candidates,
    candidate => candidate.overlaps.length > 0,
    candidate => candidate.shiftAdvice !== undefined,
    candidate => candidate.forecastClash !== undefined,
    ({member}) => !member.confirmed,
  );
}
