// Opens what release 1.0.0 stored. The fixture is never edited: a failure here calls for a migration.
import {readQueue} from '@modules/SyncModule/Helpers/queueStorage';
import {parseConfig} from '@server/config';
import {prepareDatabase} from '@server/database/prepareDatabase';
import {cp, readFile} from 'node:fs/promises';
import pg from 'pg';
import {expect, test} from 'vitest';
import deviceStorage from '../fixtures/1.0.0/deviceStorage.json';
import {createTestClient, TEST_PASSWORD} from '../support/createTestFacility';
import {createTestDatabase, TEST_SECRET} from '../support/databases';
import {startTestServer} from '../support/startTestServer';
import {TEST_DATE, toUtc} from '../support/time';

const FIXTURE_DIRECTORY = 'test/fixtures/1.0.0';

async function restoreDatabase() {
  const databaseUrl = await createTestDatabase();
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(
    await readFile(`${FIXTURE_DIRECTORY}/database.sql`, 'utf8'),
  );
  await client.end();
  await prepareDatabase(
    parseConfig({DATABASE_URL: databaseUrl, APP_SECRET: TEST_SECRET}),
    'production',
  );
  return databaseUrl;
}

const server = await startTestServer({createDatabase: restoreDatabase});
await cp(`${FIXTURE_DIRECTORY}/media`, server.context.config.MEDIA_DIR, {
  recursive: true,
});

async function openRunningCase(email) {
  const client = createTestClient(
    server,
    await server.backend.sendRequest('signIn', {
      body: {email, password: TEST_PASSWORD},
    }),
  );
  const {cases} = await client.call('listCases', {query: {date: TEST_DATE}});
  const params = {
    caseId: cases.find(({procedureName}) => procedureName === 'Carpal tunnel')
      .id,
  };
  return {
    client,
    cases,
    params,
    getCase: () => client.call('getCase', {params}),
  };
}

test('the day keeps its cases and confirmed conflicts', async () => {
  const {cases} = await openRunningCase('admin@example.test');
  expect(cases).toMatchObject([
    {state: 'completed', outRoomAt: toUtc('04:45')},
    {inRoomAt: toUtc('06:00'), assignments: [{displayName: 'Mei Sato'}]},
    {state: 'scheduled', confirmedConflicts: [{kind: 'member'}]},
  ]);
});

test('consent and opt-outs are kept', async () => {
  const {getCase} = await openRunningCase('admin@example.test');
  expect((await getCase()).recipients).toMatchObject([
    {name: 'Luis', consent: true, optedOut: false},
    {name: 'Ana', optedOut: true},
  ]);
});

test('sent texts are kept', async () => {
  const {client, params} = await openRunningCase('admin@example.test');
  const {messages} = await client.call('listCaseMessages', {params});
  expect(messages[0]).toMatchObject({kind: 'in_room', status: 'sent'});
});

test('a step’s photo can be downloaded', async () => {
  const {client, getCase} = await openRunningCase('nurse@example.test');
  const [{mediaId}] = (await getCase()).steps[0].media;
  const response = await fetch(`${server.url}/api/media/${mediaId}`, {
    headers: {authorization: `Bearer ${client.session.accessToken}`},
  });
  expect((await response.blob()).type).toBe('image/jpeg');
});

test('a phone’s unsynced queue replays with its original times', async () => {
  await server.advanceTo('06:30');
  const {client, getCase} = await openRunningCase('nurse@example.test');
  for (const {type, params, body} of readQueue(
    {getString: key => deviceStorage[key]},
    client.id,
  )) {
    await client.call(type, {params, body});
  }
  expect(await getCase()).toMatchObject({
    closeAt: toUtc('06:25'),
    setupChecks: [{checked: true, at: toUtc('06:05')}],
    stepEvents: [
      {startedAt: toUtc('06:10'), doneAt: toUtc('06:20')},
      {doneAt: null},
    ],
  });
});
