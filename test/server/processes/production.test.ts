import {parseConfig} from '@server/config';
import {prepareDatabase} from '@server/database/prepareDatabase';
import {describe, expect, onTestFinished, test} from 'vitest';
import {createTestDeployment} from '../../support/createTestDeployment';
import {
  createTestFacility,
  signUpAdmin,
} from '../../support/createTestFacility';
import {TEST_SECRET} from '../../support/databases';
import {startLoopbackGateway} from '../../support/startLoopbackGateway';

describe('start-up', () => {
  test.each([
    [{DATABASE_URL: ''}, 'DATABASE_URL is required'],
    [{APP_SECRET: 'short'}, 'APP_SECRET must have'],
    [
      {MESSAGE_SENDER_MODULE: 'missing.mjs'},
      'MESSAGE_SENDER_MODULE could not be loaded',
    ],
  ])(
    '%o stops the server with the setting’s name',
    async (settings, expectedText) => {
      const {startServer} = await createTestDeployment();
      await expect(startServer(settings)).rejects.toThrow(
        `Exit code 1: ${expectedText}`,
      );
    },
  );

  test('production refuses a development database', async () => {
    const {databaseUrl, startServer} = await createTestDeployment();
    await prepareDatabase(
      parseConfig({DATABASE_URL: databaseUrl, APP_SECRET: TEST_SECRET}),
      'development',
    );
    await expect(startServer()).rejects.toThrow('development database');
  });

  test('development refuses a database with production data', async () => {
    const {databaseUrl, startServer} = await createTestDeployment();
    await signUpAdmin(await startServer());
    await expect(
      prepareDatabase(
        parseConfig({DATABASE_URL: databaseUrl, APP_SECRET: TEST_SECRET}),
        'development',
      ),
    ).rejects.toThrow('production data');
  });

  test('a changed secret is refused, since it would lift every opt-out', async () => {
    const {database, startServer} = await createTestDeployment();
    await database.query("insert into opt_outs values ('hash', now())");
    await expect(
      startServer({APP_SECRET: `${TEST_SECRET}-changed`}),
    ).rejects.toThrow('APP_SECRET differs');
  });

  test('two servers migrate an empty database at the same time', async () => {
    const {startServer} = await createTestDeployment({isMigrated: false});
    const [first, second] = await Promise.all([startServer(), startServer()]);
    await expect(
      second.connectClient(await signUpAdmin(first)).call('getProfile'),
    ).resolves.toHaveProperty('member');
  });
});

describe('an operator’s sender module', () => {
  async function startWithGateway(beforeAnswer?) {
    const deployment = await createTestDeployment();
    const gateway = await startLoopbackGateway(beforeAnswer);
    onTestFinished(gateway.close);
    const server = await deployment.startServer(gateway.settings);
    const facility = await createTestFacility(server);
    return {
      ...deployment,
      ...facility,
      ...(await facility.bookCaseWithContact()),
      gateway,
      server,
    };
  }

  test('carries a text, its receipt and a STOP', async () => {
    const {admin, caseId, phone, gateway, server, getCase, listMessages} =
      await startWithGateway();
    await admin.recordMilestone(caseId, 'in_room');
    await expect
      .poll(() => gateway.texts.at(-1))
      .toMatchObject({
        to: phone,
        body: expect.stringContaining('operating room'),
      });

    await gateway.postCallback(server.url, {
      receipt: {providerId: gateway.texts.at(-1).id, status: 'delivered'},
    });
    await expect
      .poll(() => listMessages(caseId))
      .toMatchObject([{status: 'delivered'}]);

    await gateway.postCallback(server.url, {
      reply: {from: phone, body: 'STOP'},
    });
    expect((await getCase(caseId)).recipients).toMatchObject([
      {optedOut: true},
    ]);
  });

  test('can refuse a callback with a wrong signature', async () => {
    const {phone, gateway, server} = await startWithGateway();
    expect(
      await gateway.postCallback(
        server.url,
        {reply: {from: phone, body: 'STOP'}},
        'wrong secret',
      ),
    ).toBe(401);
  });

  test('is not called again for a text that was in flight when the server was killed', async () => {
    const {admin, caseId, gateway, server, database, startServer} =
      await startWithGateway(
        ({body}) => body.includes('Maria') && new Promise(() => {}),
      );
    await admin.recordMilestone(caseId, 'in_room');
    await expect.poll(() => gateway.texts).toHaveLength(2);
    await server.stop('SIGKILL');
    await database.query(
      "update messages set claimed_at = claimed_at - interval '1 minute'",
    );

    const client = (await startServer(gateway.settings)).connectClient(admin);
    await expect
      .poll(() => client.call('listCaseMessages', {params: {caseId}}))
      .toMatchObject({
        messages: [
          {status: 'failed', reason: 'outcome_unknown', canRetry: true},
        ],
      });
    expect(gateway.texts).toHaveLength(2);
  });
});
