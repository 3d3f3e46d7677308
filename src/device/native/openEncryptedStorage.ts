import 'react-native-get-random-values';
import {createMMKV} from 'react-native-mmkv';
import type {Keychain, KeyValueStorage} from '../DeviceServices';

// Provided by react-native-get-random-values; Hermes has no `crypto`.
declare const crypto: {getRandomValues(array: Uint8Array): Uint8Array};

const ENCRYPTION_KEY_NAME = 'suiteday.storage-key';
// MMKV takes its AES-256 key as a string of at most 32 bytes, so each character must be ASCII.
const ENCRYPTION_KEY_LENGTH = 32;
const KEY_ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

async function createEncryptionKey(keychain: Keychain): Promise<string> {
  const randomBytes = crypto.getRandomValues(
    new Uint8Array(ENCRYPTION_KEY_LENGTH),
  );
  const encryptionKey = Array.from(randomBytes, byte =>
    KEY_ALPHABET.charAt(byte % KEY_ALPHABET.length),
  ).join('');
  await keychain.setSecret(ENCRYPTION_KEY_NAME, encryptionKey);
  return encryptionKey;
}

export default async function openEncryptedStorage(
  keychain: Keychain,
): Promise<KeyValueStorage> {
  const encryptionKey =
    (await keychain.getSecret(ENCRYPTION_KEY_NAME)) ??
    (await createEncryptionKey(keychain));
  return createMMKV({
    id: 'suiteday',
    encryptionKey,
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
}
