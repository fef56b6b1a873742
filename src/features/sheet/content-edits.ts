import type { DraftContent, DraftGoal, DraftPenalty, DraftPlayer } from '@/features/draft';
import { compareEventTimes } from '@domain/game/timeline';
import { type GoalieLine, OVERTIME_PERIOD } from '@domain/sheet/types';

export type EventRow = DraftGoal | DraftPenalty;

type ContentChanges = Partial<DraftContent>;

export const LIST_BY_EVENT_TYPE = { goal: 'goals', penalty: 'penalties' } as const;

export function isGoalRow(row: EventRow): row is DraftGoal {
  return 'scorerId' in row;
}

function omitRow<Row extends EventRow>(rows: Row[], rowId: string): Row[] {
  return rows.filter((row) => row.rowId !== rowId);
}

function upsertRow<Row extends EventRow>(rows: Row[], row: Row): Row[] {
  return [...omitRow(rows, row.rowId), row].sort(compareEventTimes);
}

/** Adds or replaces the row, in time order. An overtime goal also says how the game ended. */
export function putEventRow(content: DraftContent, row: EventRow): ContentChanges {
  if (!isGoalRow(row)) return { penalties: upsertRow(content.penalties, row) };
  const changes = { goals: upsertRow(content.goals, row), isGoallessConfirmed: false };
  return row.period === OVERTIME_PERIOD
    ? { ...changes, decidedIn: 'ot', shootoutWinnerTeamId: null }
    : changes;
}

export function removeEventRow({ goals, penalties }: DraftContent, rowId: string): ContentChanges {
  return { goals: omitRow(goals, rowId), penalties: omitRow(penalties, rowId) };
}

function omitPlayer<Row extends { playerId: string }>(rows: Row[], playerId: string): Row[] {
  return rows.filter((row) => row.playerId !== playerId);
}

/** Replaces the player's entry on either team, so that nobody is in both lineups. */
export function putLineupPlayer({ lineup }: DraftContent, player: DraftPlayer): ContentChanges {
  return { lineup: [...omitPlayer(lineup, player.playerId), player] };
}

export function removeLineupPlayer({ lineup }: DraftContent, playerId: string): ContentChanges {
  return { lineup: omitPlayer(lineup, playerId) };
}

/** Replaces the line of `replacedPlayerId` where it stands, or appends `line` if there is none. */
export function putGoalieLine(
  { goalieLines }: DraftContent,
  line: GoalieLine,
  replacedPlayerId = line.playerId,
): ContentChanges {
  if (!goalieLines.some((other) => other.playerId === replacedPlayerId))
    return { goalieLines: [...goalieLines, line] };
  return { goalieLines: goalieLines.map((other) => (other.playerId === replacedPlayerId ? line : other)) };
}

export function removeGoalieLine({ goalieLines }: DraftContent, playerId: string): ContentChanges {
  return { goalieLines: omitPlayer(goalieLines, playerId) };
}
