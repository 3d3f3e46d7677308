import {parseConfig} from '@server/config';
import {createServer} from '@server/createServer';
import {createLogger} from '@server/logger';
import createHttpBackend from '@utils/createHttpBackend';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {afterAll, beforeEach, inject} from 'vitest';
import {dropDatabase} from '../../dev/localDatabase';
import {createManualClock} from '../../dev/standIns/createManualClock';
import {LocalMessageSender} from '../../dev/standIns/LocalMessageSender';
import {startMailInbox} from '../../dev/standIns/startMailInbox';
import {createTestDatabase, TEST_SECRET} from './databases';
import {toUtc} from './time';

/** Starts a server on its own database for one test file. Its clock shows 06:00 at the start of each test. */
export async function startTestServer({
  settings = {},
  hasSender = true,
  createDatabase = () => createTestDatabase(inject('templateUrl')),
} = {}) {
  const databaseUrl = await createDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'suiteday-media-'));
  const inbox = await startMailInbox();
  const clock = createManualClock(toUtc('06:00'));
  const sender = new LocalMessageSender();
  const pushes = [];
  const logLines: string[] = [];
  const server = await createServer({
    config: parseConfig({
      DATABASE_URL: databaseUrl,
      APP_SECRET: TEST_SECRET,
      SMTP_URL: inbox.url,
      MEDIA_DIR: mediaDirectory,
      PORT: '0',
      APPROVED_FACILITIES: 'all',
      RATE_LIMIT_PER_MIN: '1000000',
      ...settings,
    }),
    clock,
    messageSender: hasSender ? sender : undefined,
    pushChannel: {
      notify: async (memberId, text, pushToken) =>
        pushes.push({memberId, text, pushToken}),
    },
    logger: createLogger('info', {write: line => logLines.push(line)}),
  });
  const url = await server.listen();

  beforeEach(async () => {
    sender.setMode('sent');
    await server.waitUntilIdle();
    clock.set(toUtc('06:00'));
  });
  afterAll(async () => {
    sender.setMode('sent');
    await server.close();
    await Promise.all([
      inbox.close(),
      dropDatabase(databaseUrl),
      rm(mediaDirectory, {recursive: true, force: true}),
    ]);
  });

  /** Moves the clock, runs the time-driven jobs, and waits for what they start. */
  async function advanceTime(durationMs: number) {
    await server.waitUntilIdle();
    clock.advance(durationMs);
    await server.runJobs();
    await server.waitUntilIdle();
  }

  return {
    ...server,
    url,
    databaseUrl,
    backend: createHttpBackend(url),
    clock,
    sender,
    inbox,
    pushes,
    logLines,
    advanceTime,
    advanceTo: (time: string, date?: string) =>
      advanceTime(Date.parse(toUtc(time, date)) - clock.now()),
    /** Returns what the sender was handed for `phone`, without the welcome text. */
    async getTextsTo(phone: string) {
      await server.waitUntilIdle();
      return sender
        .listTexts()
        .filter(({to, body}) => to === phone && !body.includes('You agreed'))
        .map(({body}) => body);
    },
    getMailedCode: (email: string) =>
      inbox.mails
        .findLast(({to}) => to === email)
        .text.match(/^[A-Z0-9]{6}$/m)[0],
  };
}
