import createHttpBackend from '@utils/createHttpBackend';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import pg from 'pg';
import {inject, onTestFinished} from 'vitest';
import {dropDatabase} from '../../dev/localDatabase';
import {createTestClient} from './createTestFacility';
import {createTestDatabase} from './databases';
import {startProductionServer} from './serverProcess';

/** A database and a media directory for one test, on which it can start production server processes. */
export async function createTestDeployment({isMigrated = true} = {}) {
  const databaseUrl = await createTestDatabase(
    isMigrated ? inject('templateUrl') : undefined,
  );
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'suiteday-media-'));
  const database = new pg.Client(databaseUrl);
  await database.connect();
  const processes = [];
  onTestFinished(async () => {
    await Promise.all([
      database.end(),
      ...processes.map(({stop}) => stop('SIGKILL')),
    ]);
    await Promise.all([
      dropDatabase(databaseUrl),
      rm(mediaDirectory, {recursive: true, force: true}),
    ]);
  });

  async function startServer(settings = {}, nodeOptions = []) {
    const serverProcess = await startProductionServer(
      {DATABASE_URL: databaseUrl, MEDIA_DIR: mediaDirectory, ...settings},
      nodeOptions,
    );
    processes.push(serverProcess);
    const backend = createHttpBackend(serverProcess.url);
    return {
      ...serverProcess,
      backend,
      clock: Date,
      connectClient: ({session}) =>
        createTestClient({backend, clock: Date}, session),
    };
  }

  return {databaseUrl, mediaDirectory, database, startServer};
}
