import { createGorushPushSender } from './gorush-push-sender';
import type { PushSender } from './push-sender';

const DEFAULT_IOS_TOPIC = 'kr.bingpan.app';

/** Reads the settings of functions/.env.example. Without PUSH_RELAY_URL, alerts stay in the app. */
export function createConfiguredPushSender(variables: Record<string, string | undefined>): PushSender {
  const { PUSH_RELAY_URL: relayUrl, PUSH_IOS_TOPIC: iosTopic } = variables;
  if (!relayUrl) return { send: async () => undefined };
  return createGorushPushSender({ relayUrl, iosTopic: iosTopic || DEFAULT_IOS_TOPIC });
}
