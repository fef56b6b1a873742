import { buildGame, buildTeam } from '@tests/support/builders';

import { checkSchedule, isBlockingIssue, type SavedGame } from './check-schedule';
import { replaceRow } from './schedule-rows';
import type { ScheduleRow } from './types';
import { parseSeoulTime } from '../time/seoul-time';

const SEASON = { startsOn: '2026-11-01', endsOn: '2027-03-31' };
const OWLS = buildTeam({ name: 'Owls' });
const BEARS = buildTeam({ name: 'Bears' });
const FOXES = buildTeam({ name: 'Foxes' });
const SHARKS = buildTeam({ name: 'Sharks' });
const SAVED_GAME = buildGame({
  homeTeam: OWLS,
  awayTeam: BEARS,
  startsAt: parseSeoulTime('2027-03-06', '22:30'),
  rink: 'Mokdong',
});

function buildRows(...overridesByRow: Partial<ScheduleRow>[]): ScheduleRow[] {
  return overridesByRow.map((overrides, index) => buildRow({ rowNumber: index + 1, ...overrides }));
}

function buildRow(overrides: Partial<ScheduleRow>): ScheduleRow {
  return {
    rowNumber: 1,
    date: '2027-03-06',
    time: '22:30',
    homeTeam: OWLS,
    awayTeam: BEARS,
    rink: 'Mokdong',
    cellErrors: [],
    ...overrides,
  };
}

function findIssues(rows: ScheduleRow[], savedGames: SavedGame[] = []) {
  return checkSchedule(rows, SEASON, savedGames).map((row) => row.issues);
}

it('flags a duplicate of a saved game, also with home and away swapped', () => {
  const rows = buildRows({ homeTeam: BEARS, awayTeam: OWLS });

  expect(findIssues(rows, [SAVED_GAME])).toEqual([[{ kind: 'duplicate', otherRowNumber: null }]]);
});

it('flags only the later of two equal rows', () => {
  expect(findIssues(buildRows({}, {}))).toEqual([[], [{ kind: 'duplicate', otherRowNumber: 1 }]]);
});

it('ignores a cancelled game', () => {
  expect(findIssues(buildRows({}), [{ ...SAVED_GAME, status: 'cancelled' }])).toEqual([[]]);
});

it('flags both rows of a team that is booked twice across midnight', () => {
  const rows = buildRows(
    { time: '23:30' },
    { date: '2027-03-07', time: '00:10', awayTeam: FOXES, rink: 'Anyang' },
  );

  expect(findIssues(rows)).toEqual([
    [{ kind: 'team_booked', text: 'Owls', otherRowNumber: 2 }],
    [{ kind: 'team_booked', text: 'Owls', otherRowNumber: 1 }],
  ]);
});

it('flags a rink that a saved game has booked, however its name is spaced', () => {
  const rows = buildRows({ homeTeam: FOXES, awayTeam: SHARKS, rink: 'mok dong' });

  expect(findIssues(rows, [SAVED_GAME])).toEqual([
    [{ kind: 'rink_booked', text: 'mok dong', otherRowNumber: null }],
  ]);
});

it('accepts games an hour apart at one rink', () => {
  expect(findIssues(buildRows({}, { time: '23:30', homeTeam: FOXES, awayTeam: SHARKS }))).toEqual([[], []]);
});

it('blocks a team playing itself', () => {
  expect(
    findIssues(buildRows({ awayTeam: OWLS }))
      .flat()
      .filter(isBlockingIssue),
  ).toEqual([{ kind: 'teams_identical' }]);
});

it('warns about a date outside the season without blocking it', () => {
  const issues = findIssues(buildRows({ date: '2027-04-01' })).flat();

  expect(issues).toEqual([{ kind: 'outside_season' }]);
  expect(issues.some(isBlockingIssue)).toBe(false);
});

it('clears every row with an unknown name once one of them is given a team', () => {
  const rows = buildRows(
    { homeTeam: null, cellErrors: [{ kind: 'team_unknown', column: 'homeTeam', text: 'Fox' }] },
    {
      date: '2027-03-13',
      awayTeam: null,
      cellErrors: [{ kind: 'team_unknown', column: 'awayTeam', text: 'FOX' }],
    },
    {
      date: '2027-03-20',
      awayTeam: null,
      cellErrors: [{ kind: 'team_unknown', column: 'awayTeam', text: 'Shark' }],
    },
  );

  const editedRows = replaceRow(rows, buildRow({ homeTeam: FOXES }));

  expect(editedRows[1]?.awayTeam).toBe(FOXES);
  expect(findIssues(editedRows)).toMatchObject([[], [], [{ kind: 'team_unknown', text: 'Shark' }]]);
});
