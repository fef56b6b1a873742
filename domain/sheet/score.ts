import type { Goal, SheetContent } from './types';
import type { Game } from '../game/types';

export type Score = { homeScore: number; awayScore: number };

export function countTeamGoals(goals: Pick<Goal, 'teamId'>[], teamId: string): number {
  return goals.filter((goal) => goal.teamId === teamId).length;
}

export function countOpponentGoals(goals: Pick<Goal, 'teamId'>[], teamId: string): number {
  return goals.length - countTeamGoals(goals, teamId);
}

/** Each team's goal events, plus one goal for the winner of a shootout. */
export function calculateScore(
  content: Pick<SheetContent, 'goals' | 'decidedIn' | 'shootoutWinnerTeamId'>,
  game: Pick<Game, 'homeTeamId' | 'awayTeamId'>,
): Score {
  function calculateTeamScore(teamId: string): number {
    const isShootoutWinner = content.decidedIn === 'so' && content.shootoutWinnerTeamId === teamId;
    return countTeamGoals(content.goals, teamId) + (isShootoutWinner ? 1 : 0);
  }
  return { homeScore: calculateTeamScore(game.homeTeamId), awayScore: calculateTeamScore(game.awayTeamId) };
}

/** The season's `forfeitScore` to 0, or 0 to 0 when both teams forfeit. */
export function calculateForfeitScore(
  game: Pick<Game, 'homeTeamId' | 'awayTeamId'>,
  forfeitedTeamIds: string[],
  forfeitScore: number,
): Score {
  return {
    homeScore: forfeitedTeamIds.includes(game.homeTeamId) ? 0 : forfeitScore,
    awayScore: forfeitedTeamIds.includes(game.awayTeamId) ? 0 : forfeitScore,
  };
}

/** Whether the sheet states no result, so that an operator must transcribe its photos. */
export function isPhotosOnly(content: Pick<SheetContent, 'goals' | 'isGoallessConfirmed'>): boolean {
  return content.goals.length === 0 && !content.isGoallessConfirmed;
}
