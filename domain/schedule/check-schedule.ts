import type { SeasonDates } from './parse-date';
import { getRowStartTime } from './schedule-rows';
import type { CellErrorKind, ScheduleColumn, ScheduleRow } from './types';
import type { EpochMs } from '../document';
import type { Game } from '../game/types';
import { buildSearchName } from '../search/name-search';
import { HOUR_MS } from '../time/seoul-time';

/** No game is shorter, so games that start less than this apart overlap. */
const MIN_GAME_DURATION_MS = HOUR_MS;

const WARNING_KINDS = ['duplicate', 'team_booked', 'rink_booked', 'outside_season'] as const;

export type RowIssue = {
  kind: CellErrorKind | 'teams_identical' | (typeof WARNING_KINDS)[number];
  column?: ScheduleColumn;
  /** The cell's text, or the name of the team or rink that is booked twice. */
  text?: string;
  /** The conflicting row; null when the conflict is with a saved game. */
  otherRowNumber?: number | null;
};

export type CheckedRow = ScheduleRow & { issues: RowIssue[] };

export type SavedGame = Pick<Game, 'startsAt' | 'teamIds' | 'rink' | 'status'>;

/** A saved game has `rowNumber` null. */
type Booking = { rowNumber: number | null; startsAt: EpochMs; teamIds: string[]; rinkKey: string };

export type TimeRange = { startsAfter: EpochMs; startsBefore: EpochMs };

/** An error must be fixed before saving. A warning may be saved, because it can be intentional. */
export function isBlockingIssue({ kind }: RowIssue): boolean {
  return !WARNING_KINDS.some((warningKind) => warningKind === kind);
}

/** A row with both kinds of issue counts as an error only. */
export function countFlaggedRows(rows: CheckedRow[]): { errorCount: number; warningCount: number } {
  const flaggedRows = rows.filter((row) => row.issues.length > 0);
  const errorCount = flaggedRows.filter((row) => row.issues.some(isBlockingIssue)).length;
  return { errorCount, warningCount: flaggedRows.length - errorCount };
}

/** The start times of the saved games that can conflict with `rows`; null when no row has a time. */
export function getConflictRange(rows: ScheduleRow[]): TimeRange | null {
  const startTimes = rows.flatMap((row) => getRowStartTime(row) ?? []);
  if (startTimes.length === 0) return null;
  return {
    startsAfter: Math.min(...startTimes) - MIN_GAME_DURATION_MS,
    startsBefore: Math.max(...startTimes) + MIN_GAME_DURATION_MS,
  };
}

function buildRowBooking(row: ScheduleRow): Booking | null {
  const startsAt = getRowStartTime(row);
  if (startsAt === null) return null;
  const teamIds = [row.homeTeam, row.awayTeam].flatMap((team) => team?.id ?? []);
  return { rowNumber: row.rowNumber, startsAt, teamIds, rinkKey: buildSearchName(row.rink ?? '') };
}

function buildSavedBooking({ startsAt, teamIds, rink }: SavedGame): Booking {
  return { rowNumber: null, startsAt, teamIds, rinkKey: buildSearchName(rink) };
}

function getBucketIndex({ startsAt }: Booking): number {
  return Math.floor(startsAt / MIN_GAME_DURATION_MS);
}

/** Indexes `bookings` by time, so that a full season is not compared pair by pair at every edit. */
function createOverlapSearch(bookings: Booking[]): (booking: Booking) => Booking[] {
  const buckets: Record<number, Booking[]> = {};
  for (const booking of bookings) (buckets[getBucketIndex(booking)] ??= []).push(booking);

  return (booking) =>
    [-1, 0, 1]
      .flatMap((offset) => buckets[getBucketIndex(booking) + offset] ?? [])
      .filter(
        (other) => other !== booking && Math.abs(other.startsAt - booking.startsAt) < MIN_GAME_DURATION_MS,
      );
}

function findConflicts(row: ScheduleRow, overlappingBookings: Booking[]): RowIssue[] {
  const teams = [...new Set([row.homeTeam, row.awayTeam])].flatMap((team) => team ?? []);

  function isSameGame({ teamIds }: Booking): boolean {
    return teams.length === 2 && teams.every((team) => teamIds.includes(team.id));
  }

  // Of two equal rows only the later is a duplicate, so removing duplicates keeps the game.
  const original = overlappingBookings.find(
    (other) => isSameGame(other) && (other.rowNumber ?? 0) < row.rowNumber,
  );
  if (original) return [{ kind: 'duplicate', otherRowNumber: original.rowNumber }];

  const otherGames = overlappingBookings.filter((other) => !isSameGame(other));
  const issues: RowIssue[] = [];
  for (const team of teams) {
    const other = otherGames.find(({ teamIds }) => teamIds.includes(team.id));
    if (other) issues.push({ kind: 'team_booked', text: team.name, otherRowNumber: other.rowNumber });
  }
  if (row.rink !== null) {
    const rinkKey = buildSearchName(row.rink);
    const other = otherGames.find((booking) => booking.rinkKey === rinkKey);
    if (other) issues.push({ kind: 'rink_booked', text: row.rink, otherRowNumber: other.rowNumber });
  }
  return issues;
}

function findValueIssues(
  { date, homeTeam, awayTeam, cellErrors }: ScheduleRow,
  season: SeasonDates,
): RowIssue[] {
  const issues: RowIssue[] = [...cellErrors];
  if (homeTeam && homeTeam.id === awayTeam?.id) issues.push({ kind: 'teams_identical' });
  if (date !== null && (date < season.startsOn || date > season.endsOn))
    issues.push({ kind: 'outside_season' });
  return issues;
}

/** Adds each row's issues. `savedGames` come from every season, because divisions share rinks. */
export function checkSchedule(
  rows: ScheduleRow[],
  season: SeasonDates,
  savedGames: SavedGame[],
): CheckedRow[] {
  const rowBookings = rows.map(buildRowBooking);
  const findOverlaps = createOverlapSearch([
    ...savedGames.filter((game) => game.status !== 'cancelled').map(buildSavedBooking),
    ...rowBookings.filter((booking) => booking !== null),
  ]);

  return rows.map((row, index) => {
    const booking = rowBookings[index];
    const conflicts = booking ? findConflicts(row, findOverlaps(booking)) : [];
    return { ...row, issues: [...findValueIssues(row, season), ...conflicts] };
  });
}
