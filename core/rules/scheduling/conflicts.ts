import type {CaseRecord, Conflict, ConflictKind} from '../../api/schemas/cases';
import {getBoundingSpan, sumMinutes, toInstant} from '../spans';
import {findReservedOverlaps, type Overlap, type Schedule} from './overlaps';
import type {Booking} from './reservations';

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

export function toConflictFacts({
  spans,
  ...subject
}: Overlap): Omit<Conflict, 'key'> {
  const {start, end} = getBoundingSpan(spans);
  return {
    ...subject,
    from: toInstant(start),
    to: toInstant(end),
    overlapMin: sumMinutes(spans),
  };
}

export function hasConflict(
  booking: Booking,
  schedule: Schedule,
  now: number,
): boolean {
  return findReservedOverlaps(booking, schedule, now).length > 0;
}

/** Returns everything that blocks `booking` at time `now` unless an admin confirms it. */
export function findConflicts(
  booking: Booking,
  schedule: Schedule,
  now: number,
): Conflict[] {
  const overlaps = findReservedOverlaps(booking, schedule, now);
  if (overlaps.length === 0) {
    return [];
  }
  // A key includes the conflict's length, so that a longer one needs a new confirmation. It is
  // measured as if running cases never ended, so that the passing of time does not change it.
  const keyMinutes = new Map(
    findReservedOverlaps(booking, schedule, DISTANT_FUTURE).map(overlap => [
      getSubjectKey(overlap),
      sumMinutes(overlap.spans),
    ]),
  );
  return overlaps.map(overlap => {
    const subjectKey = getSubjectKey(overlap);
    return {
      ...toConflictFacts(overlap),
      key: `${subjectKey}/${keyMinutes.get(subjectKey) ?? 0}`,
    };
  });
}

function parseKey(key: string): [subjectKey: string, minutes: number] {
  const [subjectKey = '', minutes] = key.split('/');
  return [subjectKey, Number(minutes)];
}

/** True if each conflict has a key in `confirmedKeys` that was issued when it was at least as long. */
export function areConfirmedBy(
  conflicts: readonly Conflict[],
  confirmedKeys: readonly string[],
): boolean {
  const confirmedMinutes = new Map(confirmedKeys.map(parseKey));
  return conflicts
    .map(({key}) => parseKey(key))
    .every(
      ([subjectKey, minutes]) =>
        minutes <= (confirmedMinutes.get(subjectKey) ?? -1),
    );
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
