import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {TEST_SECRET} from './databases';

const BUILD_DIRECTORY = 'node_modules/.cache/suiteday-server';

export type ServerProcess = {
  url: string;
  pid: number;
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
};

export function buildProductionServer(): void {
  execFileSync('node_modules/.bin/tsx', [
    'scripts/buildServer.ts',
    BUILD_DIRECTORY,
  ]);
}

/** Starts a Node process and waits until it prints its URL. Rejects with its output if it exits first. */
export function startNodeProcess(
  nodeArguments: string[],
  settings: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    env: {...process.env, ...settings},
  });
  const exit = once(child, 'close').then(([code]) => code as number | null);
  const killChild = (): boolean => child.kill('SIGKILL');
  process.once('exit', killChild);
  void exit.then(() => process.off('exit', killChild));
  let output = '';
  let url: string | undefined;

  function stop(signal?: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    return exit;
  }

  return new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        url ??= /http:\/\/127\.0\.0\.1:\d+/.exec(output)?.[0];
        if (url) {
          resolve({url, pid: child.pid ?? 0, stop});
        }
      });
    }
    void exit.then(code => reject(new Error(`Exit code ${code}: ${output}`)));
  });
}

/** Starts the output of `buildProductionServer` on a free port. */
export function startProductionServer(
  settings: NodeJS.ProcessEnv,
  nodeOptions: string[] = [],
): Promise<ServerProcess> {
  const defaults = {
    APP_SECRET: TEST_SECRET,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    APPROVED_FACILITIES: 'all',
    RATE_LIMIT_PER_MIN: '1000000',
  };
  return startNodeProcess([...nodeOptions, `${BUILD_DIRECTORY}/main.mjs`], {
    ...defaults,
    ...settings,
  });
}
