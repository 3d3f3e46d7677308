import NetInfo from '@react-native-community/netinfo';
import type {DeviceServices} from '../DeviceServices';
import NativeDatePicker from './NativeDatePicker';
import nativeKeychain from './nativeKeychain';
import NativeMediaView from './NativeMediaView';
import nativePermissions from './nativePermissions';
import nativePickers from './nativePickers';
import openEncryptedStorage from './openEncryptedStorage';

// By default NetInfo polls a Google address. The app asks its own server instead, which may be on an intranet.
NetInfo.configure({reachabilityShouldRun: () => false});

const nativeDevice: DeviceServices = {
  keychain: nativeKeychain,
  openStorage: () => openEncryptedStorage(nativeKeychain),
  network: {
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected !== false),
      ),
  },
  permissions: nativePermissions,
  pickers: nativePickers,
  MediaView: NativeMediaView,
  DatePicker: NativeDatePicker,
};

export default nativeDevice;
