import { isDeepStrictEqual } from 'node:util';

import type { UserSummary } from '@domain/account/types';
import type { Game } from '@domain/game/types';
import { rebuildSeasonStatsCallable } from '@domain/sheet/callables';
import { buildBoxScore, getPlayerSummary } from '@domain/statistics/box-score';
import { hasStatistics } from '@domain/statistics/counters';
import { buildPlayerStatsId, type PlayerTotals, sumBoxScores } from '@domain/statistics/season-totals';
import { buildStandingsResult } from '@domain/statistics/standings-result';
import type { Leaderboard, PlayerSeasonStats } from '@domain/statistics/types';
import type { Transaction } from 'firebase-admin/firestore';

import { readPlayerProfiles } from './player-profiles';
import { readPublishedSheets } from './published-sheets';
import { collections } from '../lib/collections';
import { type Collection, firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { requireOperator } from '../lib/permissions';
import { readDocuments, readRequiredDocument } from '../lib/read-document';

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

function buildPlayerStats(
  seasonId: string,
  totalsByPlayerId: Map<string, PlayerTotals>,
): PlayerSeasonStats[] {
  return [...totalsByPlayerId]
    .map(([userId, { counters, appearances }]) => {
      return { ...counters, id: buildPlayerStatsId(seasonId, userId), seasonId, userId, appearances };
    })
    .filter(hasStatistics);
}

/** Writes only the documents that differ, which keeps a large season's commit small. */
function replaceDocuments<Model extends { id: string }>(
  transaction: Transaction,
  collection: Collection<Model>,
  storedModels: Model[],
  rebuiltModels: Model[],
): void {
  const unmatchedModels = new Map(storedModels.map((model) => [model.id, model]));
  for (const model of rebuiltModels) {
    if (!isDeepStrictEqual(model, unmatchedModels.get(model.id)))
      transaction.set(collection.doc(model.id), model);
    unmatchedModels.delete(model.id);
  }
  for (const id of unmatchedModels.keys()) transaction.delete(collection.doc(id));
}

async function rebuildPlayerTotals(
  transaction: Transaction,
  seasonId: string,
  finalGames: Game[],
): Promise<void> {
  const [sheets, storedBoxScores, storedStats] = await Promise.all([
    readPublishedSheets(transaction, finalGames),
    readDocuments(transaction, collections.boxScores.where('seasonId', '==', seasonId)),
    readDocuments(transaction, collections.playerSeasonStats.where('seasonId', '==', seasonId)),
  ]);
  const lineupEntries = sheets.flatMap(({ content }) => content.lineup);
  const profilesById = await readPlayerProfiles(transaction, lineupEntries);
  const boxScores = sheets.map(({ game, content }) => buildBoxScore(game, content, profilesById));
  const totals = sumBoxScores(boxScores);

  replaceDocuments(transaction, collections.boxScores, storedBoxScores, boxScores);
  replaceDocuments(
    transaction,
    collections.playerSeasonStats,
    storedStats,
    buildPlayerStats(seasonId, totals),
  );
  const players = buildLeaderboardPlayers(totals, profilesById);
  transaction.update(collections.leaderboards.doc(seasonId), 'players', players);
}

export const rebuildSeasonStats = implementCallable(
  rebuildSeasonStatsCallable,
  ({ seasonId }, caller) =>
    firestore.runTransaction(async (transaction) => {
      await requireOperator(transaction, caller);
      // Every publish writes the standings document, so this read orders it before or after the whole rebuild.
      const standingsReference = collections.standings.doc(seasonId);
      await readRequiredDocument(transaction, standingsReference);
      const finalGames = await readDocuments(
        transaction,
        collections.games.where('seasonId', '==', seasonId).where('status', '==', 'final'),
      );

      await rebuildPlayerTotals(transaction, seasonId, finalGames);
      const results = Object.fromEntries(finalGames.map((game) => [game.id, buildStandingsResult(game)]));
      transaction.update(standingsReference, 'results', results);
      return null;
    }),
  { memory: '1GiB', timeoutSeconds: 300 },
);
