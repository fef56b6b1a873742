import type { SheetErrorReason } from './error-reasons';
import type { LineupEntry } from './types';
import type { ErrorDetails } from '../errors';
import type { Game } from '../game/types';
import type { Season } from '../season/types';
import type { Membership } from '../team/types';

export type SheetList = 'lineup' | 'goals' | 'penalties' | 'goalieLines';

/** A broken rule. `list` is null when it concerns the result, and `rowIndex` when it concerns no single row. */
export type SheetIssue = ErrorDetails & { list: SheetList | null; rowIndex: number | null };

export type SheetContext = {
  game: Pick<Game, 'homeTeamId' | 'awayTeamId' | 'homeTeam' | 'awayTeam' | 'startsAt'>;
  season: Pick<Season, 'rules' | 'format'>;
  /** The memberships of both teams, or at least those of the lineup's players. */
  memberships: Pick<Membership, 'teamId' | 'userId' | 'user' | 'status' | 'leftAt'>[];
  /** The lineup of the game's accepted revision, whose players stay eligible. Empty without one. */
  acceptedLineup: Pick<LineupEntry, 'teamId' | 'playerId'>[];
};

type RuleViolation = ErrorDetails & { reason: SheetErrorReason };

/** Reports each row's first violation, with `row` (counted from 1) among its values. */
export function listRowIssues<Row>(
  list: SheetList,
  rows: Row[],
  findViolation: (row: Row, earlierRows: Row[]) => RuleViolation | null,
): SheetIssue[] {
  return rows.flatMap((row, rowIndex) => {
    const violation = findViolation(row, rows.slice(0, rowIndex));
    if (!violation) return [];
    return { reason: violation.reason, values: { ...violation.values, row: rowIndex + 1 }, list, rowIndex };
  });
}
