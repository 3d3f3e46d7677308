import {SECOND_MS, toInstant} from '@core/rules/spans';
import toErrorReport from '@modules/InsightsModule/Helpers/toErrorReport';
import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {createTestFacility} from '../support/createTestFacility';
import {startTestServer} from '../support/startTestServer';
import {TEST_DATE, toEpochMs} from '../support/time';

const server = await startTestServer();
const unapprovedServer = await startTestServer({
  settings: {APPROVED_FACILITIES: ''},
});

const getReport = (client, query = {}) =>
  client.call('getAnalytics', {
    query: {from: TEST_DATE, to: '2027-01-13', ...query},
  });

describe('turnover', () => {
  test('runs from wheels-out to the next wheels-in in the same room', async () => {
    const {admin, otherRoom, completeCase} = await createTestFacility(server);
    await completeCase('08:00', '09:00');
    await completeCase('09:10', '09:20', {roomId: otherRoom.id});
    await completeCase('09:45', '10:00');
    expect(await getReport(admin)).toMatchObject({
      count: 3,
      turnover: {count: 1, medianMin: 45},
      idleGaps: {count: 1, totalMin: 15},
    });
  });

  test('does not span the night between two days', async () => {
    const {admin, completeCase} = await createTestFacility(server);
    await completeCase('22:00', '23:30');
    await completeCase('00:10', '01:00', {date: '2027-01-13'});
    expect((await getReport(admin)).turnover).toEqual({
      count: 0,
      medianMin: null,
    });
  });

  test('is left out when negative', async () => {
    const {admin, completeCase} = await createTestFacility(server);
    await completeCase('08:30', '10:00');
    await completeCase('08:00', '09:00');
    expect((await getReport(admin)).turnover.count).toBe(0);
  });
});

test('a surgeon sees only their own cases', async () => {
  const {joinAs, completeCase} = await createTestFacility(server);
  const surgeon = await joinAs('surgeon');
  await completeCase('08:00', '09:00');
  await completeCase('09:30', '10:10', {surgeonId: surgeon.id});
  expect(await getReport(surgeon)).toMatchObject({count: 1, medianCaseMin: 40});
});

describe('steps', () => {
  async function createFacility() {
    const facility = await createTestFacility(server, {
      steps: ['Trial', 'Close'].map(title => ({
        title,
        ownerRole: 'surgeon',
        expectedMin: 10,
      })),
    });
    const {admin, template, bookCase} = facility;
    async function playSteps(time, firstStepSeconds, waitSeconds = 0) {
      const {id: caseId} = await bookCase(time);
      const [first, second] = template.steps.map(({id}) => ({
        caseId,
        stepId: id,
      }));
      const getTime = seconds => ({
        at: toInstant(toEpochMs(time) + seconds * SECOND_MS),
      });
      await admin.recordMilestone(caseId, 'in_room', getTime(0));
      await admin.sendAction('startStep', first, getTime(0));
      await admin.sendAction('finishStep', first, {
        ...getTime(firstStepSeconds),
        startNext: false,
      });
      await admin.sendAction(
        'startStep',
        second,
        getTime(firstStepSeconds + waitSeconds),
      );
      await admin.recordMilestone(caseId, 'in_recovery', getTime(3600));
    }
    return {...facility, playSteps};
  }

  test.each([
    [749, false],
    [750, true],
  ])(
    'a 10-minute step that takes %i s has bottleneck %s',
    async (seconds, bottleneck) => {
      const {admin, playSteps} = await createFacility();
      await playSteps('08:00', seconds);
      expect((await getReport(admin)).procedures[0].steps).toMatchObject([
        {title: 'Trial', bottleneck},
      ]);
    },
  );

  test.each([
    [299, 0],
    [300, 1],
  ])(
    'a wait of %i s between steps is %i staffing gaps',
    async (waitSeconds, lateStepCount) => {
      const {admin, playSteps} = await createFacility();
      await playSteps('08:00', 600, waitSeconds);
      expect((await getReport(admin)).staffingGaps).toEqual({
        openRoleCaseCount: 1,
        lateStepCount,
      });
    },
  );

  test('a renamed step keeps its figures across versions', async () => {
    const {admin, template, playSteps} = await createFacility();
    await playSteps('08:00', 600);
    await admin.call('updateTemplate', {
      params: {templateId: template.id},
      body: {
        ...template,
        steps: template.steps.with(0, {...template.steps[0], title: 'Renamed'}),
      },
    });
    await playSteps('12:00', 900);
    expect((await getReport(admin)).procedures[0].steps).toMatchObject([
      {title: 'Renamed', count: 2, medianMin: 12.5},
    ]);
  });
});

