import { isPhotosOnly } from './score';
import type { Goal, SheetContent } from './types';
import type { EpochMs } from '../document';
import { compareEventTimes } from '../game/timeline';
import type { Game } from '../game/types';

/** Something legal but unusual, which the submitter and the reviewer should see. */
type SheetWarning =
  | { type: 'game_not_started' }
  | { type: 'photos_only' }
  | { type: 'no_goalie_line'; teamName: string }
  | { type: 'guest_scorers'; count: number }
  | { type: 'simultaneous_goals'; row: number };

/** A goal at the time of an earlier one was probably entered twice. `row` is counted from 1. */
function listSimultaneousGoals(goals: Goal[]): SheetWarning[] {
  return goals.flatMap((goal, index) => {
    const isRepeated = goals.slice(0, index).some((other) => compareEventTimes(other, goal) === 0);
    return isRepeated ? { type: 'simultaneous_goals', row: index + 1 } : [];
  });
}

export function listSheetWarnings(
  content: SheetContent,
  game: Pick<Game, 'homeTeam' | 'awayTeam' | 'startsAt'>,
  now: EpochMs,
): SheetWarning[] {
  const warnings: SheetWarning[] = game.startsAt > now ? [{ type: 'game_not_started' }] : [];
  if (isPhotosOnly(content)) return [...warnings, { type: 'photos_only' }];

  for (const team of [game.homeTeam, game.awayTeam]) {
    if (!content.goalieLines.some((line) => line.teamId === team.id)) {
      warnings.push({ type: 'no_goalie_line', teamName: team.name });
    }
  }
  const guestGoalCount = content.goals.filter((goal) => goal.scorerId === null).length;
  if (guestGoalCount > 0) warnings.push({ type: 'guest_scorers', count: guestGoalCount });
  return [...warnings, ...listSimultaneousGoals(content.goals)];
}
