import { addDays } from './calendar';
import { parseDateCell, type SeasonDates } from './parse-date';
import { parseTimeCell } from './parse-time';
import { readTable, type Table, type TableRow } from './read-table';
import { rinkSchema } from './schemas';
import { type CellError, type CellResult, SCHEDULE_COLUMNS, type ScheduleRow } from './types';
import type { ErrorDetails } from '../errors';
import { buildSearchName } from '../search/name-search';
import type { TeamSummary } from '../team/types';

const TRAILING_TIME_PATTERN = /[ T]((?:오[전후] ?)?\d{1,2}[:시].*)$/;

type TeamCellParser = (cellText: string) => CellResult<TeamSummary>;

/** A full name takes precedence over another team's short name. Neither is unique. */
function createTeamCellParser(teams: TeamSummary[]): TeamCellParser {
  const entries = teams.map((team) => ({
    team,
    name: buildSearchName(team.name),
    shortName: buildSearchName(team.shortName),
  }));

  return (cellText) => {
    const searchName = buildSearchName(cellText);
    const field = entries.some(({ name }) => name === searchName) ? 'name' : 'shortName';
    const [match, otherMatch] = entries.filter((entry) => entry[field] === searchName);
    if (!match) return { value: null, errorKind: 'team_unknown' };
    return otherMatch ? { value: null, errorKind: 'team_ambiguous' } : { value: match.team };
  };
}

function parseRinkCell(cellText: string): CellResult<string> {
  const { data } = rinkSchema.safeParse(cellText);
  return data === undefined ? { value: null, errorKind: 'rink_too_long' } : { value: data };
}

/** Moves a time at the end of the date cell to the time cell, unless that one is filled. */
function separateDateAndTime(row: TableRow): TableRow {
  const match = TRAILING_TIME_PATTERN.exec(row.date);
  return match ? { ...row, date: row.date.slice(0, match.index), time: row.time || (match[1] ?? '') } : row;
}

function parseRow(row: TableRow, season: SeasonDates, parseTeamCell: TeamCellParser): ScheduleRow {
  const results = {
    date: parseDateCell(row.date, season),
    time: parseTimeCell(row.time),
    homeTeam: parseTeamCell(row.homeTeam),
    awayTeam: parseTeamCell(row.awayTeam),
    rink: parseRinkCell(row.rink),
  };
  const cellErrors = SCHEDULE_COLUMNS.flatMap((column): CellError[] => {
    const { errorKind } = results[column];
    const text = row[column];
    return errorKind ? [{ kind: text === '' ? 'cell_empty' : errorKind, column, text }] : [];
  });

  return {
    rowNumber: row.rowNumber,
    date: results.date.value && addDays(results.date.value, results.time.value?.dayOffset ?? 0),
    time: results.time.value?.time ?? null,
    homeTeam: results.homeTeam.value,
    awayTeam: results.awayTeam.value,
    rink: results.rink.value,
    cellErrors,
  };
}

/** Reads rows pasted from a spreadsheet. An unreadable cell marks its row; unusable text returns the cause. */
export function parseSchedule(
  text: string,
  season: SeasonDates,
  teams: TeamSummary[],
): Table<ScheduleRow> | ErrorDetails {
  const table = readTable(text);
  if ('reason' in table) return table;
  const parseTeamCell = createTeamCellParser(teams);
  return {
    ...table,
    rows: table.rows.map((row) => parseRow(separateDateAndTime(row), season, parseTeamCell)),
  };
}
