import {ApiError} from '@core/api/ApiError';
import {SECOND_MS} from '@core/rules/spans';
import {once} from 'node:events';
import {Worker} from 'node:worker_threads';

/** Leaves time to answer before the app's 15 s request timeout. */
const TIME_LIMIT_MS = 9 * SECOND_MS;
const MIN_SOLVE_TIME_MS = 200;
/** Each worker holds its own WebAssembly heap. */
const MAX_CONCURRENT_WORKERS = 3;

type Constraint = {variableIndex: number; coefficient: number}[];

/** Choose binary variables to maximize their total weight, with each constraint's sum at most `capacity`. */
export type PackingModel = {
  weights: number[];
  constraints: {terms: Constraint; capacity: number}[];
  /** The search may stop once the result is within this much of the best possible weight. */
  weightTolerance: number;
};

export type PackingResult = {chosenIndexes: Set<number>; isOptimal: boolean};
/** `timeShare` is the part of the remaining time that this model may use. */
export type SolvePacking = (
  model: PackingModel,
  timeShare: number,
) => Promise<PackingResult>;

let workerCount = 0;

function formatModel({weights, constraints}: PackingModel): string {
  return [
    'Maximize',
    weights.map((weight, index) => `+ ${weight} x${index}`).join('\n'),
    'Subject To',
    ...constraints.map(
      ({terms, capacity}) =>
        `${terms.map(({variableIndex, coefficient}) => `+ ${coefficient} x${variableIndex}`).join(' ')} <= ${capacity}`,
    ),
    'Binary',
    ...weights.map((_weight, index) => `x${index}`),
    'End',
  ].join('\n');
}

/** Runs `work` with HiGHS on a worker thread, since it blocks the thread that it runs on. */
export async function runWithSolver<Result>(
  work: (solve: SolvePacking) => Promise<Result>,
): Promise<Result> {
  if (workerCount >= MAX_CONCURRENT_WORKERS) {
    throw new ApiError(
      429,
      'solver_busy',
      'Several staffing plans are being worked out. Try again in a few seconds.',
    );
  }
  workerCount += 1;
  const worker = new Worker(new URL('./highsWorker.mjs', import.meta.url), {
    execArgv: [],
  });
  const deadline = performance.now() + TIME_LIMIT_MS;
  try {
    return await work(async (model, timeShare) => {
      const timeLimitMs = Math.max(
        MIN_SOLVE_TIME_MS,
        (deadline - performance.now()) * timeShare,
      );
      worker.postMessage({
        model: formatModel(model),
        options: {
          time_limit: timeLimitMs / SECOND_MS,
          mip_rel_gap: 0,
          mip_abs_gap: model.weightTolerance,
        },
      });
      const [{isOptimal, chosenNames}] = (await once(worker, 'message')) as [
        {isOptimal: boolean; chosenNames: string[]},
      ];
      return {
        isOptimal,
        chosenIndexes: new Set(chosenNames.map(name => Number(name.slice(1)))),
      };
    });
  } finally {
    workerCount -= 1;
    await worker.terminate();
  }
}
