import type { GameResult } from '../standings/types';

export type Outcome = 'win' | 'loss' | 'tie';

export const RECENT_FORM_GAME_COUNT = 5;

/** The outcome for one of the game's two teams. A double forfeit is a loss for both. */
export function getOutcome(result: GameResult, teamId: string): Outcome {
  if (result.forfeitedTeamIds.includes(teamId)) return 'loss';
  if (result.homeScore === result.awayScore) return 'tie';
  const winnerTeamId = result.homeScore > result.awayScore ? result.homeTeamId : result.awayTeamId;
  return winnerTeamId === teamId ? 'win' : 'loss';
}

export function isTeamResult(result: GameResult, teamId: string): boolean {
  return result.homeTeamId === teamId || result.awayTeamId === teamId;
}

/** The team's last five outcomes, oldest first. */
export function getRecentForm(results: GameResult[], teamId: string): Outcome[] {
  return results
    .filter((result) => isTeamResult(result, teamId))
    .sort((first, second) => first.startsAtMs - second.startsAtMs)
    .slice(-RECENT_FORM_GAME_COUNT)
    .map((result) => getOutcome(result, teamId));
}
