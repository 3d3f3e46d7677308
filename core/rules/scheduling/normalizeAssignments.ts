import {createFieldError} from '../../api/ApiError';
import type {Assignment} from '../../api/schemas/cases';

export function isDuplicateAssignment(
  first: Assignment,
  second: Assignment,
): boolean {
  return (
    first.memberId === second.memberId &&
    first.role === second.role &&
    first.fromMin < (second.toMin ?? Infinity) &&
    second.fromMin < (first.toMin ?? Infinity)
  );
}

/**
 * Validates `assignments` for a case of `plannedMin`. One that reaches the planned end becomes
 * open-ended, so that it follows an overrun.
 */
export function normalizeAssignments(
  assignments: readonly Assignment[],
  plannedMin: number,
): Assignment[] {
  return assignments.map((assignment, index) => {
    const {memberId, role, supervising, fromMin, toMin} = assignment;
    if (fromMin >= plannedMin) {
      throw createFieldError(
        'assignments',
        `A relief starts ${fromMin} min in, but the case lasts ${plannedMin} min.`,
      );
    }
    if (
      assignments
        .slice(0, index)
        .some(earlier => isDuplicateAssignment(earlier, assignment))
    ) {
      throw createFieldError(
        'assignments',
        'The same person is on the team twice in one role.',
      );
    }
    return {
      memberId,
      role,
      supervising,
      fromMin,
      toMin: toMin !== null && toMin < plannedMin ? toMin : null,
    };
  });
}
