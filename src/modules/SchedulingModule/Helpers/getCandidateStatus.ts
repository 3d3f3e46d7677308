import type {Status} from '@components/StatusChip';
import type {Candidate} from '@core/rules/scheduling/candidates';
import {
  getMemberReservations,
  getReservedSpans,
} from '@core/rules/scheduling/reservations';
import {getBoundingSpan} from '@core/rules/spans';
import translate from '@locales/translate';
import type {PlanNames} from '../Hooks/usePlanNames';
import {describeShiftLimit} from './describeAdvice';

/** Says in a few words whether a member is free for a slot, and why not. */
export default function getCandidateStatus(
  {member, overlaps, shiftAdvice, forecastClash, freeUntil}: Candidate,
  names: PlanNames,
  now: number,
): Status {
  const other = names.getCase(overlaps[0]?.caseId);
  if (!member.active) {
    return {
      tone: 'danger',
      icon: 'account-off-outline',
      label: translate('roster.deactivated'),
    };
  }
  if (overlaps.some(({kind}) => kind === 'time_off')) {
    return {
      tone: 'danger',
      icon: 'calendar-remove-outline',
      label: translate('roster.timeOff'),
    };
  }
  if (other) {
    const reservations = getMemberReservations(
      other,
      getReservedSpans(other, now),
    ).filter(({memberId}) => memberId === member.id);
    const {end} = getBoundingSpan(reservations.flatMap(({spans}) => spans));
    return {
      tone: 'danger',
      icon: 'alert',
      label: translate('booking.busyUntil', {
        room: other.roomName,
        time: names.formatTime(end),
      }),
    };
  }
  if (overlaps.length > 0) {
    return {
      tone: 'danger',
      icon: 'alert',
      label: translate('booking.atSupervisionLimit'),
    };
  }
  if (shiftAdvice) {
    return {
      tone: 'warning',
      icon: 'clock-outline',
      label: describeShiftLimit(shiftAdvice, names),
    };
  }
  if (forecastClash) {
    return {
      tone: 'warning',
      icon: 'clock-alert-outline',
      label: translate('booking.expectedIn', {
        room: names.getCase(forecastClash.caseId)?.roomName ?? '',
      }),
    };
  }
  return {
    tone: 'success',
    icon: 'check',
    label: freeUntil
      ? translate('booking.freeUntil', {time: names.formatTime(freeUntil)})
      : translate('booking.free'),
  };
}
