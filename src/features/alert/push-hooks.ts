import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { Platform } from 'react-native';

import { rejectAfterTimeout, REQUEST_TIMEOUT_MS } from '@/lib/network';
import type { PushPermissionState } from '@/services/push-gateway';
import { useServices } from '@/services/services';
import { HOUR_MS } from '@domain/time/seoul-time';

import { deleteDeviceToken, saveDeviceToken } from './api';
import { alertKeys } from './query-keys';

const REGISTRATION_RETRY_COUNT = 5;

/** Read again whenever the app returns to the foreground, as it does from the system settings. */
export function usePushPermission(): PushPermissionState | undefined {
  const { pushGateway } = useServices();
  return useQuery({
    queryKey: alertKeys.pushPermission,
    queryFn: () => pushGateway.permissionState(),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

export function useRequestPushPermission(): UseMutationResult<PushPermissionState, Error, void> {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => pushGateway.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(alertKeys.pushPermission, permission),
  });
}

/** While push is permitted, saves the device's token at every launch and once stale, since tokens rotate. */
export function useDeviceRegistration(): void {
  const { pushGateway } = useServices();
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  useQuery({
    queryKey: alertKeys.deviceTokenId,
    queryFn: async ({ client, queryKey }) =>
      saveDeviceToken({ token: await pushGateway.register(), platform }, client.getQueryData(queryKey)),
    enabled: usePushPermission() === 'granted',
    refetchOnMount: 'always',
    staleTime: HOUR_MS,
    retry: REGISTRATION_RETRY_COUNT,
  });
}

async function deleteRegisteredToken(queryClient: QueryClient): Promise<void> {
  const queryKey = alertKeys.deviceTokenId;
  // Waits for a registration in progress, which would otherwise store its token after the deletion.
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
  const tokenId = queryClient.getQueryData<string>(queryKey);
  if (tokenId) await deleteDeviceToken(tokenId);
}

/**
 * Returns the function to await before sign-out. It deletes the token on the server and invalidates it on the
 * device, either of which stops the account's pushes. It rejects when both fail, as on an offline Android
 * phone; sign-out must then fail too, or the phone's next user would receive this account's pushes.
 */
export function useUnregisterDevice(): () => Promise<void> {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();

  return async () => {
    const [deletion, invalidation] = await Promise.allSettled([
      rejectAfterTimeout(deleteRegisteredToken(queryClient), REQUEST_TIMEOUT_MS),
      rejectAfterTimeout(pushGateway.unregister(), REQUEST_TIMEOUT_MS),
    ]);
    if (deletion.status === 'rejected' && invalidation.status === 'rejected') throw deletion.reason;
  };
}
