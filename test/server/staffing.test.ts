import {describe, expect, test} from 'vitest';
import {
  confirmConflicts,
  createTestFacility,
} from '../support/createTestFacility';
import {startTestServer} from '../support/startTestServer';
import {TEST_DATE, toUtc} from '../support/time';

const server = await startTestServer();

async function createFacility() {
  const facility = await createTestFacility(server, {
    requiredRoles: ['surgeon', 'nurse'],
  });
  const {admin, nurse} = facility;
  return {
    ...facility,
    proposeDay: (fields = {}) =>
      admin.call('proposeStaffing', {body: {date: TEST_DATE, ...fields}}),
    proposeNurseCover: () =>
      admin.call('proposeCover', {params: {memberId: nurse.id}}),
    markAbsent: (member, time = '00:00') =>
      admin.call('createAbsence', {
        params: {memberId: member.id},
        body: {startsAt: toUtc(time), endsAt: toUtc('23:00')},
      }),
    applyEdits: (edits, fields = {}) =>
      admin.call('applyPlanEdits', {body: {edits, ...fields}}),
  };
}

const buildMove = ({id, revision}, time) => ({
  caseId: id,
  revision,
  plannedStart: toUtc(time),
});
const getAssignees = ({assignments}, cases) =>
  cases.map(({id}) => assignments.find(({caseId}) => caseId === id).memberId);

describe('Fill open roles', () => {
  test('saves nothing', async () => {
    const {nurse, bookCase, getCase, proposeDay} = await createFacility();
    const booked = await bookCase('08:00');
    expect(await proposeDay()).toMatchObject({
      assignments: [{caseId: booked.id, memberId: nurse.id, role: 'nurse'}],
      unfilled: [],
    });
    expect(await getCase(booked.id)).toEqual(booked);
  });

  test('keeps each person in one room', async () => {
    const {addMember, bookCase, bookOtherRoom, proposeDay} =
      await createFacility();
    await addMember('Lena Fox', 'nurse');
    const cases = [
      await bookCase('07:00'),
      await bookCase('13:00'),
      await bookOtherRoom('10:00'),
      await bookOtherRoom('16:00'),
    ];
    const [first, second, third, fourth] = getAssignees(
      await proposeDay(),
      cases,
    );
    expect([first === second, third === fourth, first === third]).toEqual([
      true,
      true,
      false,
    ]);
  });

  test('shares one room’s list between two free people', async () => {
    const {nurse, addMember, bookCase, proposeDay} = await createFacility();
    await addMember('Lena Fox', 'nurse');
    const cases = await Promise.all(
      ['07:00', '10:00', '13:00', '16:00'].map(time => bookCase(time)),
    );
    expect(
      getAssignees(await proposeDay(), cases).filter(id => id === nurse.id),
    ).toHaveLength(2);
  });

  test('says why a role stays open', async () => {
    const {
      admin,
      nurse,
      addMember,
      joinAs,
      bookCase,
      bookOtherRoom,
      markAbsent,
      proposeDay,
    } = await createFacility();
    await joinAs('nurse', 'Unconfirmed');
    await markAbsent(await addMember('Absent', 'nurse'));
    await admin.call('saveShiftOverride', {
      params: {memberId: (await addMember('Off', 'nurse')).id},
      body: {date: TEST_DATE, shifts: []},
    });
    await bookCase('08:00', {team: [nurse]});
    await bookOtherRoom('09:00');
    expect(await proposeDay()).toMatchObject({
      assignments: [],
      unfilled: [
        {
          role: 'nurse',
          reason: expect.stringContaining(
            '1 off shift, 1 on time off, 1 in other cases',
          ),
        },
      ],
    });
  });

  test('can be limited to one room', async () => {
    const {otherRoom, bookCase, bookOtherRoom, proposeDay} =
      await createFacility();
    await bookCase('08:00');
    const {id} = await bookOtherRoom('12:00');
    expect(
      (await proposeDay({roomId: otherRoom.id})).assignments,
    ).toMatchObject([{caseId: id}]);
  });
});

describe('covering', () => {
  test.each([{active: false}, {role: 'scrub'}])(
    'a change of %o proposes a replacement',
    async body => {
      const {admin, nurse, addMember, bookCase, proposeNurseCover} =
        await createFacility();
      const colleague = await addMember('Lena Fox', 'nurse');
      await bookCase('08:00', {team: [nurse]});
      await admin.call('updateMember', {params: {memberId: nurse.id}, body});
      expect(await proposeNurseCover()).toMatchObject({
        cases: [{assignments: []}],
        assignments: [{memberId: colleague.id}],
      });
    },
  );

  test('someone who leaves mid-case is relieved from that minute', async () => {
    const {admin, nurse, addMember, bookCase, markAbsent, proposeNurseCover} =
      await createFacility();
    await addMember('Lena Fox', 'nurse');
    await admin.recordMilestone(
      (await bookCase('08:00', {team: [nurse]})).id,
      'in_room',
      {at: toUtc('08:00')},
    );
    server.clock.set(toUtc('08:40'));
    await markAbsent(nurse, '08:40');
    expect(await proposeNurseCover()).toMatchObject({
      cases: [{assignments: [{memberId: nurse.id, toMin: 40}]}],
      assignments: [{fromMin: 40, toMin: null}],
    });
  });
});

describe('applying several edits', () => {
  test('checks them together, so a list can move over its own old times', async () => {
    const {bookCase, listCases, applyEdits} = await createFacility();
    await applyEdits([
      buildMove(await bookCase('08:00'), '09:00'),
      buildMove(await bookCase('10:30'), '11:30'),
    ]);
    expect(await listCases()).toMatchObject([
      {plannedStart: toUtc('09:00')},
      {plannedStart: toUtc('11:30')},
    ]);
  });

  test('saves none if one has a conflict', async () => {
    const {bookCase, listCases, applyEdits} = await createFacility();
    const edits = [
      buildMove(await bookCase('08:00'), '07:00'),
      buildMove(await bookCase('10:30'), '12:00'),
    ];
    await bookCase('13:00');
    await expect(applyEdits(edits)).rejects.toMatchObject({code: 'conflicts'});
    expect((await listCases()).map(({revision}) => revision)).toEqual([
      1, 1, 1,
    ]);
  });

  test('marks both of two edited cases whose conflict is confirmed', async () => {
    const {otherSurgeon, bookCase, listCases, applyEdits} =
      await createFacility();
    const edits = [
      buildMove(await bookCase('08:00'), '09:00'),
      buildMove(await bookCase('12:00', {surgeonId: otherSurgeon.id}), '10:00'),
    ];
    await confirmConflicts(fields => applyEdits(edits, fields));
    expect(
      (await listCases()).map(
        ({confirmedConflicts}) => confirmedConflicts.length,
      ),
    ).toEqual([1, 1]);
  });

  test('gives each affected member one notice', async () => {
    const {bookCase, joinAs, applyEdits} = await createFacility();
    const nurse = await joinAs('nurse');
    const cases = [await bookCase('08:00'), await bookCase('11:00')];
    await applyEdits(
      cases.map(({id, revision}) => ({
        caseId: id,
        revision,
        assignments: [{memberId: nurse.id, role: 'nurse'}],
      })),
    );
    expect((await nurse.call('listNotices')).notices).toMatchObject([
      {text: 'Your list for Tue 12 Jan changed: 2 cases assigned'},
    ]);
  });
});
