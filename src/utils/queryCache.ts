import type {RouteName} from '@core/api/routeTable';
import type {Topic} from '@core/api/schemas/sync';
import {DAY_MS} from '@core/rules/spans';
import {QueryClient} from '@tanstack/react-query';

/** How long an unused persisted query stays in memory, and therefore on the device. */
export const PERSISTED_GC_TIME_MS = DAY_MS;

export type QueryMeta = {
  /** A change to any of these topics refetches the query. */
  topics: readonly Topic[];
  /** Keeps the data on the device for offline use. Never set it for data with contact numbers. */
  isPersisted?: boolean;
};

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: QueryMeta;
  }
}

export function getQueryKey(
  name: RouteName,
  input: unknown,
): readonly unknown[] {
  return [name, input];
}

export function invalidateTopics(
  queryClient: QueryClient,
  topics: readonly Topic[],
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({meta}) => topics.some(topic => meta?.topics.includes(topic)),
  });
}
