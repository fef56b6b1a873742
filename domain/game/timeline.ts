import { countOpponentGoals, countTeamGoals } from '../sheet/score';
import {
  type Goal,
  OVERTIME_PERIOD,
  type Penalty,
  type Period,
  PERIODS,
  type SheetContent,
} from '../sheet/types';

export type GoalEntry = Goal & { type: 'goal'; homeScore: number; awayScore: number; isGameWinner: boolean };
export type TimelineEntry = GoalEntry | (Penalty & { type: 'penalty' });

type TimelinePeriod = {
  period: Period;
  homeGoalCount: number;
  awayGoalCount: number;
  entries: TimelineEntry[];
};

export type TimelineContent = Pick<SheetContent, 'goals' | 'penalties' | 'decidedIn'>;

export function compareEventTimes(first: Goal | Penalty, second: Goal | Penalty): number {
  return first.period - second.period || first.timeSec - second.timeSec;
}

function countGoals(goals: Goal[], homeTeamId: string): { home: number; away: number } {
  return { home: countTeamGoals(goals, homeTeamId), away: countOpponentGoals(goals, homeTeamId) };
}

function buildGoalEntries(goals: Goal[], homeTeamId: string): GoalEntry[] {
  const sortedGoals = [...goals].sort(compareEventTimes);
  const finalScore = countGoals(goals, homeTeamId);
  // The game winner is the winning team's first goal beyond the losing team's final total.
  const winningGoalCount = Math.min(finalScore.home, finalScore.away) + 1;

  return sortedGoals.map((goal, index) => {
    const { home, away } = countGoals(sortedGoals.slice(0, index + 1), homeTeamId);
    const isGameWinner = (goal.teamId === homeTeamId ? home : away) === winningGoalCount;
    return { ...goal, type: 'goal', homeScore: home, awayScore: away, isGameWinner };
  });
}

/** Goals and penalties by period in time order, with the running score. Overtime appears only if it was played. */
export function buildTimeline(
  { goals, penalties, decidedIn }: TimelineContent,
  homeTeamId: string,
): TimelinePeriod[] {
  const entries: TimelineEntry[] = [
    ...buildGoalEntries(goals, homeTeamId),
    ...penalties.map((penalty) => ({ ...penalty, type: 'penalty' as const })),
  ].sort(compareEventTimes);

  return PERIODS.map((period) => {
    const { home, away } = countGoals(
      goals.filter((goal) => goal.period === period),
      homeTeamId,
    );
    return {
      period,
      homeGoalCount: home,
      awayGoalCount: away,
      entries: entries.filter((entry) => entry.period === period),
    };
  }).filter(({ period, entries }) => period !== OVERTIME_PERIOD || decidedIn === 'ot' || entries.length > 0);
}
