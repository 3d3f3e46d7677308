import {SECOND_MS} from '@core/rules/spans';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import App from '../../../App';
import {FakeBackend} from '../../fake/FakeBackend';
import {
  createTestFacility,
  TEST_PASSWORD,
} from '../../support/createTestFacility';
import {toEpochMs} from '../../support/time';

const TEMPLATE = {
  steps: ['Expose', 'Repair', 'Close'].map(title => ({
    title,
    ownerRole: 'surgeon',
  })),
  setupItems: ['Tray', 'Saw'].map(name => ({
    section: 'Back table',
    name,
    qty: 1,
    required: false,
  })),
};

export function advanceTimers(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, {name})).at(-1));
  await advanceTimers();
}

export async function signInAs({email}, password = TEST_PASSWORD) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressControl('Sign in');
}

/** The whole app on the fake backend, with a phone whose storage outlives `restartApp`. */
export async function createTestApp({device = {}, ...otherServices} = {}) {
  jest.setSystemTime(toEpochMs('08:00'));
  const backend = new FakeBackend(Date);
  const facility = await createTestFacility(
    {clock: Date, backend: {sendRequest: backend.handleRequest}},
    TEMPLATE,
  );
  const nurse = await facility.joinAs('nurse');
  const booked = await facility.bookCase('08:00', {team: [nurse]});
  const storage = new Map();
  const secrets = new Map();
  const services = {
    backend,
    clock: Date,
    device: {
      keychain: {
        getSecret: async name => secrets.get(name),
        setSecret: async (name, value) => secrets.set(name, value),
        removeSecret: async name => secrets.delete(name),
      },
      openStorage: async () => ({
        getString: key => storage.get(key),
        set: (key, value) => storage.set(key, value),
        remove: key => storage.delete(key),
      }),
      network: {subscribe: () => () => {}},
      ...device,
    },
    ...otherServices,
  };

  async function startApp() {
    render(<App services={services} />);
    await advanceTimers();
  }

  async function restartApp() {
    // The cache is written at most once a second.
    await advanceTimers(2 * SECOND_MS);
    screen.unmount();
    await startApp();
  }

  return {...facility, backend, storage, nurse, booked, startApp, restartApp};
}
