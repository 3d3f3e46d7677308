// Builds the plan that people like: each works consecutive cases in one room, and the lists are shared evenly.
import {groupBy, sortBy} from '@core/collections';
import {LIMITS} from '@core/limits';
import {hasOverlap, sumMinutes} from '@core/rules/spans';
import type {SolvePacking} from './runWithSolver';
import type {StaffingPlan, StaffingProblem, Task} from './types';

/** Consecutive tasks in one room, offered to one member. */
type Offer = {memberId: string; tasks: Task[]; weight: number};

// Each weight outranks everything below it.
const TASK_WEIGHT = 1000;
const SAME_ROOM_WEIGHT = 100;
const EVENNESS_WEIGHT = 90;

function getMinutes(tasks: readonly Task[]): number {
  return sumMinutes(tasks.map(({span}) => span));
}

/** Splits each room's tasks into sequences without overlap. A role that is required twice gives two. */
function buildRoomLists(tasks: readonly Task[]): Task[][] {
  const lists: Task[][] = [];
  for (const task of sortBy(tasks, ({span}) => span.start)) {
    const list = lists.find(candidate =>
      candidate.every(
        ({roomId, span}) =>
          roomId === task.roomId && span.end <= task.span.start,
      ),
    );
    if (list) {
      list.push(task);
    } else {
      lists.push([task]);
    }
  }
  return lists;
}

/** Cuts the longest lists into parts until there is one part for each of `memberCount` members. */
function splitLists(lists: readonly Task[][], memberCount: number): Task[][] {
  const splits = lists.map(tasks => ({tasks, partCount: 1}));
  for (
    let spareCount = memberCount - lists.length;
    spareCount > 0;
    spareCount--
  ) {
    const [longest] = sortBy(
      splits.filter(({tasks, partCount}) => partCount < tasks.length),
      ({tasks, partCount}) => -getMinutes(tasks) / partCount,
    );
    if (longest) {
      longest.partCount += 1;
    }
  }
  return splits.flatMap(({tasks, partCount}) => [
    ...groupBy(tasks, task =>
      Math.floor((tasks.indexOf(task) * partCount) / tasks.length),
    ).values(),
  ]);
}

function listOffers(
  lists: readonly Task[][],
  memberId: string,
  plan: StaffingPlan,
  {workloads}: StaffingProblem,
): Offer[] {
  const ownTasks = [...plan]
    .filter(([, assigneeId]) => assigneeId === memberId)
    .map(([task]) => task);
  const {minutes = 0, roomIds = []} = workloads.get(memberId) ?? {};
  const ownRoomIds = [...roomIds, ...ownTasks.map(({roomId}) => roomId)];
  const dayShare = (minutes + getMinutes(ownTasks)) / LIMITS.maxCaseMin;
  return lists.flatMap(list => {
    const tasks = list.filter(
      task =>
        !plan.has(task) &&
        task.candidateIds.includes(memberId) &&
        !ownTasks.some(({span}) => hasOverlap(span, task.span)),
    );
    if (!tasks[0]) {
      return [];
    }
    const staysInRoom =
      ownRoomIds.length === 0 || ownRoomIds.includes(tasks[0].roomId);
    // The product is smallest when the longest lists go to those who have the least.
    const unevenness = Math.min(
      1,
      (dayShare * getMinutes(tasks)) / LIMITS.maxCaseMin,
    );
    return {
      memberId,
      tasks,
      weight:
        TASK_WEIGHT * tasks.length +
        SAME_ROOM_WEIGHT * Number(staysInRoom) -
        EVENNESS_WEIGHT * unevenness,
    };
  });
}

/** Matches members to lists, one list each, and repeats on what is left. It may fill fewer tasks than is possible. */
export async function assignRoomLists(
  problem: StaffingProblem,
  solve: SolvePacking,
): Promise<StaffingPlan> {
  const memberIds = [
    ...new Set(problem.tasks.flatMap(({candidateIds}) => candidateIds)),
  ];
  const lists = splitLists(
    buildRoomLists(problem.tasks),
    memberIds.filter(id => !problem.workloads.has(id)).length,
  );
  const plan: StaffingPlan = new Map();
  while (true) {
    const offers = memberIds.flatMap(memberId =>
      listOffers(lists, memberId, plan, problem),
    );
    if (offers.length === 0) {
      return plan;
    }
    const uses = offers.flatMap(({memberId, tasks}, variableIndex) =>
      [memberId, ...tasks].map(resource => ({
        resource,
        variableIndex,
        coefficient: 1,
      })),
    );
    const constraints = [
      ...groupBy(uses, ({resource}) => resource).values(),
    ].map(terms => ({terms, capacity: 1}));
    const {chosenIndexes} = await solve(
      {
        weights: offers.map(({weight}) => weight),
        constraints,
        weightTolerance: 0.1,
      },
      0.2,
    );
    if (chosenIndexes.size === 0) {
      return plan;
    }
    for (const {memberId, tasks} of offers.filter((_offer, index) =>
      chosenIndexes.has(index),
    )) {
      tasks.forEach(task => plan.set(task, memberId));
    }
  }
}
