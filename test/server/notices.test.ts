import {expect, test} from 'vitest';
import {createTestFacility} from '../support/createTestFacility';
import {startTestServer} from '../support/startTestServer';
import {toUtc} from '../support/time';

const server = await startTestServer();

async function createFacilityWithNurse() {
  const facility = await createTestFacility(server);
  const nurse = await facility.joinAs('nurse');
  async function listPushes() {
    await server.waitUntilIdle();
    return server.pushes.filter(({memberId}) => memberId === nurse.id);
  }
  return {...facility, nurse, listPushes};
}

test('a member is told when assigned, moved and cancelled, without the patient’s name', async () => {
  const {nurse, bookCase, updateCase, cancelCase} =
    await createFacilityWithNurse();
  const booked = await bookCase('08:00', {team: [nurse]});
  await updateCase(booked, {plannedStart: toUtc('09:00')});
  await cancelCase(booked.id, 'Maria has a fever');
  const {notices} = await nurse.call('listNotices');
  expect(notices.map(({text}) => text)).toEqual([
    'Cancelled: Total knee in OR 1, Tue 12 Jan 09:00–11:00',
    'Moved: Total knee in OR 1, Tue 12 Jan 09:00–11:00',
    'You are assigned to Total knee in OR 1, Tue 12 Jan 08:00–10:00',
  ]);
});

test('a removed member’s notice does not link to the case', async () => {
  const {nurse, bookCase, updateCase} = await createFacilityWithNurse();
  await updateCase(await bookCase('08:00', {team: [nurse]}), {assignments: []});
  expect((await nurse.call('listNotices')).notices[0]).toMatchObject({
    kinds: ['removed'],
    caseId: null,
  });
});

test('marking notices as read leaves later ones unread', async () => {
  const {nurse, bookCase} = await createFacilityWithNurse();
  await bookCase('08:00', {team: [nurse]});
  server.clock.set(toUtc('06:05'));
  await bookCase('12:00', {team: [nurse]});
  await nurse.call('markNoticesRead', {body: {upTo: toUtc('06:00')}});
  await expect(nurse.call('listNotices')).resolves.toMatchObject({
    unreadCount: 1,
  });
});

test('a notice is pushed with the member’s token', async () => {
  const {nurse, bookCase, listPushes} = await createFacilityWithNurse();
  await nurse.call('savePushToken', {body: {pushToken: 'token-1'}});
  await bookCase('08:00', {team: [nurse]});
  expect(await listPushes()).toMatchObject([
    {pushToken: 'token-1', text: expect.stringContaining('You are assigned')},
  ]);
});

test('a token moves to the member who registered it last', async () => {
  const {admin, nurse, bookCase, listPushes} = await createFacilityWithNurse();
  await nurse.call('savePushToken', {body: {pushToken: 'shared-tablet'}});
  await admin.call('savePushToken', {body: {pushToken: 'shared-tablet'}});
  await bookCase('08:00', {team: [nurse]});
  expect(await listPushes()).toMatchObject([{pushToken: null}]);
});

test('a muted kind counts on the badge but is not pushed', async () => {
  const {nurse, bookCase, listPushes} = await createFacilityWithNurse();
  await nurse.call('saveNotificationPreferences', {
    body: {mutedKinds: ['assigned']},
  });
  await bookCase('08:00', {team: [nurse]});
  expect(await listPushes()).toEqual([]);
  await expect(nurse.call('listNotices')).resolves.toMatchObject({
    unreadCount: 1,
  });
});
