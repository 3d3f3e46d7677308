import type {RouteInput, RouteName, RouteResponse} from '@core/api/routeTable';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getQueryKey,
  PERSISTED_GC_TIME_MS,
  type QueryMeta,
} from '@utils/queryCache';
import useScreenFrame from './useScreenFrame';
import useSession from './useSession';

type QueryOptions = QueryMeta & {
  enabled?: boolean;
  /** Shows the previous input's data while the next loads, as a search list should. */
  keepsPreviousData?: boolean;
  refetchIntervalMs?: number;
  refetchesOnShow?: boolean;
  /** Fetched once for each time that it is shown, such as a proposal that the user then edits. */
  isSnapshot?: boolean;
};

export type BackendQuery<Name extends RouteName> = UseQueryResult<
  RouteResponse<Name>
>;

export default function useBackendQuery<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  options: QueryOptions,
): BackendQuery<Name> {
  const {
    enabled,
    keepsPreviousData,
    refetchIntervalMs,
    refetchesOnShow,
    isSnapshot,
    ...meta
  } = options;
  const {callApi} = useSession();
  const {isFocused} = useScreenFrame();
  return useQuery({
    queryKey: getQueryKey(name, input),
    queryFn: (): Promise<unknown> => callApi(name, input),
    meta,
    enabled,
    gcTime: meta.isPersisted ? PERSISTED_GC_TIME_MS : undefined,
    // Screens stay mounted behind others. They catch up when they are shown again.
    subscribed: isFocused,
    refetchInterval: refetchIntervalMs,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    ...(refetchesOnShow && {staleTime: 0}),
    ...(isSnapshot && {gcTime: 0, staleTime: Infinity}),
  });
}
