import type {Clock} from '@core/Clock';
import {HOUR_MS, SECOND_MS} from '@core/rules/spans';
import type {FastifyInstance} from 'fastify';
import type {Logger} from 'pino';
import {createBackgroundTasks} from './backgroundTasks';
import {StartupError, type ServerConfig} from './config';
import type {ServerContext, ServerEvent} from './context';
import {connectDatabase} from './database/connection';
import {deleteExpiredRows} from './database/deleteExpiredRows';
import {createHttpServer} from './http/createHttpServer';
import {createLogger} from './logger';
import {createMailer} from './mailer';
import {refreshBenchmarks} from './modules/insights/refreshBenchmarks';
import {deleteUnusedMedia} from './modules/media/mediaStore';
import {pushNotices} from './modules/notices/push';
import {createSocketHub} from './modules/sync/createSocketHub';
import {createDeliveryWorker} from './modules/texts/delivery/createDeliveryWorker';
import {failExpiredClaims} from './modules/texts/delivery/outcomes';
import type {MessageSender} from './modules/texts/MessageSender';
import {queueScheduleTexts} from './modules/texts/queueScheduleTexts';

const DELIVERY_POLL_INTERVAL_MS = SECOND_MS;
const SWEEP_INTERVAL_MS = 10 * SECOND_MS;

type ServerOptions = {
  config: ServerConfig;
  clock: Clock;
  messageSender?: MessageSender;
  pushChannel?: ServerContext['pushChannel'];
  logger?: Logger;
};

export type Server = {
  readonly context: ServerContext;
  /** An entry point may add routes until `listen` is called. */
  readonly http: FastifyInstance;
  /** Resolves to the server's URL. */
  listen(): Promise<string>;
  /** Runs the time-driven jobs on timers until `close`. */
  startJobs(): void;
  /** Runs the time-driven jobs once, for callers that control the clock. */
  runJobs(): Promise<void>;
  /** Waits for the work that follows a commit: socket events and sends. */
  waitUntilIdle(): Promise<void>;
  close(): Promise<void>;
};

/** Assembles a server from what an entry point provides. The database must be migrated before use. */
export async function createServer({
  config,
  clock,
  messageSender,
  pushChannel,
  logger = createLogger(config.LOG_LEVEL),
}: ServerOptions): Promise<Server> {
  const database = connectDatabase(config.DATABASE_URL, logger);
  const context: ServerContext = {
    config,
    clock,
    logger,
    database,
    mailer: createMailer(config, logger),
    messageSender,
    pushChannel,
    publish,
  };
  const tasks = createBackgroundTasks(logger);
  const http = await createHttpServer(context);
  const socketHub = createSocketHub(context, http.server);
  const deliveryWorker = createDeliveryWorker(context, tasks);

  function publish(event: ServerEvent): void {
    switch (event.type) {
      case 'changed':
        return tasks.track(
          'broadcast change',
          socketHub.broadcastChange(event),
        );
      case 'accessChanged':
        return socketHub.disconnectMember(event.memberId);
      case 'noticesCreated':
        return tasks.track(
          'push notices',
          pushNotices(context, event.facilityId, event.notices),
        );
      case 'textsQueued':
        return tasks.track('deliver texts', deliveryWorker.deliverDueTexts());
    }
  }

  /** Everything that happens only because time has passed. Safe to run on all processes at once. */
  async function runSweep(): Promise<void> {
    await failExpiredClaims(context);
    await queueScheduleTexts(context);
    await refreshBenchmarks(context);
  }

  return {
    context,
    http,
    listen: () =>
      http
        .listen({host: config.HOST, port: config.PORT})
        .catch((error: Error) => {
          throw new StartupError(
            `Cannot listen on HOST ${config.HOST} and PORT ${config.PORT}: ${error.message}`,
          );
        }),
    startJobs(): void {
      tasks.repeat(
        'deliver texts',
        DELIVERY_POLL_INTERVAL_MS,
        deliveryWorker.deliverDueTexts,
      );
      tasks.repeat('sweep', SWEEP_INTERVAL_MS, runSweep);
      tasks.repeat('delete expired rows', HOUR_MS, () =>
        deleteExpiredRows(context),
      );
      tasks.repeat('delete unused media', HOUR_MS, () =>
        deleteUnusedMedia(context),
      );
    },
    async runJobs(): Promise<void> {
      await runSweep();
      await deliveryWorker.deliverDueTexts();
    },
    waitUntilIdle: tasks.waitUntilIdle,
    async close(): Promise<void> {
      deliveryWorker.stop();
      socketHub.disconnectAll();
      await http.close();
      await tasks.stop();
      await socketHub.close();
      await database.destroy();
    },
  };
}
