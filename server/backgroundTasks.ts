import {setTimeout as waitFor} from 'node:timers/promises';
import type {Logger} from 'pino';

export type BackgroundTasks = {
  /** Logs a failure of `task`, which nobody awaits. */
  track(description: string, task: Promise<unknown>): void;
  /** Runs `job` now, and again `intervalMs` after each run ends. */
  repeat(
    description: string,
    intervalMs: number,
    job: () => Promise<unknown>,
  ): void;
  waitUntilIdle(): Promise<void>;
  /** Stops repeating, and waits for the running tasks. */
  stop(): Promise<void>;
};

export function createBackgroundTasks(logger: Logger): BackgroundTasks {
  const runningTasks = new Set<Promise<unknown>>();
  let isStopped = false;

  function track(description: string, task: Promise<unknown>): void {
    const trackedTask = task
      .catch((error: unknown) =>
        logger.error({error}, `Background task failed: ${description}`),
      )
      .finally(() => runningTasks.delete(trackedTask));
    runningTasks.add(trackedTask);
  }

  function repeat(
    description: string,
    intervalMs: number,
    job: () => Promise<unknown>,
  ): void {
    function scheduleNextRun(): void {
      void waitFor(intervalMs, undefined, {ref: false}).then(() =>
        repeat(description, intervalMs, job),
      );
    }
    if (!isStopped) {
      track(description, job().finally(scheduleNextRun));
    }
  }

  async function waitUntilIdle(): Promise<void> {
    while (runningTasks.size > 0) {
      await Promise.all(runningTasks);
    }
  }

  function stop(): Promise<void> {
    isStopped = true;
    return waitUntilIdle();
  }

  return {track, repeat, waitUntilIdle, stop};
}
