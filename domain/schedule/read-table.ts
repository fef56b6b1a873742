import { parse } from 'papaparse';

import { SCHEDULE_COLUMNS, type ScheduleColumn } from './types';
import type { ErrorDetails } from '../errors';
import { LIMITS } from '../limits';

export type TableRow = { rowNumber: number } & Record<ScheduleColumn, string>;

/** `skippedRowNumbers` are the titles and notes. Empty rows and headers are not listed. */
export type Table<Row> = { rows: Row[]; skippedRowNumbers: number[] };

type TextRow = { rowNumber: number; cells: string[] };

const DELIMITERS = ['\t', ';', ','];
const DELIMITER_SAMPLE_ROW_COUNT = 50;
/** A row with fewer filled cells is a title or a note. */
const MIN_FILLED_CELL_COUNT = 3;
/** Longer than any valid cell; it bounds the work of the cell parsers. */
const MAX_CELL_LENGTH = 100;

const INVISIBLE_MARK_PATTERN = /[\u200b\u200e\u200f]/g;

const HEADER_PATTERNS: Record<ScheduleColumn, RegExp> = {
  date: /^(경기)?(날짜|일자|일시)$|^경기일$|^(game|match)?date(time)?$/,
  time: /^(경기)?(시작)?(시간|시각)$|^시작$|^(game|match|start)?time$|^start$/,
  homeTeam: /^홈(팀명?)?$|^home(team)?$/,
  awayTeam: /^(원정|어웨이)(팀명?)?$|^(away|visitors?|visiting)(team)?$/,
  rink: /^(경기)?장소$|^(아이스)?링크장?$|^(경기장|빙상장|구장)$|^((ice)?rink|arena|venue|location|place)$/,
};

// Papa Parse's own detection compares cell counts between rows, which a title row defeats.
function detectDelimiter(text: string): string | undefined {
  const rowCounts = DELIMITERS.map((delimiter) => {
    const { data } = parse<string[]>(text.trimStart(), { delimiter, preview: DELIMITER_SAMPLE_ROW_COUNT });
    return data.filter((cells) => cells.length > MIN_FILLED_CELL_COUNT).length;
  });
  return DELIMITERS[rowCounts.indexOf(Math.max(...rowCounts))];
}

function cleanCell(cell: string): string {
  return cell
    .replace(INVISIBLE_MARK_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC')
    .slice(0, MAX_CELL_LENGTH);
}

function findHeaderColumn(cell: string): ScheduleColumn | undefined {
  const name = cell.toLowerCase().replace(/\(.*\)|[^a-z가-힣]/g, '');
  return SCHEDULE_COLUMNS.find((column) => HEADER_PATTERNS[column].test(name));
}

// Teams and rinks can be named like headers, but only a header names the date or time column.
function isHeader({ cells }: TextRow): boolean {
  const columns = cells.flatMap((cell) => findHeaderColumn(cell) ?? []);
  return columns.length >= MIN_FILLED_CELL_COUNT && (columns.includes('date') || columns.includes('time'));
}

function buildTableRow(
  { rowNumber, cells }: TextRow,
  columns: readonly (ScheduleColumn | undefined)[],
): TableRow {
  function getCell(column: ScheduleColumn): string {
    return cells[columns.indexOf(column)] ?? '';
  }

  return {
    rowNumber,
    date: getCell('date'),
    time: getCell('time'),
    homeTeam: getCell('homeTeam'),
    awayTeam: getCell('awayTeam'),
    rink: getCell('rink'),
  };
}

function selectGameRows(textRows: TextRow[]): Table<TableRow> | ErrorDetails {
  const header = textRows.find(isHeader);
  const columns = header?.cells.map(findHeaderColumn) ?? SCHEDULE_COLUMNS;
  // The date column can hold the time as well.
  const missingColumn = SCHEDULE_COLUMNS.find((column) => column !== 'time' && !columns.includes(column));
  if (header && missingColumn) {
    return { reason: 'paste_column_missing', values: { rowNumber: header.rowNumber, column: missingColumn } };
  }

  const table: Table<TableRow> = { rows: [], skippedRowNumbers: [] };
  for (const row of textRows.filter((textRow) => !isHeader(textRow))) {
    const isGame =
      row.rowNumber > (header?.rowNumber ?? 0) && row.cells.filter(Boolean).length >= MIN_FILLED_CELL_COUNT;
    if (isGame) table.rows.push(buildTableRow(row, columns));
    else table.skippedRowNumbers.push(row.rowNumber);
  }
  return table;
}

const ROW_LIMIT_ERROR: ErrorDetails = {
  reason: 'paste_limit_exceeded',
  values: { limit: LIMITS.season.gameCount },
};
const MAX_TEXT_LENGTH = LIMITS.season.gameCount * SCHEDULE_COLUMNS.length * MAX_CELL_LENGTH;

/** Splits pasted text into the cells of each game, by its header row or else in the default column order. */
export function readTable(pastedText: string): Table<TableRow> | ErrorDetails {
  if (pastedText.length > MAX_TEXT_LENGTH) return ROW_LIMIT_ERROR;
  const text = pastedText.replace(/\r\n?/g, '\n');
  const { data, errors } = parse<string[]>(text, { delimiter: detectDelimiter(text), transform: cleanCell });
  if (errors[0]) return { reason: 'paste_quote_unclosed', values: { rowNumber: (errors[0].row ?? 0) + 1 } };

  const table = selectGameRows(
    data.map((cells, index) => ({ rowNumber: index + 1, cells })).filter(({ cells }) => cells.some(Boolean)),
  );
  if ('reason' in table) return table;
  if (table.rows.length === 0) return { reason: 'paste_without_games' };
  return table.rows.length > LIMITS.season.gameCount ? ROW_LIMIT_ERROR : table;
}
