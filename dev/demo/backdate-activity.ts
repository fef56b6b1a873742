import type { EpochMs } from '@domain/document';
import type { Game } from '@domain/game/types';
import { DAY_MS, HOUR_MS } from '@domain/time/seoul-time';
import { collections } from '@functions/lib/collections';
import { firestore } from '@functions/lib/firestore';
import { Timestamp, type WriteBatch } from 'firebase-admin/firestore';

import { DEMO_IDS } from './demo-league';

// The seed performs months of activity at once. These Admin SDK writes spread it over believable times.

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

export async function readLastActionTime(gameId: string): Promise<EpochMs> {
  const history = await collections.history(gameId).get();
  return Math.max(...history.docs.map((entry) => entry.data().createdAt));
}

/** The answered inquiry asks for the correction of a game. */
export async function backdateInquiries(): Promise<void> {
  const correctionTime = await readLastActionTime(DEMO_IDS.games.corrected);
  await collections.inquiries.doc(DEMO_IDS.inquiries.answered).update({
    createdAt: Timestamp.fromMillis(correctionTime - 9.5 * HOUR_MS),
    answeredAt: Timestamp.fromMillis(correctionTime),
  });
  await collections.inquiries
    .doc(DEMO_IDS.inquiries.open)
    .update({ createdAt: Timestamp.fromMillis(Date.now() - DAY_MS) });
}
