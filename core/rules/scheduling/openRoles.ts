import type {Assignment, CaseRecord} from '../../api/schemas/cases';
import type {TeamRole} from '../../api/schemas/members';
import {groupBy} from '../../collections';
import {
  findConcurrentSpans,
  mergeSpans,
  subtractSpans,
  type Span,
} from '../spans';
import {getFullTeam, type Booking} from './reservations';

export type OpenRole = Pick<Assignment, 'role' | 'fromMin' | 'toMin'>;
type StaffedCase = Pick<Booking, 'surgeonId' | 'assignments' | 'plannedMin'> &
  Pick<CaseRecord, 'requiredRoles'>;

/** Returns, in minutes from the start, when each person works hands-on in `role`. */
function getCoveredMinutes(booking: StaffedCase, role: TeamRole): Span[] {
  const handsOn = getFullTeam(booking).filter(
    assignment => assignment.role === role && !assignment.supervising,
  );
  return [...groupBy(handsOn, ({memberId}) => memberId).values()].flatMap(
    assignments =>
      mergeSpans(
        assignments.map(({fromMin, toMin}) => ({
          start: fromMin,
          end: toMin ?? booking.plannedMin,
        })),
      ),
  );
}

/** Returns each part of the case for which a required role has nobody. A role that is required twice needs two people. */
export function findOpenRoles(booking: StaffedCase): OpenRole[] {
  const {requiredRoles, plannedMin} = booking;
  return requiredRoles.flatMap((role, index) => {
    const neededCount = requiredRoles
      .slice(0, index + 1)
      .filter(other => other === role).length;
    const staffedMinutes = findConcurrentSpans(
      getCoveredMinutes(booking, role),
      neededCount,
    );
    return subtractSpans([{start: 0, end: plannedMin}], staffedMinutes).map(
      ({start, end}) => ({
        role,
        fromMin: start,
        toMin: end < plannedMin ? end : null,
      }),
    );
  });
}
