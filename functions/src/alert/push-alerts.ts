import { isPushEnabled } from '@domain/alert/alert-prefs';
import { buildPushMessage } from '@domain/alert/push-message';
import type { AlertPrefs } from '@domain/alert/types';
import { FieldPath } from 'firebase-admin/firestore';

import { readDocumentsWhereIn } from './chunked-query';
import type { CreatedAlert } from './create-alerts';
import type { PushSender } from './push-sender';
import { collections } from '../lib/collections';

async function readPrefsByUserId(userIds: string[]): Promise<Map<string, AlertPrefs>> {
  const storedPrefs = await readDocumentsWhereIn(collections.alertPrefs, FieldPath.documentId(), [
    ...new Set(userIds),
  ]);
  return new Map(storedPrefs.map((prefs) => [prefs.id, prefs]));
}

/** Sends each alert to its recipient's devices, unless the recipient has turned its type off. */
export async function pushAlerts(createdAlerts: CreatedAlert[], pushSender: PushSender): Promise<void> {
  const recipientIds = createdAlerts.map(({ alert }) => alert.userId);
  const devices = await readDocumentsWhereIn(collections.deviceTokens, 'userId', recipientIds);
  const prefsByUserId = await readPrefsByUserId(devices.map((device) => device.userId));

  const pushes = createdAlerts
    .filter(({ alert }) => isPushEnabled(prefsByUserId.get(alert.userId), alert.type))
    .flatMap(({ alert, language }) =>
      devices
        .filter((device) => device.userId === alert.userId)
        .map(({ token, platform }) => ({ token, platform, message: buildPushMessage(alert, language) })),
    );
  if (pushes.length > 0) await pushSender.send(pushes);
}
