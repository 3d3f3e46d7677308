import {DAY_MS, MINUTE_MS} from '@core/rules/spans';
import {describe, expect, test} from 'vitest';
import {
  createTestFacility,
  generateEmail,
  getRejection,
  signUpAdmin,
  TEST_PASSWORD,
} from '../support/createTestFacility';
import {startTestServer} from '../support/startTestServer';

const server = await startTestServer();
const {sendRequest} = server.backend;

const signIn = (email, password = TEST_PASSWORD) =>
  sendRequest('signIn', {body: {email, password}});
const refreshSession = ({refreshToken}) =>
  sendRequest('refreshSession', {body: {refreshToken}});
const getProfile = ({accessToken}) =>
  sendRequest('getProfile', {}, accessToken);
const joinWithCode = (inviteCode, fields = {}) =>
  sendRequest('signUp', {
    body: {
      email: generateEmail(),
      password: TEST_PASSWORD,
      displayName: 'Sam Lee',
      inviteCode,
      ...fields,
    },
  });

describe('signing up and in', () => {
  test('the e-mail address is read in any letter case', async () => {
    const admin = await signUpAdmin(server);
    await expect(
      signIn(` ${admin.email.toUpperCase()} `),
    ).resolves.toMatchObject({member: {id: admin.id, role: 'admin'}});
  });

  test('an address can have only one account', async () => {
    const {email, session} = await signUpAdmin(server);
    await expect(
      joinWithCode(session.facility.inviteCode, {email}),
    ).rejects.toMatchObject({status: 409});
  });

  test('an unknown time zone is refused by field name', async () => {
    const error = await getRejection(signUpAdmin(server, 'Mars/Olympus'));
    expect(error.details.fields).toHaveProperty(['facility.timezone']);
  });

  test('ten wrong passwords lock the account for 15 minutes', async () => {
    const {email} = await signUpAdmin(server);
    await Promise.allSettled(
      Array.from({length: 10}, () => signIn(email, 'wrong')),
    );
    await expect(signIn(email)).rejects.toMatchObject({status: 429});
    server.clock.advance(15 * MINUTE_MS);
    await expect(signIn(email)).resolves.toHaveProperty('accessToken');
  });

  test('successful sign-ins are not throttled', async () => {
    const {email} = await signUpAdmin(server);
    for (let count = 0; count < 12; count++) {
      await expect(signIn(email)).resolves.toHaveProperty('accessToken');
    }
  });
});

describe('the facility code', () => {
  test('adds an unconfirmed member who cannot see the code', async () => {
    const {session} = await signUpAdmin(server);
    const joined = await joinWithCode(
      session.facility.inviteCode.toLowerCase(),
      {role: 'scrub'},
    );
    expect(joined.member).toMatchObject({
      facilityId: session.facility.id,
      role: 'scrub',
      confirmed: false,
    });
    expect(joined.facility).not.toHaveProperty('inviteCode');
  });

  test('cannot grant the admin role', async () => {
    const {session} = await signUpAdmin(server);
    await expect(
      joinWithCode(session.facility.inviteCode, {role: 'admin'}),
    ).rejects.toMatchObject({status: 422});
  });

  test('expires after seven days', async () => {
    const {session} = await signUpAdmin(server);
    server.clock.advance(7 * DAY_MS);
    await expect(
      joinWithCode(session.facility.inviteCode),
    ).rejects.toMatchObject({status: 422});
  });

  test('stops working when it is renewed', async () => {
    const admin = await signUpAdmin(server);
    const renewed = await admin.call('renewFacilityCode');
    await expect(
      joinWithCode(admin.session.facility.inviteCode),
    ).rejects.toMatchObject({status: 422});
    await expect(joinWithCode(renewed.inviteCode)).resolves.toHaveProperty(
      'member',
    );
  });

  test('can be e-mailed', async () => {
    const admin = await signUpAdmin(server);
    const email = generateEmail();
    await admin.call('emailFacilityCode', {body: {email}});
    expect(server.getMailedCode(email)).toBe(admin.session.facility.inviteCode);
  });
});

