import { array, assert, constantFrom, integer, oneof, property, string } from 'fast-check';

import { buildTeam } from '@tests/support/builders';

import { checkSchedule, isBlockingIssue } from './check-schedule';
import { parseSchedule } from './parse-schedule';
import { buildNewGames } from './schedule-rows';
import { newGameSchema } from './schemas';
import { LIMITS } from '../limits';

const SEASON = { startsOn: '2026-11-01', endsOn: '2027-03-31' };
const TEAMS = [
  buildTeam({ id: 'owls', name: 'Ice Owls', shortName: 'OWL' }),
  buildTeam({ id: 'blizzard', name: '목동 블리자드', shortName: 'BLZ' }),
];
const FIRST_ROW = '2027-03-06\t22:30\tIce Owls\t목동 블리자드\t목동 아이스링크';
const SECOND_ROW = '2027-03-14\t00:00\t목동 블리자드\tIce Owls\tAnyang';
const CLEAN_TEXT = `${FIRST_ROW}\n${SECOND_ROW}`;
const HEADER = 'Date\tTime\tHome\tAway\tRink';
const EXPECTED_GAMES = [
  {
    homeTeamId: 'owls',
    awayTeamId: 'blizzard',
    startsAt: Date.parse('2027-03-06T13:30Z'),
    rink: '목동 아이스링크',
  },
  { homeTeamId: 'blizzard', awayTeamId: 'owls', startsAt: Date.parse('2027-03-13T15:00Z'), rink: 'Anyang' },
];

function parseTable(text: string, teams = TEAMS) {
  const table = parseSchedule(text, SEASON, teams);
  if ('reason' in table) throw new Error(`Expected rows; received reason ${table.reason}.`);
  return table;
}

function reverseColumns(text: string): string {
  return text.replace(/.+/g, (line) => line.split('\t').reverse().join('\t'));
}

it.each(
  Object.entries({
    tabs: CLEAN_TEXT,
    commas: CLEAN_TEXT.replaceAll('\t', ','),
    semicolons: CLEAN_TEXT.replaceAll('\t', ';'),
    'quoted cells': CLEAN_TEXT.replace(/[^\t\n]+/g, '"$&"').replaceAll('\t', ','),
    'an English header': `${HEADER}\n${CLEAN_TEXT}`,
    'a Korean header': `날짜\t시간\t홈\t원정\t링크\n${CLEAN_TEXT}`,
    'English headers in another order': reverseColumns(
      `GAME DATE\tstart_time\tHome Team\tVisitor\tVenue\n${CLEAN_TEXT}`,
    ),
    'Korean headers in another order': reverseColumns(
      `경기 일자\t시작 시간\t홈팀\t어웨이\t장소\n${CLEAN_TEXT}`,
    ),
    'extra columns': `No\t${HEADER}\t비고\n1\t${FIRST_ROW}\t개막전\n2\t${SECOND_ROW}`,
    'a title row': `서울 클럽리그, 겨울; 일정\n${CLEAN_TEXT}`,
    'a title row above a header with commas': `2027 일정\n\n${HEADER}\n${CLEAN_TEXT}`.replaceAll('\t', ','),
    'a repeated header': `${HEADER}\n${FIRST_ROW}\n${HEADER}\n${SECOND_ROW}`,
    'empty rows': `\n\n${FIRST_ROW}\n\t\t\t\t\n \n${SECOND_ROW}\n`,
    'stray spaces': CLEAN_TEXT.replaceAll(' ', '  ').replaceAll('\t', ' \t\u00a0'),
    'a byte order mark and Windows line ends': `\ufeff${HEADER}\r\n${FIRST_ROW}\r\n${SECOND_ROW}\n`,
    'decomposed Hangul': `날짜\t시간\t홈\t원정\t링크\n${CLEAN_TEXT}`.normalize('NFD'),
    'names in another case': CLEAN_TEXT.replaceAll('Ice Owls', 'ICEOWLS'),
    'short names': CLEAN_TEXT.replaceAll('Ice Owls', 'owl').replaceAll('목동 블리자드', 'Blz'),
    'a dotted date': CLEAN_TEXT.replace('2027-03-06', '2027. 3. 6.'),
    'a slashed date': CLEAN_TEXT.replace('2027-03-06', '2027/3/6'),
    'a Korean date without a year': CLEAN_TEXT.replace('2027-03-06', '3월 6일 (토)'),
    'a Korean 12-hour time': CLEAN_TEXT.replace('22:30', '오후 10:30'),
    'midnight as 24:00': CLEAN_TEXT.replace('2027-03-14\t00:00', '2027-03-13\t24:00'),
    'date and time in one column': `일시\t홈\t원정\t장소\n${CLEAN_TEXT.replace(/\t(?=\d\d:)/g, ' ')}`,
  }),
)('reads the same games from text with %s', (_description, text) => {
  const { rows } = parseTable(text);

  expect(rows).toHaveLength(2);
  expect(buildNewGames(rows, 'batch')).toMatchObject(EXPECTED_GAMES);
});

