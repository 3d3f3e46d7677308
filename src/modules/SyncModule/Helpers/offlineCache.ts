import {DAY_MS} from '@core/rules/spans';
import type {KeyValueStorage} from '@device/DeviceServices';
import isAccessError from '@helpers/isAccessError';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import {PERSISTED_GC_TIME_MS} from '@utils/queryCache';
import type {SyncDependencies} from '../Types/SyncDependencies';

const CACHE_KEY = 'cache';
/** Increase it when a persisted response changes shape. The cache is then fetched again. */
const CACHE_VERSION = 1;
const CACHE_MAX_AGE_MS = 7 * DAY_MS;

export function deleteOfflineCache(storage: KeyValueStorage): void {
  storage.remove(CACHE_KEY);
}

/** Restores the member's persisted queries and keeps saving them. Resolves to the function that stops saving. */
export async function startOfflineCache(
  {storage, queryClient}: SyncDependencies,
  memberId: string,
): Promise<() => void> {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: CACHE_KEY,
    storage: {
      getItem: key => storage.getString(key),
      // Writes are throttled, so one can still be pending after sign-out has deleted the cache.
      setItem: (key, value) =>
        isStopped ? undefined : storage.set(key, value),
      removeItem: () => deleteOfflineCache(storage),
    },
  });
  // Another member's cache has another buster, and is discarded unread.
  const options = {
    queryClient,
    persister,
    buster: `${CACHE_VERSION} ${memberId}`,
  };
  await persistQueryClientRestore({
    ...options,
    maxAge: CACHE_MAX_AGE_MS,
    hydrateOptions: {defaultOptions: {queries: {gcTime: PERSISTED_GC_TIME_MS}}},
  });
  await queryClient.invalidateQueries();

  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: ({meta, state}) =>
        meta?.isPersisted === true &&
        Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS &&
        !isAccessError(state.error),
    },
  });
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
