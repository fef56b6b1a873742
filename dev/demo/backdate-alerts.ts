import type { Alert } from '@domain/alert/types';
import type { EpochMs } from '@domain/document';
import { DAY_MS } from '@domain/time/seoul-time';
import { collections } from '@functions/lib/collections';
import { firestore } from '@functions/lib/firestore';
import { waitUntil } from '@tests/support/wait-until';
import pMap from 'p-map';

import { readLastActionTime } from './backdate-activity';
import { DEMO_IDS } from './demo-league';

const UNREAD_ALERT_COUNT = 3;
const ALERT_COUNT_PER_TYPE = 2;
const ALERT_DELIVERY_TIMEOUT_MS = 300_000;
const GAME_IDS_UNDER_REVIEW: string[] = [DEMO_IDS.games.awaitingReview, DEMO_IDS.games.photosOnly];

async function waitForAlertDelivery(): Promise<void> {
  await waitUntil(async () => {
    const requests = await collections.alertRequests.limit(1).get();
    if (!requests.empty) throw new Error('alertRequests still has unprocessed documents.');
  }, ALERT_DELIVERY_TIMEOUT_MS);
}

/** The backdated time of the action that `alert` reports. */
async function readActionTime(alert: Alert): Promise<EpochMs> {
  switch (alert.type) {
    case 'game_result':
    case 'sheet_returned':
    case 'sheet_submitted':
      return readLastActionTime(alert.targetId);
    case 'inquiry_reply':
      return readLastActionTime(DEMO_IDS.games.corrected);
    case 'new_game':
    case 'game_changed':
      return alert.details.startsAtMs - 5 * DAY_MS;
    case 'join_decision':
    case 'role_change':
      return alert.createdAt - 300 * DAY_MS;
    case 'join_request':
    case 'new_comment':
      return alert.createdAt;
  }
}

/** Keeps each user's latest alerts of each type, and leaves only the newest few unread. */
export async function backdateAlerts(): Promise<void> {
  await waitForAlertDelivery();
  const alerts = await pMap(
    (await collections.alerts.get()).docs.map((snapshot) => snapshot.data()),
    async (alert) => ({ ...alert, createdAt: await readActionTime(alert) }),
    { concurrency: 8 },
  );

  const keptAlertsByUserId = new Map<string, Alert[]>();
  const batch = firestore.batch();
  for (const alert of alerts.sort((first, second) => second.createdAt - first.createdAt)) {
    const reference = collections.alerts.doc(alert.id);
    const newerAlerts = keptAlertsByUserId.get(alert.userId) ?? [];
    const isObsolete = alert.type === 'sheet_submitted' && !GAME_IDS_UNDER_REVIEW.includes(alert.targetId);
    if (isObsolete || newerAlerts.filter(({ type }) => type === alert.type).length >= ALERT_COUNT_PER_TYPE) {
      batch.delete(reference);
      continue;
    }
    keptAlertsByUserId.set(alert.userId, [...newerAlerts, alert]);
    batch.set(reference, { ...alert, read: newerAlerts.length >= UNREAD_ALERT_COUNT });
  }
  await batch.commit();
}
