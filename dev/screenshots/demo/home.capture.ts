import { getButton, getText } from '../../browser/app-page';
import { DEMO_LOGINS } from '../../demo/demo-league';
import { scenario } from '../scenario';
import { findRow } from '../steps';

for (const role of ['goalie', 'headCoach', 'operator', 'newcomer'] as const) {
  scenario(`home as ${role}`, async ({ device: { page, text, ...device } }) => {
    await device.openApp(DEMO_LOGINS[role]);
    await getText(page, text.home.recentResults).waitFor();
    await device.captureTextSizes(`home-${role}`);
    await device.captureScrollEnd(`home-${role}`);
  });
}

scenario('home and alerts as a player', async ({ device: { page, text, ...device } }) => {
  await device.captureLoadStates('home', () => device.openApp(DEMO_LOGINS.player), 'memberships');
  await getText(page, text.home.recentResults).waitFor();
  await device.captureTextSizes('home-player');
  await device.captureOffline('home');
  await device.captureScrollEnd('home-player');

  await device.captureLoadStates('alerts', () => findRow(page, `${text.alert.title} · `).click());
  await getButton(page, text.alert.permission.allow).waitFor();
  await device.captureTextSizes('alerts');
  await device.captureOffline('alerts');
  await device.captureLoadStates('alert-settings', () => getButton(page, text.alert.settings.title).click());
  await device.captureTextSizes('alert-settings');
});

scenario('search', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.newcomer);
  await device.captureLoadStates('search', () => getButton(page, text.common.search).click());
  await device.captureScreen('search-prompt');
  await page.getByRole('searchbox').fill('ㅇㅅ');
  await getText(page, text.search.players).waitFor();
  await device.captureTextSizes('search-results');
  await device.captureOffline('search');
  await page.getByRole('searchbox').fill('없는 이름');
  await getText(page, text.search.noResults.title).waitFor();
  await device.captureScreen('search-no-results');
});
