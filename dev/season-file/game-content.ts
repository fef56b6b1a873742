import { type Goal, OVERTIME_PERIOD, type Period, type SheetContent } from '@domain/sheet/types';

import type { SeasonFile, SeasonFileGame } from './season-file';

type Result = Pick<SeasonFileGame, 'homeTeamId' | 'awayTeamId' | 'homeScore' | 'awayScore' | 'decidedIn'>;

function buildGuestGoals(teamId: string, goalCount: number, period: Period): Goal[] {
  return Array.from({ length: goalCount }, (_, index) => {
    return { teamId, period, timeSec: index, scorerId: null, assist1Id: null, assist2Id: null };
  });
}

function buildTeamGoals(teamId: string, score: number, { homeScore, awayScore, decidedIn }: Result): Goal[] {
  const isWinner = score > Math.min(homeScore, awayScore);
  if (!isWinner || decidedIn === 'reg') return buildGuestGoals(teamId, score, 1);
  const overtimeGoals = buildGuestGoals(teamId, decidedIn === 'ot' ? 1 : 0, OVERTIME_PERIOD);
  return [...buildGuestGoals(teamId, score - 1, 1), ...overtimeGoals];
}

/** A sheet with no players whose goals add up to `result`. Level scores are a tie. */
export function buildResultsOnlyContent(result: Result): SheetContent {
  const { homeTeamId, awayTeamId, homeScore, awayScore } = result;
  const goals = [
    ...buildTeamGoals(homeTeamId, homeScore, result),
    ...buildTeamGoals(awayTeamId, awayScore, result),
  ];
  const decidedIn = result.decidedIn === 'so' && homeScore === awayScore ? 'ot' : result.decidedIn;
  const leadingTeamId = homeScore > awayScore ? homeTeamId : awayTeamId;
  return {
    lineup: [],
    goals,
    penalties: [],
    goalieLines: [],
    decidedIn,
    shootoutWinnerTeamId: decidedIn === 'so' ? leadingTeamId : null,
    isGoallessConfirmed: goals.length === 0,
  };
}

export function buildGameContent(game: SeasonFileGame, players: SeasonFile['players']): SheetContent {
  const content = buildResultsOnlyContent(game);
  const { goals = content.goals, penalties, goalieLines } = game;
  const lineup = game.lineup.map((entry) => {
    return { ...entry, position: players.find(({ id }) => id === entry.playerId)?.position ?? null };
  });
  return { ...content, lineup, goals, penalties, goalieLines };
}
