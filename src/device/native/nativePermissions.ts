import {Platform} from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import type {DevicePermissions} from '../DeviceServices';

const nativePermissions: DevicePermissions = {
  async requestAccess(source): Promise<boolean> {
    // The system photo pickers and Android's camera app run outside this app, and need no permission.
    if (source === 'library' || Platform.OS !== 'ios') {
      return true;
    }
    return (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.GRANTED;
  },
  openSettings: () => openSettings('application'),
};

export default nativePermissions;
