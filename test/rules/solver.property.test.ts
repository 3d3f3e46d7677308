import {hasOverlap, HOUR_MS} from '@core/rules/spans';
import {assignRoomLists} from '@server/modules/staffing/solver/assignRoomLists';
import {maximizeFilledTasks} from '@server/modules/staffing/solver/maximizeFilledTasks';
import {runWithSolver} from '@server/modules/staffing/solver/runWithSolver';
import fc from 'fast-check';
import {expect, test} from 'vitest';

const MEMBER_IDS = ['a', 'b', 'c'];

const taskArbitrary = fc
  .record({
    start: fc.nat(8),
    length: fc.integer({min: 1, max: 4}),
    roomId: fc.constantFrom('1', '2', '3'),
    candidateIds: fc.subarray(MEMBER_IDS),
  })
  .map(({start, length, ...task}) => ({
    ...task,
    supervising: false,
    span: {start: start * HOUR_MS, end: (start + length) * HOUR_MS},
  }));

function canTake(chosen, task, memberId) {
  return (
    task.candidateIds.includes(memberId) &&
    !chosen.some(
      ([other, otherId]) =>
        other !== task &&
        otherId === memberId &&
        hasOverlap(other.span, task.span),
    )
  );
}

function searchExhaustively([task, ...remainingTasks], chosen = []) {
  if (!task) {
    return chosen.length;
  }
  const extensions = MEMBER_IDS.filter(memberId =>
    canTake(chosen, task, memberId),
  ).map(memberId => [...chosen, [task, memberId]]);
  return Math.max(
    ...[chosen, ...extensions].map(next =>
      searchExhaustively(remainingTasks, next),
    ),
  );
}

test('the solver fills as many roles as exhaustive search, without a conflict', async () => {
  let improvedCount = 0;
  await runWithSolver(solve =>
    fc.assert(
      fc.asyncProperty(
        fc.array(taskArbitrary, {minLength: 4, maxLength: 8}),
        async tasks => {
          const problem = {tasks, workloads: new Map(), supervisionLimit: 4};
          const preferredPlan = await assignRoomLists(problem, solve);
          const chosen = [
            ...(await maximizeFilledTasks(problem, preferredPlan, solve, 1))
              .plan,
          ];
          improvedCount += Number(chosen.length > preferredPlan.size);
          expect(
            chosen.every(([task, memberId]) => canTake(chosen, task, memberId)),
          ).toBe(true);
          expect(chosen).toHaveLength(searchExhaustively(tasks));
        },
      ),
      {numRuns: 150},
    ),
  );
  expect(improvedCount).toBeGreaterThan(0);
});
