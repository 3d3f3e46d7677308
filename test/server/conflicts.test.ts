import {describe, expect, test} from 'vitest';
import {
  confirmConflicts,
  createTestFacility,
  getRejection,
} from '../support/createTestFacility';
import {startTestServer} from '../support/startTestServer';
import {toUtc} from '../support/time';

const server = await startTestServer();

async function getConflicts(request) {
  const error = await getRejection(request);
  expect(error).toMatchObject({status: 409, code: 'conflicts'});
  return error.details.conflicts;
}

const toConfirmation = conflicts => ({keys: conflicts.map(({key}) => key)});

describe('detection', () => {
  test('a lone case can be moved over its own old time', async () => {
    const {bookCase, updateCase} = await createTestFacility(server);
    const booked = await bookCase('08:00');
    await expect(
      updateCase(booked, {plannedStart: toUtc('08:15')}),
    ).resolves.toMatchObject({plannedStart: toUtc('08:15'), revision: 2});
  });

  test('one patient cannot be in two rooms', async () => {
    const {bookCase, bookOtherRoom} = await createTestFacility(server);
    const {id, patientId} = await bookCase('09:00');
    expect(
      await getConflicts(bookOtherRoom('09:00', {patientId})),
    ).toMatchObject([{kind: 'patient', caseId: id}]);
  });

  test('a surgeon cannot assist elsewhere at the same time', async () => {
    const {surgeon, bookCase, bookOtherRoom} = await createTestFacility(server);
    await bookCase('09:00');
    const request = bookOtherRoom('09:00', {
      assignments: [{memberId: surgeon.id, role: 'assistant'}],
    });
    expect(await getConflicts(request)).toMatchObject([
      {kind: 'member', memberId: surgeon.id},
    ]);
  });

  test('a cancelled case frees its room, time and team', async () => {
    const {nurse, bookCase, cancelCase} = await createTestFacility(server);
    const {id, patientId} = await bookCase('08:00', {team: [nurse]});
    await cancelCase(id);
    await expect(
      bookCase('08:00', {patientId, team: [nurse]}),
    ).resolves.toMatchObject({confirmedConflicts: []});
  });

  test('a case may start at the minute that the previous one ends', async () => {
    const {bookCase} = await createTestFacility(server);
    await bookCase('08:00');
    await expect(bookCase('10:00')).resolves.toMatchObject({
      state: 'scheduled',
    });
  });

  test('one refusal lists every conflict with its times', async () => {
    const {nurse, bookCase, bookOtherRoom} = await createTestFacility(server);
    const first = await bookCase('11:00', {plannedMin: 45, team: [nurse]});
    const second = await bookCase('11:45', {plannedMin: 75, team: [nurse]});
    const conflicts = await getConflicts(
      bookOtherRoom('11:30', {plannedMin: 60, team: [nurse]}),
    );
    expect(
      conflicts.toSorted((left, right) => left.from.localeCompare(right.from)),
    ).toMatchObject([
      {
        kind: 'member',
        memberId: nurse.id,
        caseId: first.id,
        from: toUtc('11:30'),
        to: toUtc('11:45'),
      },
      {
        kind: 'member',
        memberId: nurse.id,
        caseId: second.id,
        from: toUtc('11:45'),
        to: toUtc('12:30'),
      },
    ]);
  });

  test('an overrunning case keeps its team', async () => {
    const {admin, nurse, bookCase, bookOtherRoom} =
      await createTestFacility(server);
    const {id} = await bookCase('08:00', {team: [nurse]});
    server.clock.set(toUtc('10:20'));
    await admin.recordMilestone(id, 'in_room', {at: toUtc('08:00')});
    expect(
      await getConflicts(bookOtherRoom('10:15', {team: [nurse]})),
    ).toMatchObject([{kind: 'member', to: toUtc('10:35')}]);
  });

  test('a completed case reserves only its actual span', async () => {
    const {admin, bookCase} = await createTestFacility(server);
    const {id} = await bookCase('08:00');
    await admin.recordMilestone(id, 'in_room', {at: toUtc('13:00')});
    await admin.recordMilestone(id, 'in_recovery', {at: toUtc('14:00')});
    await expect(bookCase('08:00')).resolves.toHaveProperty('id');
    expect(await getConflicts(bookCase('13:30'))).toContainEqual(
      expect.objectContaining({kind: 'room', caseId: id}),
    );
  });

  test('a case past midnight conflicts on the next day', async () => {
    const {bookCase, otherSurgeon} = await createTestFacility(server);
    await bookCase('22:30', {plannedMin: 180});
    expect(
      await getConflicts(
        bookCase('00:30', {date: '2027-01-13', surgeonId: otherSurgeon.id}),
      ),
    ).toMatchObject([{kind: 'room'}]);
  });

  test('time off conflicts', async () => {
    const {admin, nurse, bookCase} = await createTestFacility(server);
    await admin.call('createAbsence', {
      params: {memberId: nurse.id},
      body: {startsAt: toUtc('09:30'), endsAt: toUtc('17:00')},
    });
    expect(
      await getConflicts(bookCase('08:00', {team: [nurse]})),
    ).toMatchObject([{kind: 'time_off', memberId: nurse.id, overlapMin: 30}]);
  });

  test('a relief assignment reserves only its part of the case', async () => {
    const {nurse, bookCase, bookOtherRoom} = await createTestFacility(server);
    await bookCase('08:00', {
      assignments: [{memberId: nurse.id, role: 'nurse', toMin: 60}],
    });
    await expect(
      bookOtherRoom('09:00', {team: [nurse]}),
    ).resolves.toHaveProperty('id');
  });

  test('the supervision limit is the facility’s', async () => {
    const {admin, addMember, bookCase, bookOtherRoom} =
      await createTestFacility(server);
    await admin.call('updateFacility', {body: {supervisionLimit: 1}});
    const assignments = [
      {
        memberId: (await addMember('Amal Haddad', 'anesthesia')).id,
        role: 'anesthesia',
        supervising: true,
      },
    ];
    await bookCase('08:00', {assignments});
    expect(
      await getConflicts(bookOtherRoom('08:00', {assignments})),
    ).toMatchObject([{kind: 'supervision'}]);
  });

  test('reinstating goes through the conflict check', async () => {
    const {admin, bookCase, cancelCase} = await createTestFacility(server);
    const {id} = await bookCase('08:00');
    await cancelCase(id);
    await bookCase('09:00');
    const reinstated = await confirmConflicts(body =>
      admin.call('reinstateCase', {params: {caseId: id}, body}),
    );
    expect(reinstated).toMatchObject({state: 'scheduled', cancelReason: null});
  });
});

