import {describe, expect, test} from 'vitest';
import {createTestFacility} from '../support/createTestFacility';
import {startTestServer} from '../support/startTestServer';
import {TEST_DATE, toUtc} from '../support/time';

const server = await startTestServer();

describe('members', () => {
  test('deactivation applies to the next request', async () => {
    const {admin, joinAs} = await createTestFacility(server);
    const nurse = await joinAs('nurse');
    await admin.call('updateMember', {
      params: {memberId: nurse.id},
      body: {active: false},
    });
    await expect(nurse.call('getProfile')).rejects.toMatchObject({status: 401});
  });

  test('a role change applies to the next request', async () => {
    const {admin, joinAs} = await createTestFacility(server);
    const nurse = await joinAs('nurse');
    await admin.call('updateMember', {
      params: {memberId: nurse.id},
      body: {role: 'admin'},
    });
    await expect(nurse.call('listMembers')).resolves.toHaveProperty('members');
  });

  test.each([{active: false}, {role: 'nurse'}])(
    'the last admin who can sign in cannot be given %o',
    async body => {
      const {admin, addMember} = await createTestFacility(server);
      await addMember('Admin without an account', 'admin');
      await expect(
        admin.call('updateMember', {params: {memberId: admin.id}, body}),
      ).rejects.toMatchObject({code: 'last_admin'});
    },
  );

  test('a member sees only the cases that they are assigned to', async () => {
    const {bookCase, joinAs} = await createTestFacility(server);
    const nurse = await joinAs('nurse');
    const ownCase = await bookCase('08:00', {team: [nurse]});
    await bookCase('12:00');
    await expect(
      nurse.call('listCases', {query: {date: TEST_DATE}}),
    ).resolves.toMatchObject({cases: [{id: ownCase.id}]});
  });

  test('linking gives someone who joined by code the cases of their roster entry', async () => {
    const {admin, nurse, bookCase, joinAs} = await createTestFacility(server);
    const booked = await bookCase('08:00', {team: [nurse]});
    const joiner = await joinAs('scrub');
    await admin.call('linkMember', {
      params: {memberId: joiner.id},
      body: {targetMemberId: nurse.id},
    });
    await expect(
      joiner.call('listCases', {query: {date: TEST_DATE}}),
    ).resolves.toMatchObject({cases: [{id: booked.id}]});
  });
});

describe('shifts', () => {
  async function createNurseOnTuesdays() {
    const {admin, nurse} = await createTestFacility(server);
    const params = {memberId: nurse.id};
    await admin.call('saveWeeklyShifts', {
      params,
      body: {weeklyShifts: [{weekday: 1, start: '7 pm', end: '0700'}]},
    });
    return {
      overrideShifts: shifts =>
        admin.call('saveShiftOverride', {
          params,
          body: {date: TEST_DATE, shifts},
        }),
      getShifts: async () =>
        (
          await admin.call('getDayAvailability', {query: {date: TEST_DATE}})
        ).staff.find(({id}) => id === nurse.id).onShift,
    };
  }

  test('an overnight shift ends on the next day', async () => {
    const {getShifts} = await createNurseOnTuesdays();
    expect(await getShifts()).toEqual([
      {startsAt: toUtc('19:00'), endsAt: toUtc('07:00', '2027-01-13')},
    ]);
  });

  test('a one-day change replaces the weekly shift', async () => {
    const {overrideShifts, getShifts} = await createNurseOnTuesdays();
    await overrideShifts([{start: '09:00', end: '12:00'}]);
    expect(await getShifts()).toEqual([
      {startsAt: toUtc('09:00'), endsAt: toUtc('12:00')},
    ]);
  });

  test('removing a one-day change restores the weekly shift', async () => {
    const {overrideShifts, getShifts} = await createNurseOnTuesdays();
    await overrideShifts([]);
    await overrideShifts(null);
    expect(await getShifts()).toMatchObject([{startsAt: toUtc('19:00')}]);
  });
});

describe('rooms', () => {
  test('names are unique in any letter case', async () => {
    const {addRoom} = await createTestFacility(server);
    await expect(addRoom('or 1')).rejects.toMatchObject({status: 409});
  });

  test('a room with a coming case cannot be retired', async () => {
    const {admin, room, bookCase} = await createTestFacility(server);
    await bookCase('08:00');
    await expect(
      admin.call('updateRoom', {
        params: {roomId: room.id},
        body: {active: false},
      }),
    ).rejects.toMatchObject({code: 'room_in_use'});
  });

  test('a retired room cannot be booked', async () => {
    const {admin, room, bookCase} = await createTestFacility(server);
    await admin.call('updateRoom', {
      params: {roomId: room.id},
      body: {active: false},
    });
    await expect(bookCase('08:00')).rejects.toMatchObject({
      status: 422,
      message: 'OR 1 is retired.',
    });
  });
});
