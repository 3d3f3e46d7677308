import type {CaseRecord, CaseSummary, Forecast} from '../../api/schemas/cases';
import {isUpcoming} from '../caseStates';
import {getBoundingSpan, MINUTE_MS, parseSpan, type Span} from '../spans';
import {getSubjectKey} from './conflicts';
import type {DaySchedule} from './DaySchedule';
import {forecastDay, SURGEON_TURNOVER_MIN} from './forecast';
import {findOpenRoles, type OpenRole} from './openRoles';
import {findOverlaps, findReservedOverlaps, type Overlap} from './overlaps';
import {
  getMemberReservations,
  getPlannedSpan,
  getReservedSpans,
  type Booking,
} from './reservations';
import {findOffShiftSpans} from './shifts';

/** Something that the admin should know about a plan, but that never blocks it. */
export type Advice =
  | {
      type: 'short_turnover' | 'short_surgeon_gap';
      caseId: string;
      gapMin: number;
    }
  | {
      type: 'off_shift';
      memberId: string;
      side: 'before' | 'after' | 'whole';
      span: Span;
    }
  | ({type: 'open_role'} & OpenRole)
  | {type: 'forecast_clash'; overlap: Overlap}
  | {type: 'past_start'};

export function getExpectedSpan({expectedStart, expectedEnd}: Forecast): Span {
  return parseSpan(expectedStart, expectedEnd);
}

export function findGapAdvice(draft: Booking, day: DaySchedule): Advice[] {
  const own = getPlannedSpan(draft);
  return day.cases.flatMap((other): Advice[] => {
    const isSameRoom = other.roomId === draft.roomId;
    const isSameSurgeon = other.surgeonId === draft.surgeonId;
    if (other.id === draft.id || !(isSameRoom || isSameSurgeon)) {
      return [];
    }
    const {start, end} = getBoundingSpan(getReservedSpans(other, day.now));
    const gapMin = Math.floor(
      Math.max(own.start - end, start - own.end) / MINUTE_MS,
    );
    if (gapMin < 0) {
      return [];
    }
    if (isSameRoom && gapMin < day.turnoverTargetMin) {
      return [{type: 'short_turnover', caseId: other.id, gapMin}];
    }
    return isSameSurgeon && gapMin < SURGEON_TURNOVER_MIN
      ? [{type: 'short_surgeon_gap', caseId: other.id, gapMin}]
      : [];
  });
}

export function findShiftAdvice(
  booking: Booking,
  caseSpan: Span,
  day: DaySchedule,
): (Advice & {type: 'off_shift'})[] {
  return getMemberReservations(booking, [caseSpan]).flatMap(
    ({memberId, spans}) => {
      const member = day.staff.get(memberId);
      const [span] = member ? findOffShiftSpans(member, spans) : [];
      if (!span) {
        return [];
      }
      const assigned = getBoundingSpan(spans);
      if (span.start > assigned.start) {
        return {type: 'off_shift', memberId, span, side: 'after'};
      }
      return {
        type: 'off_shift',
        memberId,
        span,
        side: span.end < assigned.end ? 'before' : 'whole',
      };
    },
  );
}

function findForecastAdvice(draft: CaseRecord, day: DaySchedule): Advice[] {
  const cases: CaseSummary[] = forecastDay(
    [...day.cases.filter(({id}) => id !== draft.id), draft],
    day,
    day.now,
  );
  const conflictKeys = findReservedOverlaps(draft, day, day.now).map(
    getSubjectKey,
  );
  return cases
    .filter(({id}) => id === draft.id)
    .flatMap(forecast =>
      findOverlaps(forecast, {...day, cases}, summary => [
        getExpectedSpan(summary),
      ]),
    )
    .filter(overlap => !conflictKeys.includes(getSubjectKey(overlap)))
    .map(overlap => ({type: 'forecast_clash', overlap}));
}

export function findAdvice(draft: CaseRecord, day: DaySchedule): Advice[] {
  const plannedSpan = getPlannedSpan(draft);
  const isInPast =
    isUpcoming(draft) && plannedSpan.start + MINUTE_MS <= day.now;
  return [
    ...findGapAdvice(draft, day),
    ...findShiftAdvice(draft, plannedSpan, day),
    ...findOpenRoles(draft).map(openRole => ({
      type: 'open_role' as const,
      ...openRole,
    })),
    ...findForecastAdvice(draft, day),
    ...(isInPast ? [{type: 'past_start' as const}] : []),
  ];
}
