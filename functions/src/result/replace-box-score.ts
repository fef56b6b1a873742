import { isDeepStrictEqual } from 'node:util';

import { buildUserSummary } from '@domain/account/user-summary';
import type { Game } from '@domain/game/types';
import {
  buildPlayerStatsId,
  calculateTotalsDeltas,
  getRecordedAppearance,
  type TotalsDelta,
} from '@domain/statistics/season-totals';
import type { BoxScore } from '@domain/statistics/types';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { collections } from '../lib/collections';

type BoxScoreChange = { game: Game; storedBoxScore: BoxScore | null; newBoxScore: BoxScore | null };

function buildIncrements(deltas: Record<string, number>, pathPrefix = ''): Record<string, FieldValue> {
  return Object.fromEntries(
    Object.entries(deltas).map(([name, delta]) => [pathPrefix + name, FieldValue.increment(delta)]),
  );
}

// Field paths rather than a merge, because merging an empty map would erase the stored one.
function updateLeaderboard(
  transaction: Transaction,
  { game, newBoxScore }: BoxScoreChange,
  deltas: TotalsDelta[],
): void {
  const fieldUpdates = deltas.flatMap(({ playerId, counters, gameCountByUniform }) => {
    const newLine = newBoxScore?.players[playerId];
    const entryFields = {
      ...(newLine && buildUserSummary(newLine)),
      ...buildIncrements(counters),
      ...buildIncrements(gameCountByUniform, 'gameCountByUniform.'),
    };
    return Object.entries(entryFields).map(([path, value]) => [`players.${playerId}.${path}`, value]);
  });
  if (fieldUpdates.length === 0) return;
  transaction.update(collections.leaderboards.doc(game.seasonId), Object.fromEntries(fieldUpdates));
}

function updatePlayerStats(
  transaction: Transaction,
  { game, storedBoxScore, newBoxScore }: BoxScoreChange,
  { playerId, counters }: TotalsDelta,
): void {
  const appearance = getRecordedAppearance(newBoxScore, playerId);
  if (isDeepStrictEqual(appearance, getRecordedAppearance(storedBoxScore, playerId))) return;
  transaction.set(
    collections.playerSeasonStats.doc(buildPlayerStatsId(game.seasonId, playerId)),
    {
      ...buildIncrements(counters),
      seasonId: game.seasonId,
      userId: playerId,
      appearances: { [game.id]: appearance ?? FieldValue.delete() },
    },
    { merge: true },
  );
}

/** Applies the difference as increments. The totals are not read, so simultaneous publishes do not conflict. */
export function replaceBoxScore(transaction: Transaction, change: BoxScoreChange): void {
  const { game, storedBoxScore, newBoxScore } = change;
  const deltas = calculateTotalsDeltas(storedBoxScore, newBoxScore);
  updateLeaderboard(transaction, change, deltas);
  for (const delta of deltas) updatePlayerStats(transaction, change, delta);

  const reference = collections.boxScores.doc(game.id);
  if (newBoxScore) transaction.set(reference, newBoxScore);
  else transaction.delete(reference);
}
