import type { PushGateway, PushPermissionState } from '@/services/push-gateway';
import type { PushMessage, PushPayload } from '@domain/alert/push-message';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { FAKE_PUSH_PERMISSION_KEY } from './fake-push-permission';

const TOKEN_STORAGE_KEY = 'fake-push-token';

/** Reports each message that is sent to `token`, until the returned function is called. */
export type PushFeed = (token: string, onMessage: (message: PushMessage) => void) => () => void;

type FakePushGateway = PushGateway & {
  sentMessages: PushMessage[];
  /** Records the message and fires `onReceive`. */
  sendMessage(message: PushMessage): void;
  /** Fires `onOpen`, at once or, as after a cold start, when its first listener is added. */
  tapNotification(payload: PushPayload): void;
};

async function readPermissionState(): Promise<PushPermissionState> {
  const storedState = await AsyncStorage.getItem(FAKE_PUSH_PERMISSION_KEY);
  return storedState === 'granted' || storedState === 'denied' ? storedState : 'undetermined';
}

/** As on a phone, the token stays the same across restarts until it is unregistered. */
async function readOrCreateToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_STORAGE_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token);
  return token;
}

export function createFakePushGateway(startFeed?: PushFeed): FakePushGateway {
  const sentMessages: PushMessage[] = [];
  const pendingTaps: PushPayload[] = [];
  const receiveListeners = new Set<(message: PushMessage) => void>();
  const openListeners = new Set<(payload: PushPayload) => void>();
  let registration: { token: string; stopFeed?(): void } | null = null;

  function sendMessage(message: PushMessage): void {
    sentMessages.push(message);
    for (const listener of receiveListeners) listener(message);
  }

  return {
    sentMessages,
    sendMessage,
    tapNotification: (payload) => {
      if (openListeners.size === 0) pendingTaps.push(payload);
      for (const listener of openListeners) listener(payload);
    },
    permissionState: readPermissionState,
    requestPermission: async () => {
      await AsyncStorage.setItem(FAKE_PUSH_PERMISSION_KEY, 'granted');
      return 'granted';
    },
    register: async () => {
      const token = await readOrCreateToken();
      registration ??= { token, stopFeed: startFeed?.(token, sendMessage) };
      return token;
    },
    unregister: async () => {
      registration?.stopFeed?.();
      registration = null;
      await AsyncStorage.removeItem(TOKEN_STORAGE_KEY);
    },
    onReceive: (listener) => {
      receiveListeners.add(listener);
      return () => void receiveListeners.delete(listener);
    },
    onOpen: (listener) => {
      openListeners.add(listener);
      for (const payload of pendingTaps.splice(0)) listener(payload);
      return () => void openListeners.delete(listener);
    },
  };
}
