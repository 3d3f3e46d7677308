import type {UploadFile} from '@core/api/routeTable';
import type {MediaKind} from '@core/api/schemas/media';
import type {ComponentType} from 'react';

/** The platform's secure store. */
export interface Keychain {
  getSecret(name: string): Promise<string | undefined>;
  setSecret(name: string, value: string): Promise<void>;
  removeSecret(name: string): Promise<void>;
}

export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** `value` is a wall date (YYYY-MM-DD) or time (HH:mm), so the device's zone plays no part. */
export type DatePickerProps = Readonly<{
  mode: 'date' | 'time';
  title: string;
  value: string;
  onConfirm(value: string): void;
  onDismiss(): void;
}>;

export type MediaSource = 'camera' | 'library';

export interface DevicePermissions {
  /** Asks the user if needed, and resolves to whether `source` may be used. */
  requestAccess(source: MediaSource): Promise<boolean>;
  openSettings(): Promise<void>;
}

/** Each method resolves to null if the user cancels. */
export interface FilePickers {
  pickMedia(kind: MediaKind, source: MediaSource): Promise<UploadFile | null>;
  pickSpreadsheet(): Promise<UploadFile | null>;
}

/** Fills its parent. `source.headers` carry the bearer token. */
export type MediaViewProps = Readonly<{
  kind: MediaKind;
  source: {uri: string; headers: Record<string, string>};
  label: string;
  fit: 'cover' | 'contain';
  onError(): void;
}>;

export type DeviceServices = {
  keychain: Keychain;
  /** Opens the encrypted storage for the cache and the offline queue. */
  openStorage(): Promise<KeyValueStorage>;
  network: NetworkMonitor;
  permissions: DevicePermissions;
  pickers: FilePickers;
  MediaView: ComponentType<MediaViewProps>;
  /** Visible while mounted. */
  DatePicker: ComponentType<DatePickerProps>;
};
