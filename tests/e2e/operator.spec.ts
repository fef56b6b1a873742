import { randomUUID } from 'node:crypto';

import { getButton, getField, getRadio, getTab, getText } from '@dev/browser/app-page';
import { pressSheetButton } from '@dev/browser/bottom-sheet';
import { openOperatorConsole } from '@dev/browser/navigation';
import { createAccount } from '@dev/emulator/accounts';
import type { Season } from '@domain/season/types';
import { collections } from '@functions/lib/collections';
import { readSeasonGames } from '@tests/support/playoff-fixtures';

import { expect, test } from './app-test';
import {
  addGame,
  chooseDropdownOption,
  generateSchedule,
  openSeasonAdmin,
  pickDateTime,
} from './steps/operator-steps';
import { insertSeason, insertTeam } from '../support/fixtures';

async function insertFourTeamSeason(overrides: Partial<Season> = {}): Promise<Season> {
  const teams = await Promise.all(
    ['Owls', 'Bears', 'Foxes', 'Sharks'].map((name) => insertTeam({ name, shortName: name.slice(0, 3) })),
  );
  return insertSeason(teams, overrides);
}

test('an operator creates a league, a season and a game, then moves and cancels the game', async ({
  openApp,
}) => {
  const suffix = randomUUID().slice(0, 8);
  const leagueName = `League ${suffix}`;
  const homeTeam = await insertTeam({ name: `Owls ${suffix}` });
  const awayTeam = await insertTeam({ name: `Bears ${suffix}` });
  const page = await openApp(await createAccount({ isOperator: true }));

  await test.step('create the league and its season', async () => {
    await openOperatorConsole(page);
    await getButton(page, 'New league').click();
    await getField(page, 'League name').fill(leagueName);
    await getButton(page, 'Save').click();
    await getField(page, 'Season name').fill('Summer');
    await getButton(page, 'Choose teams').click();
    await page.getByRole('searchbox', { name: 'Team name' }).fill(suffix);
    await page.getByRole('checkbox', { name: homeTeam.name }).click();
    await page.getByRole('checkbox', { name: awayTeam.name }).click();
    await getButton(page, 'Done').click();
    await getField(page, 'Period length').fill('20');
    await getRadio(page, '3-2-1-0').click();
    await getButton(page, 'Save season').click();

    await expect(getText(page, 'No scheduled games')).toBeVisible();
    const seasons = await collections.seasons.where('leagueName', '==', leagueName).get();
    expect(seasons.docs.map((season) => season.data().rules)).toMatchObject([
      { periodLengthSec: 1200, points: { regulationWin: 3 } },
    ]);
  });

  await test.step('add and move a game', async () => {
    await addGame(page, {
      homeTeamName: homeTeam.name,
      awayTeamName: awayTeam.name,
      date: '2088-03-06',
      time: '22:30',
    });
    await getButton(page, /22:30.*Sat, Mar 6 · Mokdong Ice Rink/).click();
    await pickDateTime(page, 'Time', '06:15');
    await getField(page, 'Rink').fill('Anyang Ice Rink');
    await getButton(page, 'Move game').click();

    await expect(getButton(page, /06:15.*Sat, Mar 6 · Anyang Ice Rink/)).toBeVisible();
  });

  await test.step('cancel the game', async () => {
    await getButton(page, /06:15/).click();
    await getButton(page, 'Cancel game').click();
    await pressSheetButton(page, 'Cancel game');

    await expect(getText(page, 'This game is cancelled')).toBeVisible();
  });
});

test('an operator generates a round robin', async ({ openApp }) => {
  const season = await insertFourTeamSeason();
  const page = await openApp(await createAccount({ isOperator: true }), `/seasons/${season.id}`);
  await openSeasonAdmin(page);

  await generateSchedule(page);

  await expect(getButton(page, /22:00.*Sat, /)).toHaveCount(6);
  const pairs = (await readSeasonGames(season.id)).map((game) => game.teamIds.sort().join());
  expect(new Set(pairs).size).toBe(6);
});

test('an operator pastes a schedule and fixes its flagged rows', async ({ openApp }) => {
  const season = await insertFourTeamSeason({ startsOn: '2021-01-01', endsOn: '2021-06-30' });
  const rink = `Rink ${randomUUID()}`;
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

test('a point adjustment and its reason reach the open standings of a player', async ({ openApp }) => {
  const season = await insertFourTeamSeason();
  const playerPage = await openApp(await createAccount(), `/seasons/${season.id}`);
  const page = await openApp(await createAccount({ isOperator: true }), `/seasons/${season.id}`);
  await openSeasonAdmin(page);

  await getTab(page, 'Point adjustments').click();
  await getButton(page, 'Adjust points').click();
  await chooseDropdownOption(page, 'Team', 'Owls');
  await getField(page, 'Points').fill('2');
  await getField(page, 'Reason').fill('Ineligible player');
  await getButton(page, 'Save').click();

  await expect(getText(playerPage, 'Ineligible player')).toBeVisible();
  await expect(getButton(playerPage, /Rank 4.*Owls.*PTS -2/)).toBeVisible();

  await getButton(page, 'Remove Owls -2').click();
  await getButton(page, 'Delete').click();

  await expect(getButton(playerPage, /Rank 1.*Owls.*PTS 0/)).toBeVisible();
});
