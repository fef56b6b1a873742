import type { TeamSummary } from '../team/types';

/** In the order that text without a header row is read. */
export const SCHEDULE_COLUMNS = ['date', 'time', 'homeTeam', 'awayTeam', 'rink'] as const;
export type ScheduleColumn = (typeof SCHEDULE_COLUMNS)[number];

export type CellErrorKind =
  | 'cell_empty'
  | 'date_invalid'
  | 'date_ambiguous'
  | 'weekday_mismatch'
  | 'time_invalid'
  | 'team_unknown'
  | 'team_ambiguous'
  | 'rink_too_long';

export type CellResult<Value> =
  { value: Value; errorKind?: never } | { value: null; errorKind: CellErrorKind };

export type CellError = { kind: CellErrorKind; column: ScheduleColumn; text: string };

/** One game of a schedule that is not saved yet. A null value has an entry in `cellErrors`. */
export type ScheduleRow = {
  /** Unique in the schedule. For pasted text, the spreadsheet's row, counted from 1. */
  rowNumber: number;
  /** `YYYY-MM-DD` in Asia/Seoul. */
  date: string | null;
  /** `HH:mm` in Asia/Seoul. */
  time: string | null;
  homeTeam: TeamSummary | null;
  awayTeam: TeamSummary | null;
  rink: string | null;
  cellErrors: CellError[];
};
