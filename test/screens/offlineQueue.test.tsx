import {NetworkError} from '@core/api/Backend';
import {journeyRoutes} from '@core/api/routes/journey';
import {SECOND_MS} from '@core/rules/spans';
import {screen} from '@testing-library/react-native';
import {
  advanceTimers,
  createTestApp,
  pressControl,
  signInAs,
} from './support/createTestApp';

/** Opens a case whose first step is active, as its nurse. */
async function openRunningCase() {
  const app = await createTestApp();
  const {admin, backend, booked, nurse, getCase} = app;
  await admin.recordMilestone(booked.id, 'in_room');
  await admin.recordMilestone(booked.id, 'procedure_started');
  backend.isSocketBlocked = true;
  await app.startApp();
  await signInAs(nurse);
  await pressControl(/Total knee/);
  return {
    ...app,
    finishFirstStepElsewhere: () =>
      admin.sendAction('finishStep', {
        caseId: booked.id,
        stepId: booked.steps[0].id,
      }),
    countFinishedSteps: async () =>
      (await getCase(booked.id)).stepEvents.filter(({doneAt}) => doneAt).length,
    async restoreConnection() {
      backend.isReachable = true;
      await advanceTimers(4 * SECOND_MS);
    },
  };
}

async function finishStepOffline() {
  const app = await openRunningCase();
  app.backend.isReachable = false;
  await pressControl('Live workflow');
  await pressControl('Done');
  return app;
}

test('with the socket blocked, another device’s Done shows within 3 seconds', async () => {
  const {finishFirstStepElsewhere} = await openRunningCase();
  await pressControl('Live workflow');
  await finishFirstStepElsewhere();
  await advanceTimers(3 * SECOND_MS);
  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});

test('a tap made offline shows at once', async () => {
  await finishStepOffline();
  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});

test('the queue survives a restart', async () => {
  const {restartApp, restoreConnection, countFinishedSteps} =
    await finishStepOffline();
  await pressControl('Done');
  await restartApp();
  await restoreConnection();
  expect(await countFinishedSteps()).toBe(2);
});

test('an action whose response was lost is sent again and applied once', async () => {
  const {backend, restoreConnection, countFinishedSteps} =
    await finishStepOffline();
  let sendCount = 0;
  backend.intercept = async (name, respond) => {
    const response = await respond();
    return name === 'finishStep' && ++sendCount === 1
      ? Promise.reject(new NetworkError('timeout'))
      : response;
  };
  await restoreConnection();
  await advanceTimers(4 * SECOND_MS);
  expect([sendCount, await countFinishedSteps()]).toEqual([2, 1]);
  expect(screen.queryByText(/not saved/)).toBeNull();
});

test('after an expired sign-in, the queue replays only for the member who made it', async () => {
  const {backend, admin, nurse, restoreConnection, countFinishedSteps} =
    await finishStepOffline();
  for (const tokens of [backend.accessTokens, backend.refreshTokens]) {
    [...tokens]
      .filter(([, {member}]) => member.id === nurse.id)
      .forEach(([token]) => tokens.delete(token));
  }
  await restoreConnection();
  await signInAs(admin);
  expect(await countFinishedSteps()).toBe(0);

  await pressControl('More', 'tab');
  await pressControl('Settings');
  await pressControl('Sign out');
  await signInAs(nurse);
  expect(await countFinishedSteps()).toBe(1);
});

test('a refused action in the middle of the queue is reported, and the rest are saved', async () => {
  const {
    backend,
    booked,
    getCase,
    finishFirstStepElsewhere,
    restoreConnection,
  } = await openRunningCase();
  backend.isReachable = false;
  await pressControl('Set-up');
  await pressControl(/Tray/, 'checkbox');
  await pressControl('Back');
  await pressControl('Live workflow');
  await pressControl('Done');
  await pressControl('Done');
  await finishFirstStepElsewhere();
  await restoreConnection();
  expect(
    screen.getByText('One of your changes was not saved'),
  ).toBeOnTheScreen();
  expect(await getCase(booked.id)).toMatchObject({
    setupChecks: [{checked: true}],
    stepEvents: [{stepOrder: 1}, {stepOrder: 2}, {stepOrder: 3, doneAt: null}],
  });
});

test('a queued pause says that it is not in force, and replays first', async () => {
  const {backend, restoreConnection} = await finishStepOffline();
  await pressControl('Back');
  await pressControl('Pause');
  expect(screen.getByText('The pause is not in force yet')).toBeOnTheScreen();
  await restoreConnection();
  expect(backend.requestNames.filter(name => name in journeyRoutes)).toEqual([
    'setTextsPaused',
    'finishStep',
  ]);
});

test('signing out warns about unsynced work', async () => {
  const {restartApp} = await finishStepOffline();
  await restartApp();
  await pressControl('Settings', 'tab');
  await pressControl('Sign out');
  expect(screen.getByText('1 change has not synced')).toBeOnTheScreen();
});
