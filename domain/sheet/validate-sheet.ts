import { isPhotosOnly } from './score';
import type { SheetContext, SheetIssue } from './sheet-issue';
import type { SheetContent } from './types';
import { validateResult } from './validate-result';
import { validateGoalieLines, validateGoals, validateLineup, validatePenalties } from './validate-rows';
import { LIMITS } from '../limits';

const ROW_LIMITS = [
  { list: 'lineup', reason: 'lineup_limit_exceeded', limit: LIMITS.sheet.playerCountPerTeam },
  { list: 'goals', reason: 'goal_limit_exceeded', limit: LIMITS.sheet.goalCount },
  { list: 'penalties', reason: 'penalty_limit_exceeded', limit: LIMITS.sheet.penaltyCount },
  { list: 'goalieLines', reason: 'goalie_line_limit_exceeded', limit: LIMITS.sheet.goalieLineCount },
] as const;

function validateRowCounts(content: SheetContent, { game }: SheetContext): SheetIssue[] {
  const homePlayerCount = content.lineup.filter((entry) => entry.teamId === game.homeTeamId).length;
  const largerSideCount = Math.max(homePlayerCount, content.lineup.length - homePlayerCount);
  return ROW_LIMITS.flatMap(({ list, reason, limit }) => {
    const rowCount = list === 'lineup' ? largerSideCount : content[list].length;
    return rowCount > limit ? { reason, values: { limit }, list, rowIndex: null } : [];
  });
}

function hasUnknownTeam(content: SheetContent, { game }: SheetContext): boolean {
  const rows = [...content.lineup, ...content.goals, ...content.penalties, ...content.goalieLines];
  return [...rows.map((row) => row.teamId), content.shootoutWinnerTeamId].some(
    (teamId) => teamId !== null && teamId !== game.homeTeamId && teamId !== game.awayTeamId,
  );
}

/** Returns every rule that the sheet breaks. A photos-only sheet has no result to check. */
export function validateSheet(content: SheetContent, context: SheetContext): SheetIssue[] {
  if (hasUnknownTeam(content, context)) return [{ reason: 'sheet_team_unknown', list: null, rowIndex: null }];
  return [
    ...validateRowCounts(content, context),
    ...validateLineup(content, context),
    ...validateGoals(content, context.season.rules),
    ...validatePenalties(content, context.season.rules),
    ...validateGoalieLines(content),
    ...(isPhotosOnly(content) ? [] : validateResult(content, context)),
  ];
}
