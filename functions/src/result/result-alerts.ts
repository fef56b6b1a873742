import type { Game } from '@domain/game/types';
import type { Score } from '@domain/sheet/score';
import type { Transaction } from 'firebase-admin/firestore';

import { queueAlert } from '../lib/queue-alert';

function getTeamNames({ homeTeam, awayTeam }: Game): { homeTeamName: string; awayTeamName: string } {
  return { homeTeamName: homeTeam.name, awayTeamName: awayTeam.name };
}

export function queueSheetSubmittedAlert(transaction: Transaction, game: Game): void {
  queueAlert(transaction, {
    type: 'sheet_submitted',
    targetId: game.id,
    audience: { kind: 'operators' },
    details: getTeamNames(game),
  });
}

export function queueSheetReturnedAlert(transaction: Transaction, game: Game, note: string): void {
  queueAlert(transaction, {
    type: 'sheet_returned',
    targetId: game.id,
    audience: { kind: 'teamStaff', teamIds: game.teamIds },
    details: { ...getTeamNames(game), note },
  });
}

/** `game` has the values from before the result was published. */
export function queueGameResultAlert(
  transaction: Transaction,
  game: Game,
  { homeScore, awayScore }: Score,
): void {
  queueAlert(transaction, {
    type: 'game_result',
    targetId: game.id,
    audience: { kind: 'teamMembers', teamIds: game.teamIds },
    details: { ...getTeamNames(game), homeScore, awayScore, isCorrection: game.status === 'final' },
  });
}
