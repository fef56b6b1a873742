import type { Page } from '@playwright/test';

import { getButton, getField, getRadio, getTab, getText } from '@dev/browser/app-page';
import { createAccount } from '@dev/emulator/accounts';
import { closeClients, createClient } from '@dev/emulator/client';
import { DEFAULT_SEASON_RULES } from '@domain/season/rules';
import type { Season } from '@domain/season/types';
import {
  FOUR_TEAM_NAMES,
  getBracketGameId,
  insertRankedSeason,
  insertUnplayedSeason,
  publishScore,
  readSeason,
  readSeasonGames,
  startPlayoffs,
} from '@tests/support/playoff-fixtures';

import { expect, test } from './app-test';
import { generateSchedule, openSeasonAdmin } from './steps/operator-steps';

const rules = { ...DEFAULT_SEASON_RULES, playoffTeamCount: 4 };

test.afterAll(closeClients);

/** Submits the open playoff form with its default times, opens the bracket and returns the knockout season. */
async function submitPlayoffForm(page: Page, season: Season): Promise<Season> {
  await getText(page, 'Seeds').waitFor();
  for (const field of await getField(page, 'Rink').all()) await field.fill('Mokdong Ice Rink');
  await getButton(page, 'Start playoffs').click();
  await getButton(page, 'Start').click();
  await getButton(page, 'See the playoff bracket').click();
  await expect(getTab(page, 'Bracket')).toBeVisible();
  return readSeason((await readSeason(season.id)).playoffSeasonId!);
}

test('the operator’s order of level teams seeds the playoffs', async ({ openApp }) => {
  const season = await insertUnplayedSeason(FOUR_TEAM_NAMES, { rules });
  const page = await openApp(await createAccount({ isOperator: true }), `/seasons/${season.id}`);
  await getButton(page, /^Start playoffs/).click();

  await getRadio(page, '3').click();
  await getButton(page, 'Move Wolves up').click();
  await submitPlayoffForm(page, season);

  await getButton(page, 'See the regular season').click();
  await expect(getButton(page, /Playoff position/)).toHaveText([/Owls/, /Bears/, /Wolves/]);
});

test('a winner advances in the open bracket', async ({ openApp }) => {
  const operator = await createClient({ isOperator: true });
  const playoffSeason = await startPlayoffs(operator, await insertRankedSeason(['Owls', 'Bears', 'Wolves']));
  const page = await openApp(operator, `/seasons/${playoffSeason.id}`);
  await expect(getText(page, 'Bye')).toBeVisible();
  await expect(getText(page, 'To be decided')).toBeVisible();

  await publishScore(operator, getBracketGameId(playoffSeason, 0), 1, 4);

  await expect(getButton(page, 'Seed 3, Wolves, 4')).toBeVisible();
  await expect(getButton(page, 'Seed 3, Wolves')).toBeVisible();
});

test('full season: four teams go from a generated schedule to a champion', async ({ openApp }) => {
  const operator = await createClient({ isOperator: true });
  const season = await insertUnplayedSeason(FOUR_TEAM_NAMES, { rules });
  const page = await openApp(operator, `/seasons/${season.id}`);

  await test.step('generate the schedule', async () => {
    await openSeasonAdmin(page);
    await generateSchedule(page);
    await getButton(page, 'Back').click();
    await getTab(page, 'Schedule').click();
    await expect(getButton(page, /22:00/).first()).toBeVisible();
  });

  await test.step('play the regular season, in which each team scores its index in teamIds', async () => {
    await getTab(page, 'Standings').click();
    for (const { id, homeTeamId, awayTeamId } of await readSeasonGames(season.id)) {
      await publishScore(
        operator,
        id,
        season.teamIds.indexOf(homeTeamId),
        season.teamIds.indexOf(awayTeamId),
      );
    }
    await expect(getButton(page, /^Rank \d, \w+, GP 3,/)).toHaveText([/Wolves/, /Tigers/, /Bears/, /Owls/]);
  });

  await test.step('play the playoffs, in which the second seed wins the final', async () => {
    await getButton(page, /^Start playoffs/).click();
    const playoffSeason = await submitPlayoffForm(page, season);
    await publishScore(operator, getBracketGameId(playoffSeason, 0), 4, 0);
    await publishScore(operator, getBracketGameId(playoffSeason, 1), 2, 1);
    await publishScore(operator, getBracketGameId(playoffSeason, 2), 2, 3);
    await expect(getButton(page, 'Champion, Tigers')).toBeVisible();
  });

  await test.step('see the champion on the season and team pages', async () => {
    await getButton(page, 'See the regular season').click();
    await expect(getButton(page, /^Rank 2, Tigers, GP 3, W 2, L 1,/)).toBeVisible();
    await getButton(page, 'Champion, Tigers').click();
    await expect(getText(page, 'Winter champions').first()).toBeVisible();
  });
});
