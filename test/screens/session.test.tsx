import {NetworkError} from '@core/api/Backend';
import {MINUTE_MS, SECOND_MS} from '@core/rules/spans';
import {act, screen} from '@testing-library/react-native';
import {
  advanceTimers,
  createTestApp,
  pressControl,
  signInAs,
} from './support/createTestApp';

async function openToday(options?) {
  const app = await createTestApp(options);
  await app.startApp();
  await signInAs(app.nurse);
  await screen.findByText('Total knee');
  return app;
}

const countRequests = ({requestNames}, name) =>
  requestNames.filter(other => other === name).length;

test('a wrong password is explained, and the address stays', async () => {
  const {nurse, startApp} = await createTestApp();
  await startApp();
  await signInAs(nurse, 'wrong');
  expect(
    screen.getByText('The e-mail address or password is wrong.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(nurse.email);
});

test('requests that get 401 together share one refresh and succeed', async () => {
  const {backend, restartApp} = await openToday();
  backend.accessTokens.clear();
  await restartApp();
  expect(screen.getByText('Total knee')).toBeOnTheScreen();
  expect(countRequests(backend, 'refreshSession')).toBe(1);
});

test('a refused refresh returns to Sign in and wipes the cache', async () => {
  const {backend, storage, restartApp} = await openToday();
  backend.accessTokens.clear();
  backend.refreshTokens.clear();
  await restartApp();
  await advanceTimers(5 * SECOND_MS);
  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  expect([...storage.keys()]).toEqual([]);
});

test('offline, the app opens a case that was never opened before', async () => {
  const {backend, restartApp} = await openToday();
  backend.isReachable = false;
  await restartApp();
  await pressControl(/Total knee/);
  expect(screen.getByText('Offline – changes will sync')).toBeOnTheScreen();
  expect(
    screen.getByText('Maria Gomez · OR 1 · 08:00–10:00'),
  ).toBeOnTheScreen();
});

test('a slow server shows a spinner, and Retry once the request times out', async () => {
  const {backend} = await openToday();
  const respondNormally = backend.intercept;
  backend.intercept = () =>
    new Promise((_resolve, reject) =>
      setTimeout(reject, 15 * SECOND_MS, new NetworkError('timeout')),
    );
  await pressControl('Wednesday 13 January', 'radio');
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  await advanceTimers(15 * SECOND_MS);
  backend.intercept = respondNormally;
  await pressControl('Retry');
  expect(screen.getByText('No cases scheduled')).toBeOnTheScreen();
});

test('with notifications denied, the badge still counts notices', async () => {
  const {backend, addRoom} = await openToday({
    pushChannel: {register: async () => null},
  });
  backend.intercept = (name, respond) =>
    name === 'listNotices' ? {notices: [], unreadCount: 2} : respond();
  await act(() => addRoom('OR 3'));
  expect(await screen.findByLabelText('Notices, 2 unread')).toBeOnTheScreen();
  expect(countRequests(backend, 'savePushToken')).toBe(0);
});

test('a crashed screen is reported and can be reloaded', async () => {
  const {backend} = await openToday();
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  const respondNormally = backend.intercept;
  backend.intercept = (name, respond) =>
    name === 'listNotices' ? {notices: null} : respond();
  await advanceTimers(MINUTE_MS);
  await pressControl('Notices');
  await screen.findByText('This screen stopped working');
  expect(countRequests(backend, 'reportError')).toBe(1);

  backend.intercept = respondNormally;
  await pressControl('Reload');
  expect(screen.getByText('No notices')).toBeOnTheScreen();
  consoleError.mockRestore();
});
