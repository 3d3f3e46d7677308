import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {Keychain} from '../DeviceServices';

const nativeKeychain: Keychain = {
  async getSecret(service): Promise<string | undefined> {
    const credentials = await getGenericPassword({service});
    return credentials ? credentials.password : undefined;
  },
  async setSecret(service, value): Promise<void> {
    // THIS_DEVICE_ONLY keeps the secret from being restored to another device.
    await setGenericPassword(service, value, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async removeSecret(service): Promise<void> {
    await resetGenericPassword({service});
  },
};

export default nativeKeychain;
