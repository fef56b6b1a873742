import { LIMITS } from '@domain/limits';
import type { LineupEntry } from '@domain/sheet/types';
import type { ReadOptions } from 'firebase-admin/firestore';

import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { RequestError } from '../lib/request-error';

async function countLeaderboardPlayers(seasonId: string, readOptions: ReadOptions): Promise<number> {
  const [leaderboard] = await firestore.getAll(collections.leaderboards.doc(seasonId), readOptions);
  return Object.keys(leaderboard?.get('players') ?? {}).length;
}

/**
 * Reads outside the transaction, because a lock on the leaderboard would make simultaneous publishes abort each
 * other. They can therefore pass the limit together by a few lineups, for which the document has room.
 */
export async function enforcePlayerLimit(seasonId: string, lineup: LineupEntry[]): Promise<void> {
  if (lineup.length === 0) return;
  const fieldMask = lineup.map(({ playerId }) => `players.${playerId}.displayName`);
  const addedCount = lineup.length - (await countLeaderboardPlayers(seasonId, { fieldMask }));
  if (addedCount === 0) return;

  const limit = LIMITS.season.playerCount;
  const storedCount = await countLeaderboardPlayers(seasonId, { fieldMask: ['players'] });
  if (storedCount + addedCount > limit) {
    throw new RequestError(
      'failed-precondition',
      `Season ${seasonId} has ${storedCount} players; ${addedCount} more exceed the limit of ${limit}.`,
      { reason: 'season_player_limit_exceeded', values: { limit } },
    );
  }
}
