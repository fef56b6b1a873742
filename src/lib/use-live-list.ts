import type { QueryKey } from '@tanstack/react-query';
import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';

import { useIsOnline } from './network';
import type { PagedQueryState } from './query-state';
import { type LiveSource, useLiveQuery } from './use-live-query';

export const PAGE_SIZE = 20;

type ListWindow<Item> = { items: Item[]; itemLimit: number };

/** A live list whose limit grows by one page at each `loadMore`. Growing reads the earlier items again. */
export function useLiveList<Item>(
  queryKey: QueryKey,
  buildSource: (itemLimit: number) => LiveSource<Item[]>,
  pageSize = PAGE_SIZE,
): PagedQueryState<Item> {
  const isOnline = useIsOnline();
  const queryHash = hashKey(queryKey);
  const [limitByQueryHash, setLimitByQueryHash] = useState<Record<string, number>>({});
  const itemLimit = limitByQueryHash[queryHash] ?? pageSize;

  const { data, error, refetch } = useLiveQuery<ListWindow<Item>>(
    queryKey,
    (onData, onError) => buildSource(itemLimit)((items) => onData({ items, itemLimit }), onError),
    itemLimit,
  );

  return {
    data: data?.items,
    error,
    refetch,
    hasMore: data !== undefined && data.items.length === data.itemLimit,
    isLoadingMore: isOnline && !error && data !== undefined && data.itemLimit < itemLimit,
    loadMore: () => {
      if (data?.items.length === itemLimit) setLimitByQueryHash({ [queryHash]: itemLimit + pageSize });
    },
  };
}
