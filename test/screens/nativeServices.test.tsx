import nativeDevice from '@device/native/nativeDevice';
import NetInfo from '@react-native-community/netinfo';
import {pick as pickDocuments} from '@react-native-documents/picker';
import {lightTheme} from '@styles/theme';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {createMMKV} from 'react-native-mmkv';
import {PaperProvider} from 'react-native-paper';
import {request} from 'react-native-permissions';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-mmkv', () => ({createMMKV: jest.fn()}));
jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-keychain', () => {
  const passwords = new Map();
  return {
    ACCESSIBLE: {},
    getGenericPassword: async ({service}) =>
      passwords.has(service) && {password: passwords.get(service)},
    setGenericPassword: async (_username, password, {service}) =>
      passwords.set(service, password),
    resetGenericPassword: async ({service}) => passwords.delete(service),
  };
});

const {
  keychain,
  network,
  permissions,
  pickers,
  openStorage,
  DatePicker,
  MediaView,
} = nativeDevice;

test('a removed secret reads as undefined', async () => {
  await keychain.setSecret('token', 'value');
  expect(await keychain.getSecret('token')).toBe('value');
  await keychain.removeSecret('token');
  expect(await keychain.getSecret('token')).toBeUndefined();
});

test('storage is encrypted with the same random 32-byte key on every start', async () => {
  await openStorage();
  await openStorage();
  const [[first], [second]] = createMMKV.mock.calls;
  expect(first).toMatchObject({
    encryptionType: 'AES-256',
    encryptionKey: expect.stringMatching(/^[\w-]{32}$/),
  });
  expect(second).toEqual(first);
});

test.each([
  [false, false],
  [null, true],
  [true, true],
])(
  'a network state of %s is reported as online: %s',
  (isConnected, isOnline) => {
    const listener = jest.fn();
    network.subscribe(listener);
    NetInfo.addEventListener.mock.lastCall[0]({isConnected});
    expect(listener).toHaveBeenCalledWith(isOnline);
  },
);

test('a blocked camera is reported as denied', async () => {
  request.mockResolvedValueOnce('blocked');
  expect(await permissions.requestAccess('camera')).toBe(false);
});

test('a cancelled photo picker resolves to null', async () => {
  launchImageLibrary.mockResolvedValueOnce({didCancel: true});
  expect(await pickers.pickMedia('photo', 'library')).toBeNull();
});

test('a picked photo is requested as JPEG and uploaded by its URI', async () => {
  launchImageLibrary.mockResolvedValueOnce({
    assets: [{uri: 'file:///tray.jpg', fileName: 'tray.jpg', fileSize: 9}],
  });
  expect(await pickers.pickMedia('photo', 'library')).toMatchObject({
    sizeBytes: 9,
    formDataValue: {uri: 'file:///tray.jpg'},
  });
  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({assetRepresentationMode: 'compatible'}),
  );
});

test('a cancelled file picker resolves to null', async () => {
  pickDocuments.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});
  expect(await pickers.pickSpreadsheet()).toBeNull();
});

test('the date picker returns the wall date that was chosen', () => {
  const onConfirm = jest.fn();
  render(
    <PaperProvider theme={lightTheme}>
      <DatePicker
        mode="date"
        title="Date"
        value="2027-03-13"
        onConfirm={onConfirm}
        onDismiss={() => {}}
      />
    </PaperProvider>,
  );
  fireEvent(
    screen.UNSAFE_getByType('DateTimePicker'),
    'valueChange',
    {},
    new Date('2027-03-14T00:30:00Z'),
  );
  fireEvent.press(screen.getByLabelText('Done'));
  expect(onConfirm).toHaveBeenCalledWith('2027-03-14');
});

test('the video player sends the bearer token', () => {
  const source = {
    uri: 'https://example.test/video',
    headers: {Authorization: 'Bearer token'},
  };
  render(
    <MediaView
      kind="video"
      source={source}
      label="Video"
      fit="contain"
      onError={() => {}}
    />,
  );
  expect(screen.getByLabelText('Video')).toHaveProp('source', source);
});
