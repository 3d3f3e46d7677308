import {expect, test} from 'vitest';
import {
  createTestClient,
  createTestFacility,
  signUpAdmin,
  TEST_PASSWORD,
} from '../support/createTestFacility';
import {startTestServer} from '../support/startTestServer';

const server = await startTestServer();

const signIn = ({email}, password) =>
  server.backend.sendRequest('signIn', {body: {email, password}});
const deleteOwnAccount = client =>
  client.call('deleteAccount', {body: {currentPassword: TEST_PASSWORD}});

test('changing the password ends every session but the caller’s', async () => {
  const admin = await signUpAdmin(server);
  const otherDevice = createTestClient(
    server,
    await signIn(admin, TEST_PASSWORD),
  );
  await admin.call('changePassword', {
    body: {currentPassword: TEST_PASSWORD, newPassword: 'a new password'},
  });
  await expect(admin.call('getProfile')).resolves.toHaveProperty('member');
  await expect(otherDevice.call('getProfile')).rejects.toMatchObject({
    status: 401,
  });
});

test('changing the password needs the current one', async () => {
  const admin = await signUpAdmin(server);
  await expect(
    admin.call('changePassword', {
      body: {currentPassword: 'wrong', newPassword: 'a new password'},
    }),
  ).rejects.toMatchObject({status: 422});
});

test('deleting an account removes the sign-in and keeps the case record', async () => {
  const {bookCase, getCase, joinAs} = await createTestFacility(server);
  const nurse = await joinAs('nurse');
  const {id} = await bookCase('08:00', {team: [nurse]});
  await deleteOwnAccount(nurse);
  await expect(signIn(nurse, TEST_PASSWORD)).rejects.toMatchObject({
    code: 'wrong_credentials',
  });
  expect((await getCase(id)).assignments).toMatchObject([
    {displayName: 'Mei Sato'},
  ]);
});

test('the last admin cannot delete their account', async () => {
  await expect(
    deleteOwnAccount(await signUpAdmin(server)),
  ).rejects.toMatchObject({code: 'last_admin'});
});
