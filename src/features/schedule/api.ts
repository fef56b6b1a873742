import { limit, orderBy, query, Timestamp, where } from 'firebase/firestore';

import { fetchDocuments, getCollection } from '@/lib/firestore';
import type { Game } from '@domain/game/types';
import { LIMITS } from '@domain/limits';
import type { SavedGame, TimeRange } from '@domain/schedule/check-schedule';

const MAX_COMPARED_GAME_COUNT = 2 * LIMITS.season.gameCount;

/** The games of every season that start in the range. */
export async function fetchSavedGames({
  startsAfter,
  startsBefore,
}: TimeRange): Promise<(SavedGame & Pick<Game, 'id'>)[]> {
  const games = await fetchDocuments<Game>(
    query(
      getCollection('games'),
      where('startsAt', '>', Timestamp.fromMillis(startsAfter)),
      where('startsAt', '<', Timestamp.fromMillis(startsBefore)),
      orderBy('startsAt'),
      limit(MAX_COMPARED_GAME_COUNT),
    ),
  );
  return games.map(({ id, startsAt, teamIds, rink, status }) => ({ id, startsAt, teamIds, rink, status }));
}
