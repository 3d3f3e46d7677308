// The development server with the demo, on a database of its own and a shifted clock, behind the built preview.
import {runProcess} from '@server/runProcess';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {dropDatabase} from '../../../dev/localDatabase';
import {
  buildPreview,
  serveBuiltPreview,
} from '../../../dev/preview/startPreview';
import {startDevServer} from '../../../dev/startDevServer';
import {createTestDatabase} from '../databases';

runProcess(async () => {
  const databaseUrl = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'suiteday-media-'));
  const clock = {now: () => Date.now() + Number(process.env.CLOCK_OFFSET_MS)};
  process.env.TZ = 'UTC';
  const [devServer] = await Promise.all([
    startDevServer({
      environment: {
        DATABASE_URL: databaseUrl,
        MEDIA_DIR: mediaDirectory,
        PORT: '0',
      },
      clock,
    }),
    buildPreview(),
  ]);
  const preview = await serveBuiltPreview(devServer.url);
  console.log(preview.url);
  return async () => {
    await Promise.all([preview.close(), devServer.close()]);
    await Promise.all([
      dropDatabase(databaseUrl),
      rm(mediaDirectory, {recursive: true}),
    ]);
  };
});
