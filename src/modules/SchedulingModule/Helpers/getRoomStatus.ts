import type {Status} from '@components/StatusChip';
import type {CaseSummary} from '@core/api/schemas/cases';
import {isRunning, isUpcoming} from '@core/rules/caseStates';
import type {DaySchedule} from '@core/rules/scheduling/DaySchedule';
import {HOUR_MS, MINUTE_MS} from '@core/rules/spans';
import formatMinutes from '@helpers/formatMinutes';
import translate from '@locales/translate';
import getEndDelayMin from './getEndDelayMin';

export const MIN_SHOWN_DELAY_MIN = 5;

/** `cases` are one room's, in running order. */
export default function getRoomStatus(
  cases: readonly CaseSummary[],
  {span, now}: DaySchedule,
): Status {
  const running = cases.find(isRunning);
  const next = cases.find(isUpcoming);
  const lastOutAt = cases.filter(({outRoomAt}) => outRoomAt).at(-1)?.outRoomAt;
  if (cases.length === 0 || now < span.start || now >= span.end) {
    return {
      tone: 'neutral',
      icon: 'calendar-blank-outline',
      label:
        cases.length === 0
          ? translate('booking.free')
          : translate('cases.count', {count: cases.length}),
    };
  }
  const current = running ?? next;
  if (!current) {
    return {
      tone: 'success',
      icon: 'check-all',
      label: translate('cases.section.finished'),
    };
  }
  const turnoverMin = lastOutAt
    ? (now - Date.parse(lastOutAt)) / MINUTE_MS
    : undefined;
  if (
    !running &&
    turnoverMin !== undefined &&
    Date.parse(current.expectedStart) - now < HOUR_MS
  ) {
    return {
      tone: 'neutral',
      icon: 'broom',
      label: translate('board.turnoverFor', {
        duration: formatMinutes(Math.max(0, turnoverMin)),
      }),
    };
  }
  const delayMin = getEndDelayMin(current);
  if (delayMin >= MIN_SHOWN_DELAY_MIN) {
    return {
      tone: 'warning',
      icon: 'clock-alert-outline',
      label: translate('board.behind', {duration: formatMinutes(delayMin)}),
    };
  }
  if (
    current.state === 'scheduled' &&
    now - Date.parse(current.plannedStart) >= MIN_SHOWN_DELAY_MIN * MINUTE_MS
  ) {
    return {
      tone: 'warning',
      icon: 'account-clock-outline',
      label: translate('board.notCheckedIn'),
    };
  }
  return {tone: 'success', icon: 'check', label: translate('board.onTime')};
}
