import {expect, test} from 'vitest';
import {createTestFacility} from '../support/createTestFacility';
import {startTestServer} from '../support/startTestServer';
import {TEST_DATE, toUtc} from '../support/time';

const server = await startTestServer();

const callNext = admin =>
  admin.call('callNextPatient', {body: {date: TEST_DATE}});

test('Call next stamps the first patient and texts them, without changing the state', async () => {
  const {admin, bookCaseWithContact} = await createTestFacility(server);
  const {caseId, phone} = await bookCaseWithContact();
  expect(await callNext(admin)).toMatchObject({
    id: caseId,
    state: 'scheduled',
    calledAt: toUtc('06:00'),
  });
  expect(await server.getTextsTo(phone)).toEqual([
    expect.stringContaining('please come to the desk'),
  ]);
});

test('two desks never call the same patient', async () => {
  const {admin, bookCase, bookOtherRoom} = await createTestFacility(server);
  await Promise.all([bookCase('08:00'), bookOtherRoom('08:00')]);
  const [first, second] = await Promise.all([callNext(admin), callNext(admin)]);
  expect(first.id).not.toBe(second.id);
});

test('a no-show can be marked from 30 minutes past the target', async () => {
  const {admin, bookCase} = await createTestFacility(server);
  const params = {caseId: (await bookCase('08:00')).id};
  server.clock.set(toUtc('07:29'));
  await expect(admin.call('markNoShow', {params})).rejects.toMatchObject({
    status: 409,
  });
  server.clock.set(toUtc('07:30'));
  await expect(admin.call('markNoShow', {params})).resolves.toMatchObject({
    state: 'no_show',
  });
});
