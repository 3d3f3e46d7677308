import type {CaseSummary} from '../../api/schemas/cases';
import {indexById} from '../../collections';
import {getTeamMemberIds} from '../access';
import {hasOverlap, type Span} from '../spans';
import {findShiftAdvice, getExpectedSpan, type Advice} from './advice';
import {getSubjectKey} from './conflicts';
import type {DaySchedule} from './DaySchedule';
import {findOpenRoles} from './openRoles';
import {findOverlaps, type Overlap} from './overlaps';
import {getPlannedSpan, getReservedSpans} from './reservations';

/** What needs attention on one case of the board. */
export type CaseIssues = {
  summary: CaseSummary;
  conflicts: (Overlap & {isConfirmed: boolean})[];
  advice: Advice[];
  deactivatedMemberIds: string[];
};

function memoizeSpans(
  day: DaySchedule,
  getSpans: (summary: CaseSummary) => Span[],
): (summary: CaseSummary) => Span[] {
  const spansById = new Map(
    day.cases.map(summary => [summary.id, getSpans(summary)]),
  );
  return ({id}) => spansById.get(id) ?? [];
}

/** Returns the members whom the forecast, but not the plan, keeps past their shift. */
function findOvertime(summary: CaseSummary, day: DaySchedule): Advice[] {
  const offShiftAsPlanned = findShiftAdvice(
    summary,
    getPlannedSpan(summary),
    day,
  ).map(({memberId}) => memberId);
  return findShiftAdvice(summary, getExpectedSpan(summary), day).filter(
    ({memberId, side}) =>
      side !== 'before' && !offShiftAsPlanned.includes(memberId),
  );
}

/** Returns the unfinished cases that have a conflict, a forecast clash, an open role or a deactivated member. */
export function findDayIssues(day: DaySchedule): CaseIssues[] {
  const casesById = indexById(day.cases);
  const getReserved = memoizeSpans(day, summary =>
    getReservedSpans(summary, day.now),
  );
  const getExpected = memoizeSpans(day, summary => [getExpectedSpan(summary)]);

  function findCaseIssues(summary: CaseSummary): CaseIssues {
    const confirmedKeys = summary.confirmedConflicts.map(getSubjectKey);
    const conflicts: CaseIssues['conflicts'] = [];
    const clashes = new Map(
      findOverlaps(summary, day, getExpected).map(overlap => [
        getSubjectKey(overlap),
        overlap,
      ]),
    );
    for (const overlap of findOverlaps(summary, day, getReserved)) {
      const key = getSubjectKey(overlap);
      const other = casesById.get(overlap.caseId ?? '');
      const isConfirmed = confirmedKeys.includes(key);
      // An overlap that only an overrun causes was never booked, so it is reported as a forecast clash.
      if (
        isConfirmed ||
        !other ||
        hasOverlap(getPlannedSpan(summary), getPlannedSpan(other))
      ) {
        conflicts.push({...overlap, isConfirmed});
        clashes.delete(key);
      } else if (!clashes.has(key)) {
        clashes.set(key, overlap);
      }
    }
    const comingClashes = [...clashes.values()].filter(
      ({caseId = '', spans}) => {
        const other = casesById.get(caseId);
        // The case that is kept waiting reports the clash. Within one room, the list simply runs late.
        const isKeptWaiting =
          !other ||
          (other.roomId !== summary.roomId &&
            other.expectedStart <= summary.expectedStart);
        return isKeptWaiting && spans.some(({end}) => end > day.now);
      },
    );
    return {
      summary,
      conflicts,
      advice: [
        ...comingClashes.map(overlap => ({
          type: 'forecast_clash' as const,
          overlap,
        })),
        ...findOpenRoles(summary).map(openRole => ({
          type: 'open_role' as const,
          ...openRole,
        })),
        ...findOvertime(summary, day),
      ],
      deactivatedMemberIds: getTeamMemberIds(summary).filter(
        id => day.staff.get(id)?.active === false,
      ),
    };
  }

  return day.cases
    .filter(({state}) => state !== 'completed')
    .map(findCaseIssues)
    .filter(
      ({conflicts, advice, deactivatedMemberIds}) =>
        conflicts.length + advice.length + deactivatedMemberIds.length > 0,
    );
}
