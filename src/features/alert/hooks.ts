import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useSession } from '@/features/auth';
import type { PagedQueryState, QueryState } from '@/lib/query-state';
import { useLiveList } from '@/lib/use-live-list';
import { useLiveQuery } from '@/lib/use-live-query';
import type { Alert, AlertPrefs } from '@domain/alert/types';

import {
  type AlertPrefChange,
  fetchUnreadCount,
  markAlertRead,
  markAllAlertsRead,
  saveAlertPref,
  watchAlertPrefs,
  watchAlerts,
  watchUnreadAlerts,
} from './api';
import { alertKeys } from './query-keys';

const LATEST_UNREAD_LIMIT = 3;

export function useAlerts(): PagedQueryState<Alert> {
  const { userId } = useSession();
  return useLiveList(alertKeys.list, (alertLimit) => watchAlerts(userId, alertLimit));
}

/** Empty while loading. Firestore serves every caller from one listener. */
export function useLatestUnreadAlerts(): Alert[] {
  const { userId } = useSession();
  return useLiveQuery(alertKeys.latestUnread, watchUnreadAlerts(userId, LATEST_UNREAD_LIMIT)).data ?? [];
}

/** Counts on the server, for one document read, only when the listener may not hold every unread alert. */
export function useUnreadCount(): number {
  const { userId } = useSession();
  const latestAlerts = useLatestUnreadAlerts();
  const isAtLimit = latestAlerts.length === LATEST_UNREAD_LIMIT;
  const { data: serverCount = 0 } = useQuery({
    queryKey: alertKeys.unreadCount(latestAlerts[0]?.id),
    queryFn: () => fetchUnreadCount(userId),
    enabled: isAtLimit,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return isAtLimit ? Math.max(serverCount, latestAlerts.length) : latestAlerts.length;
}

export function useMarkAlertRead(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (alertId) => markAlertRead(alertId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: alertKeys.unreadCounts }),
  });
}

export function useMarkAllAlertsRead(): UseMutationResult<void, Error, void> {
  const { userId } = useSession();
  return useMutation({ mutationFn: () => markAllAlertsRead(userId) });
}

export function useAlertPrefs(): QueryState<AlertPrefs> {
  return useLiveQuery(alertKeys.prefs, watchAlertPrefs(useSession().userId));
}

export function useSaveAlertPref(): UseMutationResult<void, Error, AlertPrefChange> {
  const { userId } = useSession();
  return useMutation({ mutationFn: (change) => saveAlertPref(userId, change) });
}
