import {describe, expect, test} from 'vitest';
import {FakeBackend} from '../fake/FakeBackend';
import {
  confirmConflicts,
  createTestFacility,
  signUpAdmin,
  TEST_PASSWORD,
} from '../support/createTestFacility';
import {createPhoto, toUploadFile} from '../support/files';
import {startTestServer} from '../support/startTestServer';
import {TEST_DATE, toUtc} from '../support/time';

const server = await startTestServer();
const fake = {clock: server.clock, backend: new FakeBackend(server.clock)};

const TEMPLATE = {
  steps: ['Expose', 'Repair'].map(title => ({
    title,
    ownerRole: 'surgeon',
    expectedMin: 10,
  })),
  setupItems: [{section: 'Back table', name: 'Tray', qty: 1, required: true}],
};

describe.each([
  ['the server', server],
  ['the fake backend', fake],
])('%s', (_name, target) => {
  async function createRunningCase() {
    const facility = await createTestFacility(target, TEMPLATE);
    const {id: caseId, steps} = await facility.bookCase('08:00');
    const stepParams = {caseId, stepId: steps[0].id};
    await facility.admin.recordMilestone(caseId, 'in_room', {
      at: toUtc('08:00'),
    });
    await facility.admin.sendAction('startStep', stepParams, {
      at: toUtc('08:10'),
    });
    return {...facility, caseId, stepParams};
  }

  test('signs in with the right password only', async () => {
    const {email, id} = await signUpAdmin(target);
    await expect(
      target.backend.sendRequest('signIn', {body: {email, password: 'wrong'}}),
    ).rejects.toMatchObject({status: 401});
    await expect(
      target.backend.sendRequest('signIn', {
        body: {email, password: TEST_PASSWORD},
      }),
    ).resolves.toMatchObject({
      member: {id},
      facility: {prepLeadMin: 60, turnoverTargetMin: 30},
    });
  });

  test('exchanges a refresh token for a working access token', async () => {
    const {id, session} = await signUpAdmin(target);
    const {accessToken} = await target.backend.sendRequest('refreshSession', {
      body: {refreshToken: session.refreshToken},
    });
    await expect(
      target.backend.sendRequest('getProfile', {}, accessToken),
    ).resolves.toMatchObject({member: {id}});
  });

  test('lists only their own cases to a member who joined by code', async () => {
    const {bookCase, joinAs} = await createTestFacility(target);
    const nurse = await joinAs('nurse');
    await bookCase('08:00');
    const {id} = await bookCase('12:00', {team: [nurse]});
    await expect(
      nurse.call('listCases', {query: {date: TEST_DATE}}),
    ).resolves.toMatchObject({
      cases: [{id, patientInitials: 'M.G.', roomName: 'OR 1'}],
    });
  });

  test('refuses a double booking until it is confirmed', async () => {
    const {nurse, bookCase, bookOtherRoom} = await createTestFacility(target);
    await bookCase('08:00', {team: [nurse]});
    const confirmed = await confirmConflicts(fields =>
      bookOtherRoom('09:00', {team: [nurse], ...fields}),
    );
    expect(confirmed.confirmedConflicts).toMatchObject([
      {kind: 'member', memberId: nurse.id},
    ]);
  });

  test('keeps the device’s time of a set-up check', async () => {
    const {admin, caseId, template, getCase} = await createRunningCase();
    await admin.sendAction(
      'checkSetupItem',
      {caseId, itemId: template.setupItems[0].id},
      {checked: true, at: toUtc('05:12')},
    );
    expect(await getCase(caseId)).toMatchObject({
      setupComplete: true,
      setupChecks: [{at: toUtc('05:12'), byMemberId: admin.id}],
    });
  });

  test('gives the loser of a double press 409 with the current step', async () => {
    const {admin, stepParams} = await createRunningCase();
    const results = await Promise.allSettled([
      admin.sendAction('finishStep', stepParams),
      admin.sendAction('finishStep', stepParams),
    ]);
    expect(results.flatMap(({reason}) => reason ?? [])).toMatchObject([
      {status: 409, details: {currentStep: {title: 'Repair'}}},
    ]);
  });

  test('accepts a replayed action without applying it again', async () => {
    const {admin, stepParams} = await createRunningCase();
    const first = await admin.sendAction('finishStep', stepParams, {
      actionId: 'same',
    });
    expect(
      await admin.sendAction('finishStep', stepParams, {actionId: 'same'}),
    ).toEqual(first);
  });

  test('saves five photos on a step as a new version, and refuses a sixth', async () => {
    const {admin, template} = await createTestFacility(target, TEMPLATE);
    const file = toUploadFile(await createPhoto());
    const photos = await Promise.all(
      Array.from({length: 6}, () =>
        admin.call('uploadMedia', {body: {kind: 'photo'}, file}),
      ),
    );
    const saveMedia = media =>
      admin.call('updateTemplate', {
        params: {templateId: template.id},
        body: {
          ...template,
          version: undefined,
          steps: [{...template.steps[0], media}],
        },
      });
    await expect(saveMedia(photos.slice(1))).resolves.toMatchObject({
      version: 2,
      steps: [{media: photos.slice(1)}],
    });
    await expect(saveMedia(photos)).rejects.toMatchObject({
      status: 422,
      message: expect.stringContaining('up to 5 photos'),
    });
  });

  test('orders the check-in queue by target, not by planned start', async () => {
    const {admin, bookCase, bookOtherRoom} = await createTestFacility(target);
    const cases = [
      await bookCase('08:00', {plannedMin: 60}),
      await bookCase('14:00'),
      await bookOtherRoom('10:00'),
    ];
    expect(
      (await admin.call('listCheckInQueue', {query: {date: TEST_DATE}})).cases,
    ).toMatchObject(
      ['07:00', '08:30', '09:00'].map((time, index) => ({
        id: cases[index].id,
        targetCheckInAt: toUtc(time),
      })),
    );
  });

  test('reports durations, turnover and bottlenecks', async () => {
    const {admin, caseId, stepParams, completeCase} = await createRunningCase();
    await admin.sendAction('finishStep', stepParams, {at: toUtc('08:24')});
    await admin.recordMilestone(caseId, 'in_recovery', {at: toUtc('09:00')});
    await completeCase('09:40', '10:15');
    expect(
      await admin.call('getAnalytics', {
        query: {from: TEST_DATE, to: TEST_DATE},
      }),
    ).toMatchObject({
      turnover: {count: 1, medianMin: 40},
      idleGaps: {count: 1, totalMin: 10},
      procedures: [
        {
          procedureType: 'Total knee',
          count: 2,
          medianCaseMin: 47.5,
          steps: [{title: 'Expose', medianMin: 14, bottleneck: true}],
        },
      ],
    });
  });

  test('gives a lone surgeon their own median and no peers', async () => {
    const {admin, surgeon, completeCase} = await createTestFacility(target, {
      procedureType: 'Rare procedure',
    });
    await completeCase('04:00', '05:00');
    await target.runJobs?.();
    const {procedures} = await admin.call('getBenchmarks', {
      query: {surgeonId: surgeon.id},
    });
    expect(procedures[0].comparisons[0]).toEqual({
      metric: 'caseMin',
      own: {medianMin: 60, caseCount: 1},
      peers: null,
    });
  });
});
