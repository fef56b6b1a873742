import type { GameHistoryEntry } from '@domain/game/types';
import type { Transaction } from 'firebase-admin/firestore';

import { collections } from '../lib/collections';

export type RevisionId = { gameId: string; sheetId: string };

type Action = GameHistoryEntry['action'];

// Each action happens to a revision at most once, so its entry also identifies a repeated call.
function buildEntryId(sheetId: string, action: Action): string {
  return `${sheetId}_${action}`;
}

export async function hasHistoryEntry(
  transaction: Transaction,
  { gameId, sheetId }: RevisionId,
  actions: Action[],
): Promise<boolean> {
  const snapshots = await transaction.getAll(
    ...actions.map((action) => collections.history(gameId).doc(buildEntryId(sheetId, action))),
  );
  return snapshots.some((snapshot) => snapshot.exists);
}

/** `sheetId` is null for a forfeit. */
export function writeHistoryEntry(
  transaction: Transaction,
  { gameId, sheetId }: { gameId: string; sheetId: string | null },
  entry: Pick<GameHistoryEntry, 'action' | 'actorId' | 'note'>,
): void {
  const history = collections.history(gameId);
  const reference = sheetId === null ? history.doc() : history.doc(buildEntryId(sheetId, entry.action));
  transaction.create(reference, { ...entry, id: reference.id, createdAt: Date.now() });
}
