import type { GameResult, Standings } from './types';
import type { Game } from '../game/types';

export type FinalGame = GameResult & Pick<Game, 'id' | 'homeTeam' | 'awayTeam' | 'startsAt' | 'status'>;

/** The season's results with their teams, latest first, so that lists of them read no game document. */
export function listFinalGames({ teams, results }: Standings): FinalGame[] {
  return Object.entries(results)
    .flatMap(([id, result]): FinalGame[] => {
      const homeTeam = teams[result.homeTeamId];
      const awayTeam = teams[result.awayTeamId];
      if (!homeTeam || !awayTeam) return [];
      return [{ ...result, id, homeTeam, awayTeam, startsAt: result.startsAtMs, status: 'final' }];
    })
    .sort((first, second) => second.startsAt - first.startsAt);
}
