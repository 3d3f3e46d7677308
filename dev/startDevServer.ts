import type {Clock} from '@core/Clock';
import {omitEmptyValues, parseConfig} from '@server/config';
import {createServer, type Server} from '@server/createServer';
import {prepareDatabase} from '@server/database/prepareDatabase';
import path from 'node:path';
import {seedDemo} from './demo/seedDemo';
import {createDatabaseIfMissing, getDevDatabaseUrl} from './localDatabase';
import {registerDevRoutes} from './page/registerDevRoutes';
import {createLocalPushChannel} from './standIns/createLocalPushChannel';
import {LocalMessageSender} from './standIns/LocalMessageSender';
import {startMailInbox} from './standIns/startMailInbox';

type DevServerOptions = {
  environment: Record<string, string | undefined>;
  clock: Clock;
};

/** Starts the real server with the local text sender, push channel and mail inbox. */
export async function startDevServer({
  environment,
  clock,
}: DevServerOptions): Promise<{url: string; close(): Promise<void>}> {
  const inbox = await startMailInbox();
  const config = parseConfig({
    DATABASE_URL: getDevDatabaseUrl(),
    APP_SECRET: 'development-only-secret-for-suiteday',
    SMTP_URL: inbox.url,
    MEDIA_DIR: path.join(__dirname, '.data', 'media'),
    APPROVED_FACILITIES: 'all',
    LOG_LEVEL: 'warn',
    ...omitEmptyValues(environment),
  });
  await createDatabaseIfMissing(config.DATABASE_URL);
  await prepareDatabase(config, 'development');

  const messageSender = new LocalMessageSender();
  const pushChannel = createLocalPushChannel(() => server.context);
  const server: Server = await createServer({
    config,
    clock,
    messageSender,
    pushChannel,
  });
  registerDevRoutes(server.http, {
    messageSender,
    inbox,
    pushes: pushChannel.pushes,
  });
  await seedDemo(server.context);
  const url = await server.listen();
  server.startJobs();

  async function close(): Promise<void> {
    messageSender.setMode('unknown');
    await Promise.all([server.close(), inbox.close()]);
  }

  return {url, close};
}
