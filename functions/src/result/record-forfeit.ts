import { isDeepStrictEqual } from 'node:util';

import type { Game } from '@domain/game/types';
import { recordForfeitCallable } from '@domain/sheet/callables';
import { calculateForfeitScore } from '@domain/sheet/score';

import { finalizeGame, type ResultChanges } from './finalize-game';
import { writeHistoryEntry } from './game-history';
import { requireUncancelledGame } from './preconditions';
import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { requireOperator } from '../lib/permissions';
import { readRequiredDocument } from '../lib/read-document';
import { RequestError } from '../lib/request-error';

/** Returns `teamIds` without repeats, home team first. */
function parseForfeitedTeamIds(game: Game, teamIds: string[]): string[] {
  const unknownTeamId = teamIds.find((teamId) => !game.teamIds.includes(teamId));
  if (unknownTeamId) {
    throw new RequestError('invalid-argument', `Team ${unknownTeamId} is not in game ${game.id}.`, {
      reason: 'sheet_team_unknown',
    });
  }
  return game.teamIds.filter((teamId) => teamIds.includes(teamId));
}

export const recordForfeit = implementCallable(recordForfeitCallable, (input, caller) =>
  firestore.runTransaction(async (transaction) => {
    const { gameId, reason } = input;
    await requireOperator(transaction, caller);
    const game = await readRequiredDocument(transaction, collections.games.doc(gameId));
    requireUncancelledGame(game);
    const season = await readRequiredDocument(transaction, collections.seasons.doc(game.seasonId));
    const forfeitedTeamIds = parseForfeitedTeamIds(game, input.forfeitedTeamIds);
    const isRetry =
      game.forfeitReason === reason && isDeepStrictEqual(game.forfeitedTeamIds, forfeitedTeamIds);
    if (isRetry) return null;

    const changes: ResultChanges = {
      ...calculateForfeitScore(game, forfeitedTeamIds, season.rules.forfeitScore),
      decidedIn: 'reg',
      forfeitedTeamIds,
      forfeitReason: reason,
      sheetId: null,
      submittedAt: null,
    };
    await finalizeGame(transaction, { game, season, content: null, changes });
    writeHistoryEntry(
      transaction,
      { gameId, sheetId: null },
      { action: 'forfeited', actorId: caller.uid, note: reason },
    );
    return null;
  }),
);