describe('confirmation', () => {
  test('a declined warning changes nothing and notifies nobody', async () => {
    const {bookCase, updateCase, getCase, joinAs} =
      await createTestFacility(server);
    const nurse = await joinAs('nurse');
    const booked = await bookCase('08:00', {team: [nurse]});
    await bookCase('10:30');
    const noticesBefore = await nurse.call('listNotices');
    await getConflicts(updateCase(booked, {plannedMin: 180}));
    expect(await getCase(booked.id)).toEqual(booked);
    expect(await nurse.call('listNotices')).toEqual(noticesBefore);
  });

  test('both cases stay marked', async () => {
    const {nurse, bookCase, bookOtherRoom, getCase} =
      await createTestFacility(server);
    const first = await bookCase('08:00', {team: [nurse]});
    const second = await confirmConflicts(fields =>
      bookOtherRoom('09:00', {team: [nurse], ...fields}),
    );
    expect(second.confirmedConflicts).toEqual([
      {kind: 'member', caseId: first.id, memberId: nurse.id},
    ]);
    expect((await getCase(first.id)).confirmedConflicts).toEqual([
      {kind: 'member', caseId: second.id, memberId: nurse.id},
    ]);
  });

  test('the history keeps who confirmed and why', async () => {
    const {admin, bookCase} = await createTestFacility(server);
    await bookCase('08:00');
    const {id} = await confirmConflicts(
      fields => bookCase('09:00', fields),
      'Urgent add-on',
    );
    const {entries} = await admin.call('getCaseHistory', {
      params: {caseId: id},
    });
    expect(entries[0]).toMatchObject({
      memberId: admin.id,
      event: {type: 'conflicts_confirmed', reason: 'Urgent add-on'},
    });
  });

  test('a conflict that appeared meanwhile is asked about', async () => {
    const {nurse, bookCase, bookOtherRoom} = await createTestFacility(server);
    await bookCase('08:00', {team: [nurse]});
    const shown = await getConflicts(bookOtherRoom('09:00', {team: [nurse]}));
    await bookCase('10:30', {team: [nurse]});
    expect(
      await getConflicts(
        bookOtherRoom('09:00', {team: [nurse], confirm: toConfirmation(shown)}),
      ),
    ).toHaveLength(2);
  });

  test('keys do not cover a longer overlap than the one shown', async () => {
    const {bookCase} = await createTestFacility(server);
    await bookCase('08:00');
    const shown = await getConflicts(bookCase('09:45'));
    await expect(
      bookCase('09:00', {confirm: toConfirmation(shown)}),
    ).rejects.toMatchObject({code: 'conflicts'});
  });

  test('keys still cover a conflict that only the clock has lengthened', async () => {
    const {admin, bookCase} = await createTestFacility(server);
    const {id} = await bookCase('08:00');
    server.clock.set(toUtc('09:58'));
    await admin.recordMilestone(id, 'in_room', {at: toUtc('08:00')});
    const shown = await getConflicts(bookCase('09:45'));
    server.clock.set(toUtc('10:10'));
    await expect(
      bookCase('09:45', {confirm: toConfirmation(shown)}),
    ).resolves.toHaveProperty('id');
  });

  test('an edit that shortens a confirmed conflict is not asked about', async () => {
    const {bookCase, updateCase} = await createTestFacility(server);
    const first = await bookCase('08:00');
    await confirmConflicts(fields => bookCase('09:00', fields));
    expect(
      (await updateCase(first, {plannedMin: 90})).confirmedConflicts,
    ).toHaveLength(2);
  });

  test('an edit that lengthens a confirmed conflict is asked about', async () => {
    const {bookCase, updateCase} = await createTestFacility(server);
    const first = await bookCase('08:00');
    await confirmConflicts(fields => bookCase('09:00', fields));
    await expect(updateCase(first, {plannedMin: 150})).rejects.toMatchObject({
      code: 'conflicts',
    });
  });

  test('moving one case away clears the mark on the other', async () => {
    const {bookCase, updateCase, getCase} = await createTestFacility(server);
    const first = await bookCase('08:00');
    await updateCase(
      await confirmConflicts(fields => bookCase('09:00', fields)),
      {plannedStart: toUtc('13:00')},
    );
    expect((await getCase(first.id)).confirmedConflicts).toEqual([]);
  });
});
