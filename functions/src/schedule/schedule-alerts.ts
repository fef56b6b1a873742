import type { Game } from '@domain/game/types';
import type { Transaction } from 'firebase-admin/firestore';

import { queueAlert } from '../lib/queue-alert';

/** Queues one request for all `games`, which share a season, so a member of several teams gets one alert. */
export function queueNewGamesAlert(transaction: Transaction, games: Game[]): void {
  const [earliestGame] = [...games].sort((first, second) => first.startsAt - second.startsAt);
  if (!earliestGame) return;
  queueAlert(transaction, {
    type: 'new_game',
    targetId: games.length === 1 ? earliestGame.id : earliestGame.seasonId,
    audience: { kind: 'teamMembers', teamIds: [...new Set(games.flatMap((game) => game.teamIds))] },
    details: {
      homeTeamName: earliestGame.homeTeam.name,
      awayTeamName: earliestGame.awayTeam.name,
      startsAtMs: earliestGame.startsAt,
      gameCount: games.length,
    },
  });
}

/** `game` has the values after the change. */
export function queueGameChangedAlert(transaction: Transaction, game: Game): void {
  queueAlert(transaction, {
    type: 'game_changed',
    targetId: game.id,
    audience: { kind: 'teamMembers', teamIds: game.teamIds },
    details: {
      homeTeamName: game.homeTeam.name,
      awayTeamName: game.awayTeam.name,
      startsAtMs: game.startsAt,
      rink: game.rink,
      isCancelled: game.status === 'cancelled',
    },
  });
}
