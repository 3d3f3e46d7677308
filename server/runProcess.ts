import {StartupError} from './config';

const SHUTDOWN_TIMEOUT_MS = 10_000;

type Stop = () => Promise<unknown>;

function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}

/** Runs an entry point. `start` resolves to the function that stops it on SIGINT or SIGTERM. */
export function runProcess(start: () => Promise<Stop>): void {
  start().then(stop => {
    let isStopping = false;
    function handleSignal(): void {
      if (!isStopping) {
        isStopping = true;
        setTimeout(
          exitWithError,
          SHUTDOWN_TIMEOUT_MS,
          `Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`,
        );
        stop().then(() => process.exit(0), exitWithError);
      }
    }
    process.on('SIGINT', handleSignal).on('SIGTERM', handleSignal);
  }, exitWithError);
}
