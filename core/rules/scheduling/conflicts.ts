import type {CaseRecord, Conflict, ConflictKind} from '../../api/schemas/cases';
import {getBoundingSpan, sumMinutes, toInstant} from '../spans';
import {findOverlaps, type Schedule} from './overlaps';
import {getReservedSpans, type Booking} from './reservations';

const DISTANT_FUTURE = Date.parse('2300-01-01T00:00:00Z');

type ConflictSubject = {
  kind: ConflictKind;
  caseId?: string | null;
  memberId?: string | null;
};

/** Identifies what a conflict is about, whatever its length. */
export function getSubjectKey({
  kind,
  caseId,
  memberId,
}: ConflictSubject): string {
  return [kind, caseId, memberId].filter(Boolean).join(':');
}

export function hasConflict(
  booking: Booking,
  schedule: Schedule,
  now: number,
): boolean {
  return (
    findOverlaps(booking, schedule, timing => getReservedSpans(timing, now))
      .length > 0
  );
}

/** Returns everything that blocks `booking` at time `now` unless an admin confirms it. */
export function findConflicts(
  booking: Booking,
  schedule: Schedule,
  now: number,
): Conflict[] {
  const overlaps = findOverlaps(booking, schedule, timing =>
    getReservedSpans(timing, now),
  );
  if (overlaps.length === 0) {
    return [];
  }
  // A key includes the conflict's length, so that a longer one needs a new confirmation. It is
  // measured as if running cases never ended, so that the passing of time does not change it.
  const keyMinutes = new Map(
    findOverlaps(booking, schedule, timing =>
      getReservedSpans(timing, DISTANT_FUTURE),
    ).map(overlap => [getSubjectKey(overlap), sumMinutes(overlap.spans)]),
  );
  return overlaps.map(({spans, ...subject}) => {
    const subjectKey = getSubjectKey(subject);
    const {start, end} = getBoundingSpan(spans);
    return {
      ...subject,
      key: `${subjectKey}/${keyMinutes.get(subjectKey) ?? 0}`,
      from: toInstant(start),
      to: toInstant(end),
      overlapMin: sumMinutes(spans),
    };
  });
}

/** True if one of `confirmedKeys` was issued for this conflict when it was at least as long. */
export function isConfirmedBy(
  conflict: Conflict,
  confirmedKeys: readonly string[],
): boolean {
  const [subjectKey, minutes] = conflict.key.split('/');
  return confirmedKeys.some(key => {
    const [confirmedSubjectKey, confirmedMinutes] = key.split('/');
    return (
      confirmedSubjectKey === subjectKey &&
      Number(confirmedMinutes) >= Number(minutes)
    );
  });
}

/**
 * Returns the `conflicts` of an edited case that the edit introduces. A conflict that `savedCase`
 * already had is excluded if it did not move, or if it was confirmed and did not get longer.
 */
export function excludeExistingConflicts(
  conflicts: readonly Conflict[],
  savedCase: Booking & Pick<CaseRecord, 'confirmedConflicts'>,
  schedule: Schedule,
  now: number,
): Conflict[] {
  const savedConflicts = new Map(
    findConflicts(savedCase, schedule, now).map(saved => [
      getSubjectKey(saved),
      saved,
    ]),
  );
  const confirmedSubjectKeys = savedCase.confirmedConflicts.map(getSubjectKey);
  return conflicts.filter(conflict => {
    const subjectKey = getSubjectKey(conflict);
    const saved = savedConflicts.get(subjectKey);
    if (!saved || conflict.overlapMin > saved.overlapMin) {
      return true;
    }
    const hasMoved = conflict.from < saved.from || conflict.to > saved.to;
    return hasMoved && !confirmedSubjectKeys.includes(subjectKey);
  });
}
