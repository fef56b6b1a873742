import { buildScheduledGame } from '@domain/game/scheduled-game';
import type { Game } from '@domain/game/types';
import { getMatchSides } from '@domain/playoff/bracket';
import type { Bracket, BracketMatch } from '@domain/playoff/types';
import type { Transaction } from 'firebase-admin/firestore';

import { collections } from '../lib/collections';
import { queueAlert } from '../lib/queue-alert';
import { readRequiredDocument } from '../lib/read-document';

/** Reads the match's teams and returns its scheduled game, or null until both teams are known. */
export async function prepareMatchGame(
  transaction: Transaction,
  seasonId: string,
  bracket: Bracket,
  match: BracketMatch,
): Promise<Game | null> {
  const sides = getMatchSides(bracket, match);
  if (!sides) return null;
  const [homeTeam, awayTeam] = await Promise.all([
    readRequiredDocument(transaction, collections.teams.doc(sides.homeTeamId)),
    readRequiredDocument(transaction, collections.teams.doc(sides.awayTeamId)),
  ]);
  const { gameId, startsAtMs, rink } = match;
  return buildScheduledGame({ id: gameId, seasonId, homeTeam, awayTeam, startsAt: startsAtMs, rink });
}

export function writeMatchGame(transaction: Transaction, game: Game): void {
  transaction.set(collections.games.doc(game.id), game);
  queueAlert(transaction, {
    type: 'new_game',
    targetId: game.id,
    audience: { kind: 'teamMembers', teamIds: game.teamIds },
    details: {
      homeTeamName: game.homeTeam.name,
      awayTeamName: game.awayTeam.name,
      startsAtMs: game.startsAt,
      gameCount: 1,
    },
  });
}
