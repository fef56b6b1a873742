import { ANDROID_CHANNEL_ID } from '@domain/alert/push-message';

import type { Push, PushSender } from './push-sender';
import { splitIntoChunks } from '../lib/split-into-chunks';

// The default of gorush's core.max_notification. It refuses a longer request with status 400.
const MAX_NOTIFICATION_COUNT = 100;
const DEFAULT_TIMEOUT_MS = 10_000;

type Options = {
  /** The relay's address, without `/api/push`. */
  relayUrl: string;
  /** The iOS bundle identifier, which APNs requires as the topic. */
  iosTopic: string;
  timeoutMs?: number;
};

function buildNotification({ token, platform, message }: Push, iosTopic: string): Record<string, unknown> {
  // On Android, gorush treats `topic` as an FCM topic and also sends to all of its subscribers.
  const fieldsByPlatform = {
    ios: { platform: 1, topic: iosTopic, push_type: 'alert' },
    android: { platform: 2, android: { notification: { channel_id: ANDROID_CHANNEL_ID } } },
  };
  return {
    ...fieldsByPlatform[platform],
    tokens: [token],
    title: message.title,
    message: message.body,
    data: message.payload,
    priority: 'high',
    sound: 'default',
  };
}

/** Posts to a gorush server: https://github.com/appleboy/gorush */
export function createGorushPushSender({
  relayUrl,
  iosTopic,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: Options): PushSender {
  async function postPushes(pushes: Push[]): Promise<void> {
    const response = await fetch(`${relayUrl.replace(/\/$/, '')}/api/push`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ notifications: pushes.map((push) => buildNotification(push, iosTopic)) }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    const responseText = await response.text();
    if (!response.ok)
      throw new Error(`The push relay answered with status ${response.status}: ${responseText}`);
  }

  return {
    send: async (pushes) => {
      await Promise.all(splitIntoChunks(pushes, MAX_NOTIFICATION_COUNT).map(postPushes));
    },
  };
}
