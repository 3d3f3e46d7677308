import {addDays} from '@core/rules/zonedTime';
import {readdir, rm, writeFile} from 'node:fs/promises';
import {request as createHttpRequest} from 'node:http';
import path from 'node:path';
import {expect, test} from 'vitest';
import {startMailInbox} from '../../../dev/standIns/startMailInbox';
import {createTestDeployment} from '../../support/createTestDeployment';
import {
  createTestFacility,
  generateEmail,
  getRejection,
  signUpAdmin,
} from '../../support/createTestFacility';
import {createPhoto, toUploadFile} from '../../support/files';
import {TEST_DATE} from '../../support/time';

/** Starts a booking and holds it after its case is inserted, by locking the table that it writes next. */
async function startBlockedBooking() {
  const deployment = await createTestDeployment();
  const {database} = deployment;
  const server = await deployment.startServer();
  const facility = await createTestFacility(server);
  await database.query('begin; lock table case_history');
  const failure = getRejection(
    facility.bookCase('08:00', {team: [facility.nurse]}),
  );
  await expect
    .poll(
      async () =>
        (
          await database.query(
            "select from pg_locks where relation = 'case_history'::regclass and not granted",
          )
        ).rowCount,
    )
    .toBe(1);
  return {...deployment, ...facility, server, failure};
}

test('when the database drops its connections mid-request, nothing is half saved and the server recovers', async () => {
  const {database, failure, bookCase, listCases} = await startBlockedBooking();
  await database.query(
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid(); commit',
  );
  expect(await failure).toMatchObject({status: 500});
  await expect.poll(() => listCases()).toEqual([]);
  await expect(bookCase('08:00')).resolves.toHaveProperty('id');
});

test('a server killed mid-booking leaves no part of it', async () => {
  const {admin, database, server, failure, startServer} =
    await startBlockedBooking();
  await server.stop('SIGKILL');
  await Promise.all([failure, database.query('commit')]);
  await expect(
    (await startServer())
      .connectClient(admin)
      .call('listCases', {query: {date: TEST_DATE}}),
  ).resolves.toEqual({cases: []});
});

test('the file of a server killed mid-upload is deleted later', async () => {
  const {database, mediaDirectory, startServer} = await createTestDeployment();
  const server = await startServer();
  const {session} = await signUpAdmin(server);
  const listFiles = async () =>
    (await readdir(mediaDirectory, {recursive: true})).filter(name =>
      name.includes('.'),
    );
  createHttpRequest(`${server.url}/api/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${session.accessToken}`,
      'content-type': 'multipart/form-data; boundary=b',
    },
  })
    .on('error', () => {})
    .write(
      `--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n${'x'.repeat(100_000)}`,
    );
  await expect.poll(listFiles).toHaveLength(1);
  await server.stop('SIGKILL');

  await database.query(
    "update media set expires_at = expires_at - interval '8 days'",
  );
  await startServer();
  await expect.poll(listFiles).toEqual([]);
});

test('SIGTERM under load saves exactly the bookings that were acknowledged', async () => {
  const {database, startServer} = await createTestDeployment();
  const server = await startServer();
  const {bookCase} = await createTestFacility(server);
  const bookings = Array.from({length: 40}, (_, index) =>
    bookCase('08:00', {date: addDays(TEST_DATE, index)}),
  );
  const settled = Promise.allSettled(bookings);
  await Promise.any(bookings);
  expect(await server.stop('SIGTERM')).toBe(0);

  const acknowledgedIds = (await settled).flatMap(({value}) => value?.id ?? []);
  expect(
    (await database.query('select id from cases')).rows
      .map(({id}) => id)
      .sort(),
  ).toEqual(acknowledgedIds.sort());
});

test('with SMTP down, an invite is refused and not recorded', async () => {
  const inbox = await startMailInbox();
  await inbox.close();
  const {startServer} = await createTestDeployment();
  const {admin, nurse} = await createTestFacility(
    await startServer({SMTP_URL: inbox.url}),
  );
  await expect(
    admin.call('inviteMember', {
      params: {memberId: nurse.id},
      body: {email: generateEmail()},
    }),
  ).rejects.toMatchObject({status: 503});
  expect((await admin.call('listMembers')).members).toContainEqual(nurse);
});

test('uploads are refused while the media directory cannot be written, and then work again', async () => {
  const {mediaDirectory, startServer} = await createTestDeployment();
  const admin = await signUpAdmin(await startServer());
  const uploadPhoto = async () =>
    admin.call('uploadMedia', {file: toUploadFile(await createPhoto())});
  const blockingFile = path.join(mediaDirectory, admin.session.facility.id);
  await writeFile(blockingFile, '');
  await expect(uploadPhoto()).rejects.toMatchObject({status: 503});
  await rm(blockingFile);
  await expect(uploadPhoto()).resolves.toHaveProperty('storagePath');
});
