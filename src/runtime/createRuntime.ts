import {MINUTE_MS} from '@core/rules/spans';
import type {AppServices} from '@hooks/useServices';
import type {SessionManager} from '@hooks/useSession';
import createSessionManager from '@modules/AccessModule/Helpers/createSessionManager';
import {
  sessionSlice,
  setSignedInMember,
} from '@modules/AccessModule/State/sessionSlice';
import {
  deleteOfflineCache,
  startOfflineCache,
} from '@modules/SyncModule/Helpers/offlineCache';
import {
  connectionSlice,
  setDeviceOnline,
} from '@modules/SyncModule/State/connectionSlice';
import {queueSlice} from '@modules/SyncModule/State/queueSlice';
import runSync from '@modules/SyncModule/State/runSync';
import type {SyncDependencies} from '@modules/SyncModule/Types/SyncDependencies';
import {combineSlices, configureStore, type Store} from '@reduxjs/toolkit';
import {QueryClient} from '@tanstack/react-query';
import createSagaMiddleware from 'redux-saga';

export type Runtime = {
  store: Store;
  queryClient: QueryClient;
  session: SessionManager;
  stop(): void;
};

/** Builds everything that outlives a screen, and restores the last session from the device. */
export default async function createRuntime(
  services: AppServices,
): Promise<Runtime> {
  const {backend, device} = services;
  const storage = await device.openStorage();
  const sagaMiddleware = createSagaMiddleware();
  const store = configureStore({
    reducer: combineSlices(sessionSlice, connectionSlice, queueSlice),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({thunk: false}).concat(sagaMiddleware),
  });
  // Change events invalidate queries, and a failure shows at once with its own Retry.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false, staleTime: MINUTE_MS},
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
  const session = createSessionManager({
    backend,
    keychain: device.keychain,
    onMemberChange: switchMember,
  });
  const dependencies: SyncDependencies = {
    ...services,
    session,
    storage,
    queryClient,
  };
  let memberCleanups: (() => void)[] = [];

  function stopMember(): void {
    memberCleanups.forEach(cleanUp => cleanUp());
    memberCleanups = [];
    queryClient.clear();
  }

  async function switchMember(memberId: string | null): Promise<void> {
    store.dispatch(setSignedInMember(null));
    stopMember();
    if (!memberId) {
      deleteOfflineCache(storage);
      return;
    }
    const stopOfflineCache = await startOfflineCache(dependencies, memberId);
    const syncTask = sagaMiddleware.run(runSync, dependencies, memberId);
    memberCleanups = [stopOfflineCache, () => syncTask.cancel()];
    store.dispatch(setSignedInMember(memberId));
  }

  await session.restoreSession();
  const unsubscribeNetwork = device.network.subscribe(isOnline =>
    store.dispatch(setDeviceOnline(isOnline)),
  );

  function stop(): void {
    unsubscribeNetwork();
    stopMember();
  }

  return {store, queryClient, session, stop};
}
