import {groupBy, sortBy} from '@core/collections';
import type {SolvePacking} from './runWithSolver';
import type {StaffingPlan, StaffingProblem, Task} from './types';

type Choice = {task: Task; memberId: string; variableIndex: number};

/** Returns the largest groups of `choices` that take place at one instant. */
function findConcurrentGroups(choices: readonly Choice[]): Choice[][] {
  const starts = sortBy(
    [...new Set(choices.map(({task}) => task.span.start))],
    start => start,
  );
  return starts
    .map(start =>
      choices.filter(
        ({task}) => task.span.start <= start && start < task.span.end,
      ),
    )
    .filter(
      (group, index) =>
        group.length > 1 &&
        group.some(
          ({task}) => task.span.end <= (starts[index + 1] ?? Infinity),
        ),
    );
}

/** Fills as many tasks as can be filled, keeping as much of `preferredPlan` as it easily can. */
export async function maximizeFilledTasks(
  {tasks, supervisionLimit}: StaffingProblem,
  preferredPlan: StaffingPlan,
  solve: SolvePacking,
  timeShare: number,
): Promise<{plan: StaffingPlan; isOptimal: boolean}> {
  if (
    tasks.every(
      task => preferredPlan.has(task) || task.candidateIds.length === 0,
    )
  ) {
    return {plan: preferredPlan, isOptimal: true};
  }
  const choices = tasks
    .flatMap(task => task.candidateIds.map(memberId => ({task, memberId})))
    .map((choice, variableIndex) => ({...choice, variableIndex}));
  const oneMemberPerTask = [...groupBy(choices, ({task}) => task).values()].map(
    group => ({
      terms: group.map(({variableIndex}) => ({variableIndex, coefficient: 1})),
      capacity: 1,
    }),
  );
  // Hands-on work takes all of a member's attention, and supervising takes one share of it.
  const oneTaskAtATime = [
    ...groupBy(choices, ({memberId}) => memberId).values(),
  ]
    .flatMap(findConcurrentGroups)
    .map(group => ({
      terms: group.map(({variableIndex, task}) => ({
        variableIndex,
        coefficient: task.supervising ? 1 : supervisionLimit,
      })),
      capacity: supervisionLimit,
    }));

  // One more filled task outweighs every preference and the tolerance together.
  const taskWeight = 2 * tasks.length + 1;
  const weights = choices.map(
    ({task, memberId}) =>
      taskWeight + Number(preferredPlan.get(task) === memberId),
  );
  const {chosenIndexes, isOptimal} = await solve(
    {
      weights,
      constraints: [...oneMemberPerTask, ...oneTaskAtATime],
      weightTolerance: tasks.length,
    },
    timeShare,
  );
  const plan = new Map(
    choices
      .filter(({variableIndex}) => chosenIndexes.has(variableIndex))
      .map(({task, memberId}) => [task, memberId]),
  );
  return {
    plan: plan.size > preferredPlan.size ? plan : preferredPlan,
    isOptimal,
  };
}
