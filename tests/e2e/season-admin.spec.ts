import { getButton, getField, getRadio, getTab, getText } from '@dev/browser/app-page';
import { openOperatorConsole } from '@dev/browser/navigation';
import { createAccount } from '@dev/emulator/accounts';
import { collections } from '@functions/lib/collections';
import { insertTeam } from '@tests/support/fixtures';
import { insertUnplayedSeason } from '@tests/support/playoff-fixtures';

import { expect, test } from './app-test';
import { buildUniqueName } from './shared-data';
import { chooseDropdownOption, openSeasonAdmin } from './steps/operator-steps';

test('an operator creates a league with its first season', async ({ openApp }) => {
  const leagueName = buildUniqueName('League');
  const teams = await Promise.all(
    ['Owls', 'Bears'].map((name) => insertTeam({ name: `${leagueName} ${name}` })),
  );
  const page = await openApp(await createAccount({ isOperator: true }));
  await openOperatorConsole(page);

  await getButton(page, 'New league').click();
  await getField(page, 'League name').fill(leagueName);
  await getButton(page, 'Save').click();
  await getField(page, 'Season name').fill('Summer');
  await getButton(page, 'Choose teams').click();
  await page.getByRole('searchbox', { name: 'Team name' }).fill(leagueName);
  for (const { name } of teams) await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Done').click();
  await getField(page, 'Period length').fill('20');
  await getRadio(page, '3-2-1-0').click();
  await getButton(page, 'Save season').click();

  await expect(getText(page, 'No scheduled games')).toBeVisible();
  const seasons = await collections.seasons.where('leagueName', '==', leagueName).get();
  expect(seasons.docs.map((season) => season.data())).toMatchObject([
    { teamIds: teams.map((team) => team.id), rules: { periodLengthSec: 1200, points: { regulationWin: 3 } } },
  ]);
});

test('a point adjustment applies to a player’s open standings until it is removed', async ({ openApp }) => {
  const season = await insertUnplayedSeason();
  const playerPage = await openApp(await createAccount(), `/seasons/${season.id}`);
  const page = await openApp(await createAccount({ isOperator: true }), `/seasons/${season.id}`);
  await openSeasonAdmin(page);

  await getTab(page, 'Adjustments').click();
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
