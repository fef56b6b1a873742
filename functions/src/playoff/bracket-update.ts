import { isAcceptingSheets } from '@domain/game/game-phase';
import type { Game } from '@domain/game/types';
import { buildMatchGame, getWinnerTeamId, resolveBracket } from '@domain/playoff/bracket';
import { findNextPairingIndex } from '@domain/playoff/pairings';
import type { Bracket } from '@domain/playoff/types';
import type { Season } from '@domain/season/types';
import type { Transaction } from 'firebase-admin/firestore';

import { collections } from '../lib/collections';
import { readExistingDocuments } from '../lib/read-document';
import { RequestError } from '../lib/request-error';
import { queueNewGamesAlert } from '../schedule/schedule-alerts';
import { readTeams } from '../season/season-documents';

function skipUpdate(): void {}

function requireWinnerTeamId(game: Game): string {
  const winnerTeamId = getWinnerTeamId(game);
  if (winnerTeamId === null) {
    throw new RequestError('failed-precondition', `Playoff game ${game.id} has no winner.`, {
      reason: 'playoff_winner_required',
    });
  }
  return winnerTeamId;
}

function requireReplaceableGame({ id, status }: Game): void {
  if (isAcceptingSheets({ status })) return;
  throw new RequestError(
    'failed-precondition',
    `Next playoff game ${id} has status ${status}; expected scheduled or returned.`,
    { reason: status === 'final' ? 'next_playoff_game_final' : 'next_playoff_game_has_sheet' },
  );
}

/** The bracket's games that exist, with `finalGame` in place of its stored state. */
async function readBracketGames(
  transaction: Transaction,
  bracket: Bracket,
  finalGame: Game,
): Promise<Game[]> {
  const references = bracket.slots.map((slot) => collections.games.doc(slot.gameId));
  const storedGames = await readExistingDocuments(transaction, references);
  return storedGames.map((game) => (game.id === finalGame.id ? finalGame : game));
}

function writeChampion(transaction: Transaction, season: Season, championTeamId: string): void {
  transaction.update(collections.seasons.doc(season.id), { championTeamId });
  if (season.parentSeasonId) {
    transaction.update(collections.seasons.doc(season.parentSeasonId), { championTeamId });
  }
}

/**
 * Advances the winner of `finalGame`, which is the game as the transaction will store it. A transaction reads
 * before it writes, so this reads and validates, and returns the function that writes. In a season without a
 * bracket, that function does nothing.
 */
export async function prepareBracketUpdate(
  transaction: Transaction,
  season: Season,
  finalGame: Game,
): Promise<() => void> {
  const { bracket } = season;
  if (!bracket) return skipUpdate;
  const winnerTeamId = requireWinnerTeamId(finalGame);

  const games = await readBracketGames(transaction, bracket, finalGame);
  const matches = resolveBracket(bracket, games);
  const matchIndex = matches.findIndex((match) => match.gameId === finalGame.id);
  const nextMatch = matches[findNextPairingIndex(matches, matchIndex)];
  if (!nextMatch) return () => writeChampion(transaction, season, winnerTeamId);

  const storedNextGame = games.find((game) => game.id === nextMatch.gameId);
  if (storedNextGame?.teamIds.includes(winnerTeamId)) return skipUpdate;
  if (storedNextGame) requireReplaceableGame(storedNextGame);

  const nextGame = buildMatchGame(nextMatch, season.id, await readTeams(transaction, bracket.seededTeamIds));
  if (!nextGame) return skipUpdate;
  return () => {
    // This also resets a returned game, whose sheet lists the replaced team.
    transaction.set(collections.games.doc(nextGame.id), nextGame);
    queueNewGamesAlert(transaction, [nextGame]);
  };
}
