import type { UserSummary } from '@domain/account/types';
import { rebuildSeasonStatsCallable } from '@domain/sheet/callables';
import { buildBoxScore, getPlayerSummary } from '@domain/statistics/box-score';
import { hasStatistics } from '@domain/statistics/counters';
import { buildPlayerStatsId, type PlayerTotals, sumBoxScores } from '@domain/statistics/season-totals';
import { buildStandingsResult } from '@domain/statistics/standings-result';
import type { Leaderboard, PlayerSeasonStats } from '@domain/statistics/types';
import type { DocumentData, Query, Transaction } from 'firebase-admin/firestore';

import { applyDocumentChanges, listDocumentChanges } from './document-changes';
import { readPlayerProfiles } from './player-profiles';
import { type PublishedSheet, readPublishedSheets, type RevisionCache } from './published-sheets';
import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { requireOperator } from '../lib/permissions';
import { readRequiredDocument } from '../lib/read-document';

/**
 * Consistent only after the transaction has read the standings document, whose lock blocks every publish. A
 * blocked publish can hold locks on games and box scores, so a locking query of those would deadlock with it.
 */
async function readDocumentsWithoutLock<Model, Fields extends DocumentData>(
  query: Query<Model, Fields>,
): Promise<Model[]> {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

function buildLeaderboardPlayers(
  totalsByPlayerId: Map<string, PlayerTotals>,
  usersById: Map<string, UserSummary>,
): Leaderboard['players'] {
  return Object.fromEntries(
    [...totalsByPlayerId].map(([playerId, { counters, gameCountByUniform }]) => [
      playerId,
      { ...counters, ...getPlayerSummary(usersById, playerId), gameCountByUniform },
    ]),
  );
}

export function buildPlayerStats(
  seasonId: string,
  totalsByPlayerId: Map<string, PlayerTotals>,
): PlayerSeasonStats[] {
  return [...totalsByPlayerId]
    .map(([userId, { counters, appearances }]) => {
      return { ...counters, id: buildPlayerStatsId(seasonId, userId), seasonId, userId, appearances };
    })
    .filter(hasStatistics);
}

/** Returns the number of documents that still differ, because they did not fit in the commit. */
async function rebuildPlayerTotals(
  transaction: Transaction,
  seasonId: string,
  sheets: PublishedSheet[],
): Promise<number> {
  const lineupEntries = sheets.flatMap(({ content }) => content.lineup);
  const [profilesById, storedBoxScores, storedStats] = await Promise.all([
    readPlayerProfiles(transaction, lineupEntries),
    readDocumentsWithoutLock(collections.boxScores.where('seasonId', '==', seasonId)),
    readDocumentsWithoutLock(collections.playerSeasonStats.where('seasonId', '==', seasonId)),
  ]);
  const boxScores = sheets.map(({ game, content }) => buildBoxScore(game, content, profilesById));
  const totals = sumBoxScores(boxScores);

  const players = buildLeaderboardPlayers(totals, profilesById);
  transaction.update(collections.leaderboards.doc(seasonId), 'players', players);
  return applyDocumentChanges(transaction, [
    ...listDocumentChanges(collections.boxScores, storedBoxScores, boxScores),
    ...listDocumentChanges(collections.playerSeasonStats, storedStats, buildPlayerStats(seasonId, totals)),
  ]);
}

async function rebuildTables(
  transaction: Transaction,
  seasonId: string,
  cache: RevisionCache,
): Promise<number> {
  // Every publish writes the standings document, so this read orders it before or after the transaction.
  const standingsReference = collections.standings.doc(seasonId);
  await readRequiredDocument(transaction, standingsReference);
  const finalGames = await readDocumentsWithoutLock(
    collections.games.where('seasonId', '==', seasonId).where('status', '==', 'final'),
  );
  const sheets = await readPublishedSheets(transaction, finalGames, cache);

  const remainingChangeCount = await rebuildPlayerTotals(transaction, seasonId, sheets);
  const results = Object.fromEntries(finalGames.map((game) => [game.id, buildStandingsResult(game)]));
  transaction.update(standingsReference, 'results', results);
  return remainingChangeCount;
}

/** A large repair takes several transactions. Each compares the whole season, so the last leaves it exact. */
export const rebuildSeasonStats = implementCallable(
  rebuildSeasonStatsCallable,
  async ({ seasonId }, caller) => {
    const cache: RevisionCache = new Map();
    let remainingChangeCount: number;
    do {
      remainingChangeCount = await firestore.runTransaction(async (transaction) => {
        await requireOperator(transaction, caller);
        return rebuildTables(transaction, seasonId, cache);
      });
    } while (remainingChangeCount > 0);
    return null;
  },
  { memory: '1GiB', timeoutSeconds: 300 },
);
