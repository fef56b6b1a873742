import type { NewGame } from './schemas';
import type { CellError, ScheduleRow } from './types';
import type { EpochMs } from '../document';
import { buildSearchName } from '../search/name-search';
import type { TeamSummary } from '../team/types';
import { parseSeoulTime } from '../time/seoul-time';

export function getRowStartTime({ date, time }: ScheduleRow): EpochMs | null {
  return date === null || time === null ? null : parseSeoulTime(date, time);
}

/** The games of the complete rows. Their ids repeat for the same `batchId`, which makes saving safe to retry. */
export function buildNewGames(rows: ScheduleRow[], batchId: string): NewGame[] {
  return rows.flatMap((row) => {
    const { rowNumber, homeTeam, awayTeam, rink } = row;
    const startsAt = getRowStartTime(row);
    if (startsAt === null || !homeTeam || !awayTeam || rink === null) return [];
    return {
      id: `${batchId}-${rowNumber}`,
      homeTeamId: homeTeam.id,
      awayTeamId: awayTeam.id,
      startsAt,
      rink,
    };
  });
}

function isUnknownTeamError(error: CellError): error is CellError & { column: 'homeTeam' | 'awayTeam' } {
  return error.kind === 'team_unknown';
}

function resolveUnknownTeams(row: ScheduleRow, teamByName: Map<string, TeamSummary | null>): ScheduleRow {
  return row.cellErrors.filter(isUnknownTeamError).reduce((resolvedRow, error) => {
    const team = teamByName.get(buildSearchName(error.text));
    const cellErrors = resolvedRow.cellErrors.filter((otherError) => otherError !== error);
    return team ? { ...resolvedRow, [error.column]: team, cellErrors } : resolvedRow;
  }, row);
}

/** Replaces the row with `editedRow`'s number. A team chosen for an unknown name applies to every row with that name. */
export function replaceRow(rows: ScheduleRow[], editedRow: ScheduleRow): ScheduleRow[] {
  const previousErrors = rows.find((row) => row.rowNumber === editedRow.rowNumber)?.cellErrors ?? [];
  const teamByName = new Map(
    previousErrors
      .filter(isUnknownTeamError)
      .map(({ text, column }) => [buildSearchName(text), editedRow[column]]),
  );
  return rows.map((row) =>
    row.rowNumber === editedRow.rowNumber ? editedRow : resolveUnknownTeams(row, teamByName),
  );
}
