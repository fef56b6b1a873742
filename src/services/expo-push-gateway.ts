import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type Notification,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  unregisterForNotificationsAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';
import { ANDROID_CHANNEL_ID, type PushPayload, pushPayloadSchema } from '@domain/alert/push-message';

import type { PushGateway, PushPermissionState } from './push-gateway';

// The onReceive listener shows a foreground push, so the system only adds it to its notification list.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: false,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

function getPermissionState({
  status,
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): PushPermissionState {
  if (status === 'granted') return 'granted';
  // Android 13 and later report the status as denied before the first prompt.
  return !granted && canAskAgain ? 'undetermined' : 'denied';
}

/** gorush's `data` arrives in `trigger.payload` on iOS and in `content.data` on Android. */
function parsePayload({ request: { trigger, content } }: Notification): PushPayload | undefined {
  const iosPayload = trigger && 'payload' in trigger ? trigger.payload : undefined;
  return pushPayloadSchema.safeParse(iosPayload ?? content.data).data;
}

/** Android 13 and later show the permission prompt only to an app that has a channel. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('alert.title'),
    importance: AndroidImportance.HIGH,
  });
}

export const expoPushGateway: PushGateway = {
  permissionState: async () => getPermissionState(await getPermissionsAsync()),

  requestPermission: async () => {
    await createAndroidChannel();
    return getPermissionState(await requestPermissionsAsync());
  },

  register: async () => {
    await createAndroidChannel();
    return (await getDevicePushTokenAsync()).data;
  },

  unregister: async () => {
    await dismissAllNotificationsAsync();
    await unregisterForNotificationsAsync();
  },

  onReceive: (listener) => {
    setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    const subscription = addNotificationReceivedListener((notification) => {
      const { title, body } = notification.request.content;
      const payload = parsePayload(notification);
      if (title && body && payload) listener({ title, body, payload });
    });
    return () => {
      subscription.remove();
      setNotificationHandler(null);
    };
  },

  onOpen: (listener) => {
    function handleResponse(response: NotificationResponse): void {
      // The library keeps the last response, which the next listener would otherwise open again.
      clearLastNotificationResponse();
      const payload = parsePayload(response.notification);
      if (payload) listener(payload);
    }

    const subscription = addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
