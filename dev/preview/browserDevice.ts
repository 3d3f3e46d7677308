import type {UploadFile} from '@core/api/routeTable';
import type {DeviceServices, KeyValueStorage} from '@device/DeviceServices';
import BrowserDatePicker from './BrowserDatePicker';
import BrowserMediaView from './BrowserMediaView';

const storage: KeyValueStorage = {
  getString: key => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  remove: key => localStorage.removeItem(key),
};

function subscribeToNetwork(listener: (isOnline: boolean) => void): () => void {
  const subscription = new AbortController();
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => listener(navigator.onLine), {
      signal: subscription.signal,
    });
  }
  listener(navigator.onLine);
  return () => subscription.abort();
}

function pickFile(accept: string): Promise<UploadFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
  });
  return new Promise(resolve => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(
        file
          ? {name: file.name, sizeBytes: file.size, formDataValue: file}
          : null,
      );
    });
    input.click();
  });
}

/** The browser's stand-ins for the phone's services. Nothing here is encrypted. */
export const browserDevice: DeviceServices = {
  keychain: {
    getSecret: async name => storage.getString(name),
    setSecret: async (name, value) => storage.set(name, value),
    removeSecret: async name => storage.remove(name),
  },
  openStorage: async () => storage,
  network: {subscribe: subscribeToNetwork},
  permissions: {
    requestAccess: async source =>
      source === 'library' ||
      (await navigator.permissions.query({name: 'camera'})).state !== 'denied',
    openSettings: async () =>
      console.info(
        'A phone opens its settings here. In a browser, use the site settings in the address bar.',
      ),
  },
  pickers: {
    pickMedia: kind => pickFile(kind === 'photo' ? 'image/*' : 'video/*'),
    pickSpreadsheet: () => pickFile('.csv,.tsv,.txt,.xlsx'),
  },
  MediaView: BrowserMediaView,
  DatePicker: BrowserDatePicker,
};
