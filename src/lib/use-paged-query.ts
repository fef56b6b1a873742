import { type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { PagedQueryState } from './query-state';
import { PAGE_SIZE } from './use-live-list';

/** Fetches up to `pageSize` items that follow `lastItem`, or the first ones when it is null. */
export type PageFetcher<Item> = (lastItem: Item | null, pageSize: number) => Promise<Item[]>;

/** A list that is fetched one page at a time and refreshed on request. */
export function usePagedQuery<Item>(queryKey: QueryKey, fetchPage: PageFetcher<Item>): PagedQueryState<Item> {
  const { data, error, refetch, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } =
    useInfiniteQuery({
      queryKey,
      queryFn: ({ pageParam }) => fetchPage(pageParam.lastItem, PAGE_SIZE),
      initialPageParam: { lastItem: null as Item | null },
      getNextPageParam: (page) => (page.length < PAGE_SIZE ? undefined : { lastItem: page.at(-1) ?? null }),
    });
  const items = useMemo(() => data?.pages.flat(), [data]);

  return {
    data: items,
    error,
    refetch,
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore: () => {
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
  };
}
