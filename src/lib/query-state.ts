import { useIsOnline } from './network';

/** What a screen needs of any query, live or fetched. `data` is undefined until the first result. */
export type QueryState<Data> = {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
};

export type PagedQueryState<Item> = QueryState<Item[]> & {
  hasMore: boolean;
  loadMore(): void;
  isLoadingMore: boolean;
};

/** Joins named queries into one, whose data arrives when all of theirs has. */
export function combineQueries<Data extends Record<string, unknown>>(queriesByName: {
  [Name in keyof Data]: QueryState<Data[Name]>;
}): QueryState<Data> {
  const entries = Object.entries<QueryState<unknown>>(queriesByName);
  const pendingQueries = entries.map(([, query]) => query).filter((query) => query.data === undefined);
  const dataByName = Object.fromEntries(entries.map(([name, query]) => [name, query.data]));
  return {
    data: pendingQueries.length === 0 ? (dataByName as Data) : undefined,
    error: pendingQueries.find((query) => query.error)?.error ?? null,
    refetch: () => Promise.all(entries.map(([, query]) => query.refetch())),
  };
}

/** Whether QueryView shows the skeleton of `query`. */
export function useIsLoading(query: QueryState<unknown>): boolean {
  return useIsOnline() && query.data === undefined && query.error === null;
}
