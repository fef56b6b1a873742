import { isEligible } from './eligibility';
import { countOpponentGoals, isPhotosOnly } from './score';
import { listRowIssues, type SheetContext, type SheetIssue } from './sheet-issue';
import { type Goal, type LineupEntry, type Period, type SheetContent } from './types';
import { getPeriodLengthSec, type PeriodLengths } from '../clock/game-clock';
import { hasUniqueValues } from '../schemas';

function isWithinPeriod(
  { period, timeSec }: Pick<Goal, 'period' | 'timeSec'>,
  rules: PeriodLengths,
): boolean {
  return timeSec >= 0 && timeSec <= getPeriodLengthSec(period, rules);
}

function getPeriodMinutes(period: Period, rules: PeriodLengths): number {
  return Number((getPeriodLengthSec(period, rules) / 60).toFixed(1));
}

function isInLineup(lineup: SheetContext['acceptedLineup'], teamId: string, playerId: string): boolean {
  return lineup.some((entry) => entry.teamId === teamId && entry.playerId === playerId);
}

function getPlayerName({ playerId, jersey }: LineupEntry, { memberships }: SheetContext): string {
  return memberships.find(({ userId }) => userId === playerId)?.user.displayName ?? `#${jersey ?? '?'}`;
}

function isEntryEligible({ teamId, playerId }: LineupEntry, context: SheetContext): boolean {
  return (
    isInLineup(context.acceptedLineup, teamId, playerId) ||
    context.memberships.some(
      (membership) =>
        membership.teamId === teamId &&
        membership.userId === playerId &&
        isEligible(membership, context.game),
    )
  );
}

export function validateLineup({ lineup }: SheetContent, context: SheetContext): SheetIssue[] {
  const { homeTeam, awayTeam } = context.game;
  return listRowIssues('lineup', lineup, (entry, earlierEntries) => {
    const teamName = entry.teamId === homeTeam.id ? homeTeam.name : awayTeam.name;
    const values = { teamName, playerName: getPlayerName(entry, context) };
    if (earlierEntries.some(({ playerId }) => playerId === entry.playerId)) {
      return { reason: 'lineup_player_repeated', values };
    }
    return isEntryEligible(entry, context) ? null : { reason: 'lineup_player_ineligible', values };
  });
}

export function validateGoals({ goals, lineup }: SheetContent, rules: PeriodLengths): SheetIssue[] {
  return listRowIssues('goals', goals, (goal) => {
    if (!isWithinPeriod(goal, rules)) {
      return { reason: 'goal_time_out_of_range', values: { minutes: getPeriodMinutes(goal.period, rules) } };
    }
    const playerIds = [goal.scorerId, goal.assist1Id, goal.assist2Id].filter((id) => id !== null);
    if (!playerIds.every((playerId) => isInLineup(lineup, goal.teamId, playerId))) {
      return { reason: 'goal_player_not_in_lineup' };
    }
    return hasUniqueValues(playerIds) ? null : { reason: 'goal_player_repeated' };
  });
}

export function validatePenalties({ penalties, lineup }: SheetContent, rules: PeriodLengths): SheetIssue[] {
  return listRowIssues('penalties', penalties, (penalty) => {
    const { teamId, playerId, period } = penalty;
    if (!isWithinPeriod(penalty, rules)) {
      return { reason: 'penalty_time_out_of_range', values: { minutes: getPeriodMinutes(period, rules) } };
    }
    if (playerId === null || isInLineup(lineup, teamId, playerId)) return null;
    return { reason: 'penalty_player_not_in_lineup' };
  });
}

export function validateGoalieLines(content: SheetContent): SheetIssue[] {
  return listRowIssues('goalieLines', content.goalieLines, (line, earlierLines) => {
    const { teamId, playerId, shotsAgainst, goalsAgainst } = line;
    if (!isInLineup(content.lineup, teamId, playerId)) return { reason: 'goalie_not_in_lineup' };
    if (earlierLines.some((other) => other.playerId === playerId)) return { reason: 'goalie_repeated' };
    if (shotsAgainst !== null && goalsAgainst > shotsAgainst) return { reason: 'goalie_goals_exceed_shots' };
    if (isPhotosOnly(content)) return null;

    const goalCount = countOpponentGoals(content.goals, teamId);
    const teamGoalsAgainst = earlierLines
      .filter((other) => other.teamId === teamId)
      .reduce((sum, other) => sum + other.goalsAgainst, goalsAgainst);
    if (teamGoalsAgainst <= goalCount) return null;
    return { reason: 'goalie_goals_exceed_opponent_goals', values: { goalCount } };
  });
}
