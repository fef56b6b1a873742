import type { PushMessage, PushPayload } from '@domain/alert/push-message';

/** The app can still ask while the state is `undetermined`. Only the system settings can change `denied`. */
export type PushPermissionState = 'undetermined' | 'granted' | 'denied';

/** Push notifications on this device. `onReceive` and `onOpen` return the function that removes the listener. */
export type PushGateway = {
  permissionState(): Promise<PushPermissionState>;
  /** Shows the system's prompt. */
  requestPermission(): Promise<PushPermissionState>;
  /** Returns the device's APNs or FCM token. It shows no prompt. */
  register(): Promise<string>;
  /** Clears the delivered notifications and invalidates the token, for which Android needs a connection. */
  unregister(): Promise<void>;
  /** Reports a push that arrives while the app is in the foreground. */
  onReceive(listener: (message: PushMessage) => void): () => void;
  /** Reports each tap on a push once, including the tap that started the app. */
  onOpen(listener: (payload: PushPayload) => void): () => void;
};
