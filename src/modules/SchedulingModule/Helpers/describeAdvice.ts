import type {CaseRecord} from '@core/api/schemas/cases';
import type {Advice} from '@core/rules/scheduling/advice';
import type {OpenRole} from '@core/rules/scheduling/openRoles';
import type {Overlap} from '@core/rules/scheduling/overlaps';
import {
  getAssignedSpan,
  getPlannedSpan,
} from '@core/rules/scheduling/reservations';
import {getBoundingSpan, sumMinutes, type Span} from '@core/rules/spans';
import formatMinutes from '@helpers/formatMinutes';
import joinDetails from '@helpers/joinDetails';
import translate from '@locales/translate';
import {ROLE_LABELS} from '@modules/AccessModule/Helpers/roleLabels';
import type {TimeFormatter} from '@modules/AccessModule/Hooks/useFacilityTime';
import type {PlanNames} from '../Hooks/usePlanNames';

export function describeSlot(
  {role, supervising, fromMin, toMin}: OpenRole & {supervising?: boolean},
  caseSpan: Span,
  time: TimeFormatter,
): string {
  const isPartial = fromMin > 0 || toMin !== null;
  return joinDetails(
    ROLE_LABELS[role],
    supervising && translate('booking.supervisingTag'),
    isPartial && time.formatSpan(getAssignedSpan(caseSpan, {fromMin, toMin})),
  );
}

export function describeShiftLimit(
  {side, span}: Advice & {type: 'off_shift'},
  {formatTime}: TimeFormatter,
): string {
  if (side === 'whole') {
    return translate('booking.offShift');
  }
  return side === 'after'
    ? translate('booking.shiftEnds', {time: formatTime(span.start)})
    : translate('booking.shiftStarts', {time: formatTime(span.end)});
}

function describeClash(
  {kind, caseId, memberId, spans}: Overlap,
  names: PlanNames,
): string {
  const values = {
    name:
      kind === 'patient'
        ? translate('booking.thePatient')
        : names.getMemberName(memberId),
    room: names.getCase(caseId)?.roomName ?? '',
    times: names.formatSpan(getBoundingSpan(spans)),
  };
  switch (kind) {
    case 'room':
      return translate('booking.clash.room', values);
    case 'member':
    case 'patient':
      return translate('booking.clash.member', values);
    case 'time_off':
      return translate('booking.clash.timeOff', values);
    case 'supervision':
      return translate('booking.clash.supervision', values);
  }
}

export function describeAdvice(
  advice: Advice,
  record: CaseRecord,
  names: PlanNames,
): string {
  switch (advice.type) {
    case 'short_turnover':
    case 'short_surgeon_gap': {
      const values = {
        minutes: advice.gapMin,
        name: record.surgeonName,
        procedure: names.getCase(advice.caseId)?.procedureName ?? '',
      };
      return advice.type === 'short_turnover'
        ? translate('booking.advice.turnover', values)
        : translate('booking.advice.surgeonGap', values);
    }
    case 'off_shift': {
      const values = {
        name: names.getMemberName(advice.memberId),
        duration: formatMinutes(sumMinutes([advice.span])),
      };
      const messages = {
        before: translate('booking.advice.beforeShift', values),
        after: translate('booking.advice.afterShift', values),
        whole: translate('booking.advice.outsideShift', values),
      };
      return messages[advice.side];
    }
    case 'open_role':
      return translate('booking.advice.openRole', {
        slot: describeSlot(advice, getPlannedSpan(record), names).toLowerCase(),
      });
    case 'forecast_clash':
      return describeClash(advice.overlap, names);
    case 'past_start':
      return translate('booking.advice.pastStart');
  }
}