describe('benchmarks', () => {
  /** Gives each surgeon one case, of 10, 20, 30… minutes, and returns the first surgeon's comparison. */
  async function compareSurgeons(surgeonCounts, testServer = server) {
    const procedureType = `Type ${randomUUID()}`;
    const viewers = [];
    for (const [facilityIndex, surgeonCount] of surgeonCounts.entries()) {
      const {admin, addMember, completeCase} = await createTestFacility(
        testServer,
        {
          procedureType:
            facilityIndex === 0
              ? procedureType
              : procedureType.toUpperCase().replace(' ', '   '),
        },
      );
      for (let index = 0; index < surgeonCount; index++) {
        const {id: surgeonId} = await addMember(`Surgeon ${index}`, 'surgeon');
        await completeCase(
          `0${index}:00`,
          `0${index}:${viewers.push({admin, surgeonId})}0`,
          {surgeonId},
        );
      }
    }
    await testServer.runJobs();
    const [{admin, surgeonId}] = viewers;
    return (await admin.call('getBenchmarks', {query: {surgeonId}}))
      .procedures[0].comparisons[0];
  }

  test.each([[[5]], [[2, 2]]])(
    'surgeons per facility of %j reveal no peer figure',
    async surgeonCounts => {
      expect(await compareSurgeons(surgeonCounts)).toEqual({
        metric: 'caseMin',
        own: {medianMin: 10, caseCount: 1},
        peers: null,
      });
    },
  );

  test('five surgeons in two facilities give percentiles and nothing else', async () => {
    expect((await compareSurgeons([3, 2])).peers).toEqual({
      p25: 20,
      p50: 30,
      p75: 40,
      surgeonCount: 5,
    });
  });

  test('facilities that are not approved do not count', async () => {
    expect((await compareSurgeons([3, 2], unapprovedServer)).peers).toBeNull();
  });

  test('a surgeon cannot view a colleague', async () => {
    const {surgeon, joinAs} = await createTestFacility(server);
    await expect(
      (await joinAs('surgeon')).call('getBenchmarks', {
        query: {surgeonId: surgeon.id},
      }),
    ).rejects.toMatchObject({status: 403});
  });
});

describe('diagnostics', () => {
  test('screen counts are stored as daily totals and nothing more', async () => {
    for (const count of [2, 3]) {
      await server.backend.sendRequest('reportUsage', {
        body: {screens: [{screen: 'Today', count}]},
      });
    }
    expect(
      await server.context.database
        .selectFrom('screenCounts')
        .selectAll()
        .execute(),
    ).toEqual([{date: TEST_DATE, screen: 'Today', count: 5}]);
  });

  test('an error report drops the message and the file paths', async () => {
    await server.backend.sendRequest('reportError', {
      body: toErrorReport(new TypeError('No case for Maria Gomez'), 'Today'),
    });
    const reports = await server.context.database
      .selectFrom('errorReports')
      .selectAll()
      .execute();
    expect(reports).toMatchObject([
      {
        screen: 'Today',
        errorName: 'TypeError',
        stack: expect.stringMatching(/:\d+:\d+/),
      },
    ]);
    expect(JSON.stringify(reports)).not.toMatch(/Maria|\//);
  });
});
