import { z } from 'zod';

import { ALERT_TARGET_KINDS, getAlertTarget } from './alert-target';
import { buildAlertText } from './alert-text';
import type { Alert, AlertText } from './types';
import type { Language } from '../account/types';
import { idSchema } from '../schemas';

/** The app creates this notification channel, and the server addresses it. */
export const ANDROID_CHANNEL_ID = 'alerts';

/** The data that a push carries. FCM accepts string values only. */
export const pushPayloadSchema = z.object({
  alertId: z.string().regex(/^[^/]+$/),
  userId: idSchema,
  targetKind: z.enum(ALERT_TARGET_KINDS),
  targetId: idSchema,
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;

export type PushMessage = AlertText & { payload: PushPayload };

export function buildPushMessage(alert: Alert, language: Language): PushMessage {
  return {
    ...buildAlertText(alert, language),
    payload: { alertId: alert.id, userId: alert.userId, ...getAlertTarget(alert) },
  };
}
