import ActionButton from '@components/ActionButton';
import {fireEvent, screen} from '@testing-library/react-native';
import {createTestApp, pressControl, signInAs} from './support/createTestApp';

async function openAsAdmin(device = {}) {
  const app = await createTestApp({device});
  await app.startApp();
  await signInAs(app.admin);
  return app;
}

describe('the booking form', () => {
  async function moveCaseTo(date, time) {
    const app = await openAsAdmin({
      DatePicker: ({onConfirm}) => (
        <ActionButton label="Pick the date" onPress={() => onConfirm(date)} />
      ),
    });
    await pressControl(/Total knee/);
    await pressControl('Edit');
    await pressControl(/^Date/);
    await pressControl('Pick the date');
    fireEvent.changeText(screen.getByLabelText('Start'), time);
    await pressControl('Save');
    return async () => (await app.getCase(app.booked.id)).plannedStart;
  }

  test('refuses a time that the clocks skip', async () => {
    await moveCaseTo('2027-03-14', '02:30');
    expect(screen.getByText(/this time does not exist/)).toBeOnTheScreen();
  });

  test('asks about a time that happens twice', async () => {
    const getSavedStart = await moveCaseTo('2027-11-07', '01:30');
    expect(screen.getByText('Choose which one you mean')).toBeOnTheScreen();
    await pressControl('After the change', 'radio');
    await pressControl('Save');
    expect(await getSavedStart()).toBe('2027-11-07T06:30:00.000Z');
  });

  test('asks before discarding what was typed', async () => {
    await moveCaseTo('2027-01-13', 'noonish');
    await pressControl('Close');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Start')).toHaveDisplayValue('noonish');
  });
});

test('the camera is requested only when adding media, and a denial links to settings', async () => {
  const permissions = {
    requestAccess: jest.fn(async () => false),
    openSettings: jest.fn(async () => {}),
  };
  await openAsAdmin({permissions});
  await pressControl(/Add a procedure/);
  await pressControl('New template');
  await pressControl('Add step');
  await pressControl('Add photo');
  expect(permissions.requestAccess).not.toHaveBeenCalled();
  await pressControl('Use the camera');
  await pressControl('Open settings');
  expect(permissions.openSettings).toHaveBeenCalledTimes(1);
});
