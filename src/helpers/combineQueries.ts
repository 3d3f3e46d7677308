export type QueryState<Data> = {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch(): unknown;
};

/** Returns the state of `data`, which is derived from all of `queries`. */
export default function combineQueries<Data>(
  data: Data | undefined,
  queries: readonly QueryState<unknown>[],
): QueryState<Data> {
  return {
    data,
    error: queries.find(({error}) => error)?.error ?? null,
    isFetching: queries.some(({isFetching}) => isFetching),
    refetch: () => queries.map(query => query.refetch()),
  };
}
