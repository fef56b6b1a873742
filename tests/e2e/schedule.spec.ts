import { getButton, getField, getText } from '@dev/browser/app-page';
import { pressSheetButton } from '@dev/browser/bottom-sheet';
import { createAccount } from '@dev/emulator/accounts';
import type { Game } from '@domain/game/types';
import { parseSeoulTime } from '@domain/time/seoul-time';
import { insertGame, insertSeason, insertTeam } from '@tests/support/fixtures';
import { insertUnplayedSeason, readSeasonGames } from '@tests/support/playoff-fixtures';

import { expect, test } from './app-test';
import { buildUniqueName } from './shared-data';
import {
  addGame,
  chooseDropdownOption,
  generateSchedule,
  openSeasonAdmin,
  pickDateTime,
} from './steps/operator-steps';

/** The only game of a new season, on Saturday, March 6 at 22:30. */
async function insertSaturdayGame(): Promise<Game> {
  const [homeTeam, awayTeam] = await Promise.all([insertTeam(), insertTeam()]);
  const { id: seasonId } = await insertSeason([homeTeam, awayTeam]);
  return insertGame({ seasonId, homeTeam, awayTeam, startsAt: parseSeoulTime('2088-03-06', '22:30') });
}

test('an operator adds a game', async ({ openApp }) => {
  const season = await insertUnplayedSeason();
  const rink = buildUniqueName('Rink');
  const page = await openApp(await createAccount({ isOperator: true }), `/seasons/${season.id}`);
  await openSeasonAdmin(page);

  await addGame(page, {
    homeTeamName: 'Owls',
    awayTeamName: 'Bears',
    rink,
    date: '2088-03-06',
    time: '22:30',
  });

  await expect(getButton(page, new RegExp(`22:30.*Sat, Mar 6 · ${rink}`))).toBeVisible();
});

test('an operator moves a game', async ({ openApp }) => {
  const game = await insertSaturdayGame();
  const rink = buildUniqueName('Rink');
  const page = await openApp(await createAccount({ isOperator: true }), `/seasons/${game.seasonId}`);
  await openSeasonAdmin(page);
  await getButton(page, /22:30.*Sat, Mar 6/).click();

  await pickDateTime(page, 'Time', '06:15');
  await getField(page, 'Rink').fill(rink);
  await getButton(page, 'Move game').click();

  await expect(getButton(page, new RegExp(`06:15.*Sat, Mar 6 · ${rink}`))).toBeVisible();
});

test('an operator cancels a game', async ({ openApp }) => {
  const game = await insertSaturdayGame();
  const page = await openApp(await createAccount({ isOperator: true }), `/seasons/${game.seasonId}`);
  await openSeasonAdmin(page);
  await getButton(page, /22:30.*Sat, Mar 6/).click();

  await getButton(page, 'Cancel game').click();
  await pressSheetButton(page, 'Cancel game');

  await expect(getText(page, 'This game is cancelled')).toBeVisible();
});

test('an operator generates a round robin', async ({ openApp }) => {
  const season = await insertUnplayedSeason();
  const page = await openApp(await createAccount({ isOperator: true }), `/seasons/${season.id}`);
  await openSeasonAdmin(page);

  await generateSchedule(page);

  await expect(getButton(page, /22:00.*Sat, /)).toHaveCount(6);
  const pairs = (await readSeasonGames(season.id)).map((game) => game.teamIds.sort().join());
  expect(new Set(pairs).size).toBe(6);
});

test('an operator pastes a schedule and fixes its flagged rows', async ({ openApp }) => {
  const season = await insertUnplayedSeason(['Owls', 'Bears', 'Foxes', 'Sharks'], {
    startsOn: '2021-01-01',
    endsOn: '2021-06-30',
  });
  const rink = buildUniqueName('Rink');
  const page = await openApp(await createAccount({ isOperator: true }), `/seasons/${season.id}`);
  await openSeasonAdmin(page);
  await getButton(page, 'Paste').click();
  await getField(page, 'Rows').fill(
    [
      '날짜\t시간\t홈\t원정\t장소',
      `3월 6일 (토)\t오후 10:30\towl\tBears\t${rink}`,
      `2021. 3. 13.\t24:00\tFoxes\tShraks\t${rink}`,
      `03/04/2021\t22:30\tOwls\tFoxes\t${rink}`,
      `2021/3/6\t22:30\tOwls\tBears\t${rink}`,
    ].join('\n'),
  );
  await getButton(page, 'Preview').click();
  await expect(getButton(page, 'Fix 2 rows to save')).toBeDisabled();

  await getButton(page, /“Shraks” is not a team in this season/).click();
  await chooseDropdownOption(page, 'Away team', 'Sharks');
  await getButton(page, 'Apply').click();
  await getButton(page, /“03\/04\/2021” in row 4 can mean more than one date/).click();
  await pickDateTime(page, 'Date', '2021-04-03');
  await getButton(page, 'Apply').click();
  await getButton(page, 'Remove 1 duplicate').click();
  await getButton(page, 'Save 3 games').click();

  await expect(getText(page, 'Manage season')).toBeVisible();
  expect(await readSeasonGames(season.id)).toMatchObject([
    {
      homeTeam: { name: 'Owls' },
      awayTeam: { name: 'Bears' },
      startsAt: Date.parse('2021-03-06T22:30+09:00'),
    },
    {
      homeTeam: { name: 'Foxes' },
      awayTeam: { name: 'Sharks' },
      startsAt: Date.parse('2021-03-14T00:00+09:00'),
    },
    {
      homeTeam: { name: 'Owls' },
      awayTeam: { name: 'Foxes' },
      startsAt: Date.parse('2021-04-03T22:30+09:00'),
    },
  ]);
});
