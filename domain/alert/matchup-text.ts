import type { Matchup } from './types';

export function formatMatchup({ homeTeamName, awayTeamName }: Matchup): string {
  return `${homeTeamName} vs ${awayTeamName}`;
}

export function formatMatchupScore(result: Matchup & { homeScore: number; awayScore: number }): string {
  return `${result.homeTeamName} ${result.homeScore} : ${result.awayScore} ${result.awayTeamName}`;
}
