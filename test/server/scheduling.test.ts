import {describe, expect, test} from 'vitest';
import {createTestFacility} from '../support/createTestFacility';
import {startTestServer} from '../support/startTestServer';
import {TEST_DATE, toUtc} from '../support/time';

const server = await startTestServer();

describe('editing', () => {
  test('an edit made from a stale copy is refused', async () => {
    const {bookCase, updateCase} = await createTestFacility(server);
    const booked = await bookCase('08:00');
    await updateCase(booked, {plannedMin: 60});
    await expect(updateCase(booked, {plannedMin: 90})).rejects.toMatchObject({
      status: 409,
      code: 'stale',
    });
  });

  test('a milestone does not make a copy stale', async () => {
    const {admin, bookCase, updateCase} = await createTestFacility(server);
    const booked = await bookCase('08:00');
    await admin.recordMilestone(booked.id, 'in_room');
    await expect(updateCase(booked, {plannedMin: 90})).resolves.toMatchObject({
      plannedMin: 90,
      state: 'in_room',
    });
  });

  test('an edit that omits the team keeps it', async () => {
    const {nurse, bookCase, updateCase} = await createTestFacility(server);
    const booked = await bookCase('08:00', {team: [nurse]});
    expect((await updateCase(booked, {plannedMin: 90})).assignments).toEqual(
      booked.assignments,
    );
  });

  test('a completed case cannot be cancelled', async () => {
    const {admin, bookCase, cancelCase} = await createTestFacility(server);
    const {id} = await bookCase('08:00');
    await admin.recordMilestone(id, 'in_room');
    await admin.recordMilestone(id, 'in_recovery');
    await expect(cancelCase(id)).rejects.toMatchObject({status: 409});
  });

  test('the history records booking, moving, reassigning and cancelling', async () => {
    const {nurse, bookCase, updateCase, cancelCase, listHistory} =
      await createTestFacility(server);
    const booked = await bookCase('08:00', {team: [nurse]});
    await updateCase(booked, {plannedStart: toUtc('09:00'), assignments: []});
    await cancelCase(booked.id, 'Fever');
    expect(await listHistory(booked.id)).toMatchObject([
      {type: 'booked'},
      {type: 'moved', to: {plannedStart: toUtc('09:00')}},
      {type: 'reassigned', removedMemberIds: [nurse.id]},
      {type: 'cancelled', reason: 'Fever'},
    ]);
  });
});

describe('the day’s list', () => {
  test('a case past midnight shows on both days', async () => {
    const {bookCase, listCases} = await createTestFacility(server);
    const {id} = await bookCase('22:30', {plannedMin: 180});
    expect([
      await listCases(TEST_DATE),
      await listCases('2027-01-13'),
    ]).toMatchObject([[{id}], [{id}]]);
  });

  test('days are cut in the facility’s zone', async () => {
    const {bookCase, listCases} = await createTestFacility(server);
    await bookCase('19:30');
    expect([
      await listCases(TEST_DATE),
      await listCases('2027-01-13'),
    ]).toMatchObject([[{plannedStart: '2027-01-13T00:30:00.000Z'}], []]);
  });

  test('a running case stays on the current day', async () => {
    const {admin, bookCase, listCases} = await createTestFacility(server);
    const {id} = await bookCase('08:00');
    await admin.recordMilestone(id, 'in_room');
    server.clock.set(toUtc('07:00', '2027-01-15'));
    expect([
      await listCases('2027-01-15'),
      await listCases('2027-01-16'),
    ]).toMatchObject([[{id}], []]);
  });

  test('a late wheels-out moves the next case’s expected start and target', async () => {
    const {admin, bookCase, getCase} = await createTestFacility(server);
    const first = await bookCase('08:00');
    const second = await bookCase('10:30');
    expect(second.targetCheckInAt).toBe(toUtc('09:30'));
    server.clock.set(toUtc('10:50'));
    await admin.recordMilestone(first.id, 'in_room', {at: toUtc('08:00')});
    await admin.recordMilestone(first.id, 'in_recovery');
    expect(await getCase(second.id)).toMatchObject({
      plannedStart: toUtc('10:30'),
      expectedStart: toUtc('11:20'),
      targetCheckInAt: toUtc('10:20'),
    });
  });

  test('a member’s forecast accounts for cases that they cannot see', async () => {
    const {bookCase, joinAs} = await createTestFacility(server);
    const nurse = await joinAs('nurse');
    await bookCase('08:00');
    await bookCase('12:00', {team: [nurse]});
    await expect(
      nurse.call('listCases', {query: {date: TEST_DATE}}),
    ).resolves.toMatchObject({cases: [{roomReadyAt: toUtc('10:30')}]});
  });
});

test('the surgeon’s median is offered from the third completed case', async () => {
  const {admin, template, surgeon, bookCase} = await createTestFacility(server);
  const medians = [];
  for (const [start, end] of [
    ['08:00', '08:40'],
    ['11:00', '11:52'],
    ['14:00', '15:30'],
  ]) {
    const {id} = await bookCase(start);
    await admin.recordMilestone(id, 'in_room', {at: toUtc(start)});
    await admin.recordMilestone(id, 'in_recovery', {at: toUtc(end)});
    medians.push(
      (
        await admin.call('getTypicalDuration', {
          params: {templateId: template.id},
          query: {surgeonId: surgeon.id},
        })
      ).medianMin,
    );
  }
  expect(medians).toEqual([null, null, 52]);
});

test('one case’s forecast follows a delay through another surgeon’s rooms', async () => {
  const {admin, otherRoom, bookCase, bookOtherRoom, getCase} =
    await createTestFacility(server);
  const late = await bookCase('08:00');
  await bookCase('10:15', {roomId: otherRoom.id});
  const last = await bookOtherRoom('12:45');
  await server.advanceTo('09:00');
  await admin.recordMilestone(late.id, 'in_room');
  expect((await getCase(last.id)).expectedStart).toBe(toUtc('13:45'));
});
