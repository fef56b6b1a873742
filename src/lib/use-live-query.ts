import { hashKey, type QueryKey, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { AppError, getErrorDetails } from './errors';
import { REQUEST_TIMEOUT_MS } from './network';
import type { QueryState } from './query-state';

/** Starts a listener and returns the function that ends it. */
export type LiveSource<Data> = (onData: (data: Data) => void, onError: (error: Error) => void) => () => void;

export function mapLiveSource<Input, Output>(
  source: LiveSource<Input>,
  mapData: (data: Input) => Output,
): LiveSource<Output> {
  return (onData, onError) => source((data) => onData(mapData(data)), onError);
}

/**
 * Listens to `source` while the component is mounted, and keeps its data in the persisted query cache.
 * A null `source` starts no listener. The listener restarts when `queryKey` or `sourceVersion` changes.
 */
export function useLiveQuery<Data>(
  queryKey: QueryKey,
  source: LiveSource<Data> | null,
  sourceVersion = 0,
): QueryState<Data> {
  const queryClient = useQueryClient();
  const { data } = useQuery<Data>({ queryKey, queryFn: skipToken });
  const [retryCount, setRetryCount] = useState(0);
  const [failure, setFailure] = useState<{ listenerId: string; error: Error } | null>(null);
  const listenerId = hashKey([queryKey, source !== null, sourceVersion, retryCount]);

  const startListener = useEffectEvent(() => {
    if (!source) return undefined;

    const timer = setTimeout(() => {
      handleError(new AppError(`No snapshot within ${REQUEST_TIMEOUT_MS} ms.`, { reason: 'unreachable' }));
    }, REQUEST_TIMEOUT_MS);

    function handleData(nextData: Data): void {
      clearTimeout(timer);
      queryClient.setQueryData(queryKey, nextData);
      setFailure(null);
    }

    function handleError(error: Error): void {
      clearTimeout(timer);
      // Data that the user may no longer read must not stay on the device.
      if (getErrorDetails(error).reason === 'permission_denied') {
        void queryClient.resetQueries({ queryKey, exact: true });
      }
      setFailure({ listenerId, error });
    }

    const stopListener = source(handleData, handleError);
    return () => {
      clearTimeout(timer);
      stopListener();
    };
  });

  useEffect(() => startListener(), [listenerId]);
  const refetch = useCallback(() => setRetryCount((count) => count + 1), []);

  return {
    data,
    error: failure?.listenerId === listenerId ? failure.error : null,
    refetch,
  };
}
