import {describe, expect, test} from 'vitest';
import {createTestFacility} from '../../support/createTestFacility';
import {startTestServer} from '../../support/startTestServer';
import {toUtc} from '../../support/time';

const server = await startTestServer();
const TOMORROW = '2027-01-13';

async function createCase(scheduleTextKinds, time = '13:00', date = TOMORROW) {
  const facility = await createTestFacility(server);
  await facility.admin.call('saveScheduleTextKinds', {
    body: {scheduleTextKinds},
  });
  const booking = await facility.bookCaseWithContact(time, {}, {date});
  async function getTextsAt(...wallTime) {
    await server.advanceTo(...wallTime);
    return server.getTextsTo(booking.phone);
  }
  return {...facility, ...booking, getTextsAt};
}

describe('the reminder', () => {
  test('is off by default', async () => {
    const {getTextsAt} = await createCase([]);
    expect(await getTextsAt('16:00')).toEqual([]);
  });

  test('goes once, at 16:00 the day before, with the planned arrival', async () => {
    const {getTextsAt} = await createCase(['reminder']);
    expect(await getTextsAt('15:59')).toEqual([]);
    expect(await getTextsAt('16:00')).toEqual([
      expect.stringContaining('arrive on Wed, Jan 13 at 12:00 PM'),
    ]);
    expect(await getTextsAt('08:00', TOMORROW)).toHaveLength(1);
  });

  test('goes once when two sweeps run at the same moment', async () => {
    const {phone} = await createCase(['reminder']);
    server.clock.set(toUtc('16:00'));
    await Promise.all([server.runJobs(), server.runJobs()]);
    expect(await server.getTextsTo(phone)).toHaveLength(1);
  });

  test('waits out the night until the visit is within 12 hours', async () => {
    const {getTextsAt} = await createCase(['reminder']);
    expect(await getTextsAt('23:59')).toEqual([]);
    expect(await getTextsAt('00:00', TOMORROW)).toHaveLength(1);
  });

  test('does not go for a cancelled case', async () => {
    const {caseId, cancelCase, getTextsAt} = await createCase(['reminder']);
    await cancelCase(caseId);
    expect(await getTextsAt('16:00')).toEqual([]);
  });
});

describe('time changed', () => {
  async function moveRemindedCase(time, date = TOMORROW) {
    const context = await createCase(['reminder', 'time_changed']);
    await server.advanceTo('16:00');
    return {
      ...context,
      moved: await context.updateCase(context.booked, {
        plannedStart: toUtc(time, date),
      }),
    };
  }

  test('goes once a move of 15 minutes has stood for 5', async () => {
    const {getTextsAt} = await moveRemindedCase('13:15');
    expect(await getTextsAt('16:04')).toHaveLength(1);
    expect((await getTextsAt('16:05'))[1]).toContain(
      'should now arrive on Wed, Jan 13 at 12:15 PM',
    );
  });

  test('does not go for a move of 10 minutes', async () => {
    const {getTextsAt} = await moveRemindedCase('13:10');
    expect(await getTextsAt('16:30')).toHaveLength(1);
  });

  test('does not go for a move that is reversed in time', async () => {
    const {moved, updateCase, getTextsAt} = await moveRemindedCase('15:00');
    await updateCase(moved, {plannedStart: toUtc('13:00', TOMORROW)});
    expect(await getTextsAt('16:30')).toHaveLength(1);
  });

  test('goes when the case moves to next month', async () => {
    const {getTextsAt} = await moveRemindedCase('13:00', '2027-02-10');
    expect((await getTextsAt('16:05'))[1]).toContain('Feb 10');
  });

  test('does not go to someone who was never told an arrival', async () => {
    const {booked, updateCase, getTextsAt} = await createCase(['time_changed']);
    await updateCase(booked, {plannedStart: toUtc('15:00', TOMORROW)});
    expect(await getTextsAt('16:30')).toEqual([]);
  });
});

test('running late goes at each further 30 minutes of delay, three times at most', async () => {
  const {admin, bookCase, getTextsAt} = await createCase(
    ['running_late'],
    '10:30',
    '2027-01-12',
  );
  await admin.recordMilestone((await bookCase('08:00')).id, 'in_room', {
    at: toUtc('08:00'),
  });
  const textCounts = [];
  for (const time of ['10:29', '10:30', '10:59', '11:00', '11:30', '12:00']) {
    textCounts.push((await getTextsAt(time)).length);
  }
  expect(textCounts).toEqual([0, 1, 1, 2, 3, 3]);
});
