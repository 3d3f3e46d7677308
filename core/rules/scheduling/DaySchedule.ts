import type {
  Absence,
  DayAvailability,
  StaffMember,
} from '../../api/schemas/availability';
import type {CaseSummary} from '../../api/schemas/cases';
import type {Facility, Room} from '../../api/schemas/facility';
import {indexById} from '../../collections';
import {isInactive} from '../caseStates';
import type {Span} from '../spans';
import {getDaySpan} from '../zonedTime';

/** Everything that advice, fixes and staffing need to know about one facility day. */
export type DaySchedule = Pick<
  Facility,
  'timezone' | 'prepLeadMin' | 'turnoverTargetMin' | 'supervisionLimit'
> & {
  date: string;
  span: Span;
  now: number;
  /** Without cancelled and no-show cases. */
  cases: readonly CaseSummary[];
  rooms: readonly Room[];
  staff: ReadonlyMap<string, StaffMember>;
  absences: readonly Absence[];
};

type DayParts = {
  facility: Facility;
  date: string;
  now: number;
  cases: readonly CaseSummary[];
  rooms: readonly Room[];
  availability: DayAvailability;
};

export function buildDaySchedule({
  facility,
  date,
  now,
  cases,
  rooms,
  availability,
}: DayParts): DaySchedule {
  const {timezone, prepLeadMin, turnoverTargetMin, supervisionLimit} = facility;
  return {
    timezone,
    prepLeadMin,
    turnoverTargetMin,
    supervisionLimit,
    date,
    span: getDaySpan(date, timezone),
    now,
    cases: cases.filter(summary => !isInactive(summary)),
    rooms,
    staff: indexById(availability.staff),
    absences: availability.absences,
  };
}
