import { limit, orderBy, query, Timestamp, where } from 'firebase/firestore';

import { getCollection, watchDocument, watchDocuments } from '@/lib/firestore';
import type { LiveSource } from '@/lib/use-live-query';
import type { EpochMs } from '@domain/document';
import type { Game } from '@domain/game/types';

export type GameFilter = {
  /** The games of one season, or of any of up to 10 teams. Without either, of every league. */
  seasonId?: string;
  teamIds?: string[];
  /** Firestore allows 30 combinations of team and status in one query. */
  statuses: Game['status'][];
  startsAfter?: EpochMs;
  startsUntil?: EpochMs;
  order: 'asc' | 'desc';
};

export function watchGame(gameId: string): LiveSource<Game | null> {
  return watchDocument(`games/${gameId}`);
}

export function watchGames(
  { seasonId, teamIds, statuses, startsAfter, startsUntil, order }: GameFilter,
  gameLimit: number,
): LiveSource<Game[]> {
  const conditions = [where('status', 'in', statuses)];
  if (seasonId) conditions.push(where('seasonId', '==', seasonId));
  if (teamIds) conditions.push(where('teamIds', 'array-contains-any', teamIds));
  if (startsAfter) conditions.push(where('startsAt', '>', Timestamp.fromMillis(startsAfter)));
  if (startsUntil) conditions.push(where('startsAt', '<=', Timestamp.fromMillis(startsUntil)));
  return watchDocuments(
    query(getCollection('games'), ...conditions, orderBy('startsAt', order), limit(gameLimit)),
  );
}
