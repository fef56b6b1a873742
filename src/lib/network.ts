import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { AppError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Feeds the connection and foreground state to React Query, which the rest of the app reads them from. */
export function trackDeviceState(): void {
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) => setFocused(status === 'active'));
    return () => subscription.remove();
  });
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function rejectAfterTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  const timeoutError = new AppError(`No response within ${timeoutMs} ms.`, { reason: 'timeout' });
  return pTimeout(promise, { milliseconds: timeoutMs, message: timeoutError });
}

/** Runs `sendRequest` with a timeout. Offline it fails at once and sends nothing. */
export async function requestOnline<Result>(
  sendRequest: () => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  if (!onlineManager.isOnline()) throw new AppError('The device is offline.', { reason: 'offline' });
  return rejectAfterTimeout(sendRequest(), timeoutMs);
}
