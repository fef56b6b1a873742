import type { GameResult, Standings } from '@domain/standings/types';

import type { GameRowData } from './components/game-row';

/** A season's final games, newest first, built from its standings document without reading the games. */
export function listResultGames({ results, teams }: Standings): (GameRowData & GameResult)[] {
  return Object.entries(results)
    .flatMap(([id, result]) => {
      const homeTeam = teams[result.homeTeamId];
      const awayTeam = teams[result.awayTeamId];
      return homeTeam && awayTeam
        ? { ...result, id, homeTeam, awayTeam, startsAt: result.startsAtMs, status: 'final' as const }
        : [];
    })
    .sort((first, second) => second.startsAt - first.startsAt);
}
