import type { Alert } from '@domain/alert/types';
import type { Game } from '@domain/game/types';
import { HOUR_MS } from '@domain/time/seoul-time';
import { collections } from '@functions/lib/collections';
import { firestore } from '@functions/lib/firestore';
import { waitUntil } from '@tests/support/wait-until';
import { Timestamp, type WriteBatch } from 'firebase-admin/firestore';

// The seed performs months of activity at once. These Admin SDK writes spread it over believable times.

const UNREAD_ALERT_COUNT = 3;
const ALERT_COUNT_PER_TYPE = 2;
const ALERT_DELIVERY_TIMEOUT_MS = 300_000;

async function waitForAlertDelivery(): Promise<void> {
  await waitUntil(async () => {
    const requests = await collections.alertRequests.limit(1).get();
    if (!requests.empty) throw new Error('alertRequests still has unprocessed documents.');
  }, ALERT_DELIVERY_TIMEOUT_MS);
}

/** Keeps each user's latest alerts of each type, and leaves only the newest few unread. */
export async function backdateAlerts(): Promise<void> {
  await waitForAlertDelivery();
  const keptAlertsByUserId = new Map<string, Alert[]>();
  const batch = firestore.batch();

  for (const snapshot of (await collections.alerts.orderBy('createdAt', 'desc').get()).docs) {
    const alert = snapshot.data();
    const newerAlerts = keptAlertsByUserId.get(alert.userId) ?? [];
    if (newerAlerts.filter(({ type }) => type === alert.type).length >= ALERT_COUNT_PER_TYPE) {
      batch.delete(snapshot.ref);
      continue;
    }
    keptAlertsByUserId.set(alert.userId, [...newerAlerts, alert]);
    batch.update(snapshot.ref, {
      read: newerAlerts.length >= UNREAD_ALERT_COUNT,
      createdAt: Timestamp.fromMillis(alert.createdAt - newerAlerts.length ** 3 * HOUR_MS),
    });
  }
  await batch.commit();
}

async function backdateGame(batch: WriteBatch, { id, startsAt, submittedAt }: Game): Promise<void> {
  const getActionTime = (index: number): Timestamp =>
    Timestamp.fromMillis(startsAt + (2 + 11 * index) * HOUR_MS);
  const history = await collections.history(id).orderBy('createdAt').get();
  history.docs.forEach((entry, index) => batch.update(entry.ref, { createdAt: getActionTime(index) }));
  if (submittedAt !== null) batch.update(collections.games.doc(id), { submittedAt: getActionTime(0) });
}

/** Moves each game's submission and review to the hours after it was played. */
export async function backdateGameHistory(): Promise<void> {
  const batch = firestore.batch();
  const games = await collections.games.get();
  await Promise.all(games.docs.map((game) => backdateGame(batch, game.data())));
  await batch.commit();
}
