import type { EpochMs } from '../document';
import { getOutcome, type Outcome } from '../game/outcome';
import type { Standings } from '../standings/types';
import { hasStatistics } from '../statistics/counters';
import type { Appearance } from '../statistics/types';
import type { TeamSummary } from '../team/types';

/** A final game from the side of the team for which the player dressed that day. */
export type PlayedGame = {
  gameId: string;
  startsAt: EpochMs;
  opponent: TeamSummary;
  teamScore: number;
  opponentScore: number;
  outcome: Outcome;
  appearance: Appearance;
};

/** Newest first. The two documents update separately, so a game that `results` lacks is left out. */
export function listPlayedGames(
  appearances: Record<string, Appearance>,
  { results, teams }: Standings,
): PlayedGame[] {
  return Object.entries(appearances)
    .flatMap(([gameId, appearance]) => {
      const result = results[gameId];
      if (!result || !hasStatistics(appearance)) return [];
      const isHome = result.homeTeamId === appearance.teamId;
      const opponent = teams[isHome ? result.awayTeamId : result.homeTeamId];
      if (!opponent) return [];
      return {
        gameId,
        startsAt: result.startsAtMs,
        opponent,
        teamScore: isHome ? result.homeScore : result.awayScore,
        opponentScore: isHome ? result.awayScore : result.homeScore,
        outcome: getOutcome(result, appearance.teamId),
        appearance,
      };
    })
    .sort((first, second) => second.startsAt - first.startsAt);
}
