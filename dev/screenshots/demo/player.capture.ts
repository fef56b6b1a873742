import { getTab, getText } from '../../browser/app-page';
import { waitForSheetClose } from '../../browser/bottom-sheet';
import { DEMO_IDS, DEMO_LOGINS } from '../../demo/demo-league';
import { scenario } from '../scenario';
import { findRow, scrollToHeading } from '../steps';

scenario('other players’ pages', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.newcomer);
  await device.captureLoadStates('player', () => device.openLink(`/players/${DEMO_IDS.users.player}`));
  await getText(page, text.player.table.title).waitFor();
  await device.captureScreen('player');
  await device.captureOffline('player');
  await device.openLink(`/players/${DEMO_IDS.users.goalie}`);
  await device.captureTextSizes('player-goalie');
  await device.openLink(`/players/${DEMO_IDS.users.headCoach}`);
  await device.captureScreen('player-empty');
  await device.openLink('/players/deleted-user');
  await device.captureScreen('player-deleted');
});

scenario('a player’s own profile', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.player);
  await getTab(page, text.common.tabs.profile).click();
  await getText(page, text.player.table.title).waitFor();
  await device.captureTextSizes('profile');
  await device.captureOffline('profile');
  await findRow(page, text.player.chooseSeason).click();
  await device.captureScreen('profile-season-picker');
  await page.getByRole('dialog').getByRole('radio').last().click();
  await waitForSheetClose(page);
  await device.captureScreen('profile-past-season');
  await scrollToHeading(page, text.player.gamesPlayed);
  await device.captureScreen('profile-games');
});
