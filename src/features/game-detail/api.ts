import { limit, orderBy, query } from 'firebase/firestore';

import { getCollection, watchDocument, watchDocuments } from '@/lib/firestore';
import type { LiveSource } from '@/lib/use-live-query';
import type { GameHistoryEntry } from '@domain/game/types';
import type { BoxScore } from '@domain/statistics/types';

const HISTORY_ENTRY_LIMIT = 50;

export function watchBoxScore(gameId: string): LiveSource<BoxScore | null> {
  return watchDocument(`boxScores/${gameId}`);
}

export function watchGameHistory(gameId: string): LiveSource<GameHistoryEntry[]> {
  return watchDocuments(
    query(getCollection(`games/${gameId}/history`), orderBy('createdAt', 'desc'), limit(HISTORY_ENTRY_LIMIT)),
  );
}
