import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { QueryState } from '@/lib/query-state';

import { fetchQueueCounts, type QueueCounts } from './api';
import { operatorKeys } from './query-keys';

/** Fetched again whenever the screen gains focus, because a count cannot be listened to. */
export function useQueueCounts(): QueryState<QueueCounts> {
  return useQuery({
    queryKey: operatorKeys.queueCounts,
    queryFn: fetchQueueCounts,
    enabled: useIsFocused(),
    staleTime: 0,
  });
}
