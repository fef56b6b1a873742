import type { Page } from '@playwright/test';
import { buildGoalieGameLine, buildPlayerSeason } from '@tests/support/career-builders';
import { insertPlayerSeason } from '@tests/support/career-fixtures';
import { insertMembership, insertTeam } from '@tests/support/fixtures';

import { scenario } from './scenario';
import { getButton, getRadio, getTab, getText } from '../browser/app-page';
import { waitForSheetClose } from '../browser/bottom-sheet';
import { DEMO_IDS, DEMO_LOGINS } from '../demo/demo-league';
import { createAccount } from '../emulator/accounts';

async function scrollToHeading(page: Page, heading: string): Promise<void> {
  await getText(page, heading).evaluate((element) => element.scrollIntoView());
}

scenario('the demo players', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.player, `/players/${DEMO_IDS.users.goalie}`);
  await device.captureScreen('player-goalie');
  await page.goto(`/players/${DEMO_IDS.users.player}`);
  await getText(page, text.player.table.title).waitFor();
  await device.captureScreen('player');

  await getButton(page, text.common.back).click();
  await getTab(page, text.common.tabs.profile).click();
  await device.captureScreen('profile');
  await getButton(page, new RegExp(`^${text.player.chooseSeason}`)).click();
  await device.captureScreen('profile-season-picker');
  await page.getByRole('dialog').getByRole('radio').last().click();
  await waitForSheetClose(page);
  await device.captureScreen('profile-past-season');
  await scrollToHeading(page, text.player.gamesPlayed);
  await device.captureScreen('profile-games');
  await device.captureOffline('profile');
});

scenario('a new profile that grows a long career', async ({ device: { page, text, ...device } }) => {
  const account = await createAccount({
    displayName: 'Alexander Montgomery-Whitfield',
    jersey: 88,
    position: 'D',
    hand: 'R',
  });
  await device.openApp(account, '/players/deleted-user');
  await device.captureScreen('player-deleted');
  await getButton(page, text.common.goBack).click();
  await getTab(page, text.common.tabs.profile).click();
  await device.captureScreen('profile-empty-no-team');

  const team = await insertTeam({
    name: '고양 어울림누리 새벽 아이스하키 동호회 블랙이글즈',
    shortName: '블랙이글즈',
  });
  await insertMembership(team, account, { role: 'head_coach' });
  await getButton(page, text.player.empty.seeGames).waitFor();
  await device.captureScreen('profile-empty-member');

  const gameLines = Array.from({ length: 30 }, (_, index) =>
    index < 12 ? buildGoalieGameLine(30 - ((index * 3) % 7), 30) : { goals: index % 4, assists: index % 3 },
  );
  await insertMembership(
    await insertTeam({ name: 'Seoul Midnight Polar Bears', shortName: 'SMPB' }),
    account,
  );
  await insertPlayerSeason(
    buildPlayerSeason(account.userId, gameLines, {
      name: '2025 수도권 직장인 아이스하키 겨울 정규 시즌',
      divisionName: '디비전 7',
      active: false,
    }),
  );
  await getText(page, text.player.table.title).waitFor();
  await device.captureScreen('profile-long-names');
  await getRadio(page, text.player.variants.goalie).click();
  await device.captureScreen('profile-long-names-in-goal');
  await scrollToHeading(page, text.player.table.title);
  await device.captureScreen('profile-long-names-teams');
});

scenario('a profile while the server is stalled', async ({ device: { page, text, ...device } }) => {
  await device.openApp(await createAccount({ displayName: '이준서', jersey: 22, position: 'F' }));
  await device.captureLoadStates('profile', () => getTab(page, text.common.tabs.profile).click());
});