describe('a personal invite', () => {
  async function inviteNurse() {
    const {admin, nurse} = await createTestFacility(server);
    const email = generateEmail();
    await admin.call('inviteMember', {
      params: {memberId: nurse.id},
      body: {email},
    });
    return {admin, nurse, email, code: server.getMailedCode(email)};
  }

  test('claims its roster entry and role', async () => {
    const {nurse, email, code} = await inviteNurse();
    const {member} = await joinWithCode(code, {email, role: 'surgeon'});
    expect(member).toMatchObject({
      id: nurse.id,
      role: 'nurse',
      confirmed: true,
    });
  });

  test('does not work for another address', async () => {
    const {code} = await inviteNurse();
    await expect(joinWithCode(code)).rejects.toMatchObject({status: 422});
  });

  test('is withdrawn when the member is deactivated', async () => {
    const {admin, nurse, email, code} = await inviteNurse();
    await admin.call('updateMember', {
      params: {memberId: nurse.id},
      body: {active: false},
    });
    await expect(joinWithCode(code, {email})).rejects.toMatchObject({
      status: 422,
    });
  });
});

describe('sessions', () => {
  test('an access token expires after 15 minutes', async () => {
    const {session} = await signUpAdmin(server);
    server.clock.advance(15 * MINUTE_MS);
    await expect(getProfile(session)).rejects.toMatchObject({status: 401});
  });

  test('a refresh whose response was lost can be repeated', async () => {
    const {session} = await signUpAdmin(server);
    const lostResponse = await refreshSession(session);
    await expect(refreshSession(session)).resolves.toMatchObject({
      refreshToken: lostResponse.refreshToken,
    });
  });

  test('a refresh token expires once its successor is used', async () => {
    const {session} = await signUpAdmin(server);
    await refreshSession(await refreshSession(session));
    await expect(refreshSession(session)).rejects.toMatchObject({status: 401});
  });

  test('signing out revokes both tokens', async () => {
    const {session} = await signUpAdmin(server);
    await sendRequest('signOut', {body: {refreshToken: session.refreshToken}});
    await expect(getProfile(session)).rejects.toMatchObject({status: 401});
    await expect(refreshSession(session)).rejects.toMatchObject({status: 401});
  });
});

describe('password reset', () => {
  async function requestCode() {
    const {email, session} = await signUpAdmin(server);
    await sendRequest('requestPasswordReset', {body: {email}});
    const resetPassword = () =>
      sendRequest('resetPassword', {
        body: {
          email,
          code: server.getMailedCode(email),
          password: 'a new password',
        },
      });
    return {email, session, resetPassword};
  }

  test('replaces the password', async () => {
    const {email, resetPassword} = await requestCode();
    await resetPassword();
    await expect(signIn(email)).rejects.toMatchObject({status: 401});
    await expect(signIn(email, 'a new password')).resolves.toHaveProperty(
      'accessToken',
    );
  });

  test('ends the other sessions', async () => {
    const {session, resetPassword} = await requestCode();
    await resetPassword();
    await expect(getProfile(session)).rejects.toMatchObject({status: 401});
  });

  test('a code works once', async () => {
    const {resetPassword} = await requestCode();
    await resetPassword();
    await expect(resetPassword()).rejects.toMatchObject({status: 422});
  });

  test('a code expires after 30 minutes', async () => {
    const {resetPassword} = await requestCode();
    server.clock.advance(30 * MINUTE_MS);
    await expect(resetPassword()).rejects.toMatchObject({status: 422});
  });

  test('an unknown address gets the same response and no e-mail', async () => {
    const email = generateEmail();
    await expect(
      sendRequest('requestPasswordReset', {body: {email}}),
    ).resolves.toEqual({});
    expect(server.inbox.mails.filter(({to}) => to === email)).toEqual([]);
  });
});