it('numbers the row of an ambiguous date as the spreadsheet does', () => {
  const { rows } = parseTable(`Winter\n${HEADER}\n\n${FIRST_ROW.replace('2027-03-06', '03/04/2027')}`);

  expect(rows).toMatchObject([
    {
      rowNumber: 4,
      date: null,
      cellErrors: [{ kind: 'date_ambiguous', column: 'date', text: '03/04/2027' }],
    },
  ]);
});

it('lists the titles and notes that it skipped', () => {
  expect(parseTable(`Winter\n${HEADER}\n${FIRST_ROW}\n\nRound 2\n${SECOND_ROW}`).skippedRowNumbers).toEqual([
    1, 5,
  ]);
});

it.each([
  ['Ice Owls', 'Ice Owlz', { kind: 'team_unknown', column: 'homeTeam', text: 'Ice Owlz' }],
  ['22:30', '', { kind: 'cell_empty', column: 'time' }],
  ['목동 아이스링크', '', { kind: 'cell_empty', column: 'rink' }],
  ['목동 아이스링크', 'r'.repeat(LIMITS.game.rinkLength + 1), { kind: 'rink_too_long', column: 'rink' }],
])('keeps and marks a row with %s replaced by "%s"', (validText, invalidText, expectedError) => {
  expect(parseTable(FIRST_ROW.replace(validText, invalidText)).rows).toMatchObject([
    { cellErrors: [expectedError] },
  ]);
});

it('does not choose between two teams with the same short name', () => {
  const teams = [...TEAMS, buildTeam({ name: 'Night Owls', shortName: 'OWL' })];

  const { rows } = parseTable(FIRST_ROW.replace('Ice Owls', 'OWL'), teams);

  expect(rows).toMatchObject([{ homeTeam: null, cellErrors: [{ kind: 'team_ambiguous' }] }]);
});

it('names the column that a header lacks', () => {
  expect(parseSchedule(`Date\tTime\tHome\tAway\n${CLEAN_TEXT}`, SEASON, TEAMS)).toEqual({
    reason: 'paste_column_missing',
    values: { rowNumber: 1, column: 'rink' },
  });
});

it('names the row of an unclosed quotation mark', () => {
  expect(parseSchedule(`${FIRST_ROW}\n"${CLEAN_TEXT}`, SEASON, TEAMS)).toEqual({
    reason: 'paste_quote_unclosed',
    values: { rowNumber: 2 },
  });
});

it.each(['', ' \n ', HEADER, 'See you on Saturday'])('finds no games in %j', (text) => {
  expect(parseSchedule(text, SEASON, TEAMS)).toEqual({ reason: 'paste_without_games' });
});

it('accepts 1,600 games under a header', () => {
  expect(parseTable(`${HEADER}\n${`${FIRST_ROW}\n`.repeat(1600)}`).rows).toHaveLength(1600);
});

it.each([1601, 100_000])('refuses %i rows and names the limit', (rowCount) => {
  expect(parseSchedule(`${FIRST_ROW}\n`.repeat(rowCount), SEASON, TEAMS)).toEqual({
    reason: 'paste_limit_exceeded',
    values: { limit: 1600 },
  });
});

it('never throws on malformed or oversized text, and leaves only valid games unflagged', () => {
  const fragment = oneof(
    string({ unit: 'binary' }),
    constantFrom('\t', ',', ';', '\n', '\r', '"', '(', '24:00', '0000-00-00', '__proto__', '9'.repeat(5000)),
    constantFrom(`${HEADER}\n`, `\n${FIRST_ROW}\n`, ...FIRST_ROW.split('\t').map((cell) => `${cell}\t`)),
  );
  const repeatCount = oneof(
    { weight: 30, arbitrary: integer({ min: 1, max: 3 }) },
    { weight: 1, arbitrary: constantFrom(2000) },
  );

  assert(
    property(array(fragment, { maxLength: 40, size: 'max' }), repeatCount, (fragments, count) => {
      const table = parseSchedule(fragments.join('').repeat(count), SEASON, TEAMS);

      const rows = checkSchedule('reason' in table ? [] : table.rows, SEASON, []);
      const savableRows = rows.filter((row) => !row.issues.some(isBlockingIssue));
      expect(newGameSchema.array().parse(buildNewGames(savableRows, 'batch'))).toHaveLength(
        savableRows.length,
      );
    }),
    { seed: 2027, numRuns: 300 },
  );
});
