import type { Game } from '@domain/game/types';
import type { Season } from '@domain/season/types';
import { calculateScore } from '@domain/sheet/score';
import type { SheetContent } from '@domain/sheet/types';
import type { GameResult } from '@domain/standings/types';
import { buildBoxScore } from '@domain/statistics/box-score';
import { buildStandingsResult } from '@domain/statistics/standings-result';
import { FieldPath, type Transaction } from 'firebase-admin/firestore';

import { enforcePlayerLimit } from './player-limit';
import { readPlayerProfiles } from './player-profiles';
import { replaceBoxScore } from './replace-box-score';
import { queueGameResultAlert } from './result-alerts';
import { collections } from '../lib/collections';
import { prepareBracketUpdate } from '../playoff/bracket-update';

export type ResultChanges = Omit<GameResult, 'homeTeamId' | 'awayTeamId' | 'startsAtMs'> &
  Partial<Pick<Game, 'sheetId' | 'submittedAt'>>;

type Publication = {
  game: Game;
  season: Season;
  changes: ResultChanges;
  /** Null for a forfeit, which has no player statistics. */
  content: SheetContent | null;
};

export function buildSheetResult(content: SheetContent, game: Game): ResultChanges {
  const { decidedIn } = content;
  return { ...calculateScore(content, game), decidedIn, forfeitedTeamIds: [], forfeitReason: null };
}

/**
 * Makes the game final, or replaces its result, and updates every table. It reads and then writes, so the
 * caller's reads come before it and the caller's writes after it.
 */
export async function finalizeGame(
  transaction: Transaction,
  { game, season, changes, content }: Publication,
): Promise<void> {
  const finalGame: Game = { ...game, ...changes, status: 'final', reviewNote: null };
  const lineup = content?.lineup ?? [];
  const [profilesById, storedBoxScore] = await Promise.all([
    readPlayerProfiles(transaction, lineup),
    transaction.get(collections.boxScores.doc(game.id)),
    enforcePlayerLimit(season.id, lineup),
  ]);
  const writeBracket = await prepareBracketUpdate(transaction, season, finalGame);

  transaction.set(collections.games.doc(game.id), finalGame);
  transaction.update(
    collections.standings.doc(season.id),
    new FieldPath('results', game.id),
    buildStandingsResult(finalGame),
  );
  replaceBoxScore(transaction, {
    game,
    storedBoxScore: storedBoxScore.data() ?? null,
    newBoxScore: content && buildBoxScore(game, content, profilesById),
  });
  writeBracket();
  queueGameResultAlert(transaction, game, changes);
}
