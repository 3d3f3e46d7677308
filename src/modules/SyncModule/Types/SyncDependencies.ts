import type {KeyValueStorage} from '@device/DeviceServices';
import type {AppServices} from '@hooks/useServices';
import type {SessionManager} from '@hooks/useSession';
import {QueryClient} from '@tanstack/react-query';

export type SyncDependencies = AppServices & {
  session: Pick<SessionManager, 'callApi' | 'getAccessToken'>;
  storage: KeyValueStorage;
  queryClient: QueryClient;
};
