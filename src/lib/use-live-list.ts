import { hashKey, type QueryKey, replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

import { useIsOnline } from './network';
import type { PagedQueryState } from './query-state';
import { type LiveSource, useLiveQuery } from './use-live-query';

export const PAGE_SIZE = 20;

type ListWindow<Item> = { items: Item[]; itemLimit: number };

/**
 * A live list whose limit doubles at each `loadMore`. A new limit reads the earlier items again, and doubling
 * keeps the total under twice the last limit. Listeners on separate pages would cost about as much: an insertion
 * or removal moves the end of a limited page, so each page would be read a second time to fix its end.
 */
export function useLiveList<Item>(
  queryKey: QueryKey,
  buildSource: (itemLimit: number) => LiveSource<Item[]>,
  pageSize = PAGE_SIZE,
): PagedQueryState<Item> {
  const isOnline = useIsOnline();
  const queryHash = hashKey(queryKey);
  const [limitByQueryHash, setLimitByQueryHash] = useState<Record<string, number>>({});
  const itemLimit = limitByQueryHash[queryHash] ?? pageSize;

  // Another mounted screen can cache the same list with another limit, so each keeps its own window.
  const [windowByQueryHash, setWindowByQueryHash] = useState<Record<string, ListWindow<Item>>>({});

  const source: LiveSource<ListWindow<Item>> = (onData, onError) =>
    buildSource(itemLimit)((items) => {
      // Unchanged items keep their identity, so that their rows do not render again.
      setWindowByQueryHash((windows) => replaceEqualDeep(windows, { [queryHash]: { items, itemLimit } }));
      onData({ items, itemLimit });
    }, onError);
  const { data: cachedWindow, error, refetch } = useLiveQuery(queryKey, source, itemLimit);
  const data = cachedWindow && (windowByQueryHash[queryHash] ?? cachedWindow);

  return {
    data: data?.items,
    error,
    refetch,
    hasMore: data !== undefined && data.items.length === data.itemLimit,
    isLoadingMore: isOnline && !error && data !== undefined && data.itemLimit < itemLimit,
    loadMore: () => {
      if (data?.items.length === itemLimit) setLimitByQueryHash({ [queryHash]: 2 * itemLimit });
    },
  };
}
