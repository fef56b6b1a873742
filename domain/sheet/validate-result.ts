import type { SheetErrorReason } from './error-reasons';
import { calculateScore, countTeamGoals } from './score';
import { listRowIssues, type SheetContext, type SheetIssue } from './sheet-issue';
import { type Goal, OVERTIME_PERIOD, type SheetContent } from './types';

function isOvertimeGoal(goal: Goal): boolean {
  return goal.period === OVERTIME_PERIOD;
}

function validateOvertimeGoals({ goals, decidedIn }: SheetContent): SheetIssue[] {
  return listRowIssues('goals', goals, (goal, earlierGoals) => {
    if (!isOvertimeGoal(goal)) return null;
    if (decidedIn !== 'ot') return { reason: 'overtime_goal_unexpected' };
    return earlierGoals.some(isOvertimeGoal) ? { reason: 'overtime_goal_repeated' } : null;
  });
}

function findResultViolation(content: SheetContent, { game, season }: SheetContext): SheetErrorReason | null {
  const { decidedIn, shootoutWinnerTeamId } = content;
  const regulationGoals = content.goals.filter((goal) => !isOvertimeGoal(goal));
  const isRegulationTied =
    countTeamGoals(regulationGoals, game.homeTeamId) === countTeamGoals(regulationGoals, game.awayTeamId);
  if (decidedIn !== 'reg' && !isRegulationTied) return 'regulation_not_tied';
  if (decidedIn === 'so' && shootoutWinnerTeamId === null) return 'shootout_winner_required';
  if (decidedIn !== 'so' && shootoutWinnerTeamId !== null) return 'shootout_winner_unexpected';

  const { homeScore, awayScore } = calculateScore(content, game);
  return season.format === 'knockout' && homeScore === awayScore ? 'playoff_game_tied' : null;
}

export function validateResult(content: SheetContent, context: SheetContext): SheetIssue[] {
  const reason = findResultViolation(content, context);
  return [...validateOvertimeGoals(content), ...(reason ? [{ reason, list: null, rowIndex: null }] : [])];
}
