import { getButton, getTab, getText } from '../../browser/app-page';
import { DEMO_IDS, DEMO_LOGINS } from '../../demo/demo-league';
import { scenario } from '../scenario';

scenario('games in every state as a player', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.player, '/games/missing');
  await getText(page, text.common.errorTitles.notFound).waitFor();
  await device.captureScreen('game-not-found');

  for (const [state, gameId] of Object.entries(DEMO_IDS.games)) {
    await device.goBack();
    await device.openLink(`/games/${gameId}`);
    await getButton(page, text.common.share).waitFor();
    await device.captureScreen(`game-${state}`);
  }
});

scenario('games as a user without a team', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.newcomer, `/games/${DEMO_IDS.games.upcoming}`);
  await getButton(page, text.common.share).waitFor();
  await device.captureScreen('game-upcoming-non-member');
  await device.goBack();

  await device.captureLoadStates('game', () => device.openLink(`/games/${DEMO_IDS.games.finalOvertime}`));
  await device.captureTextSizes('game-summary');
  await device.captureOffline('game');
  await getTab(page, text.gameDetail.tabs.boxScore).click();
  await device.captureTextSizes('game-box-score');
  await device.captureScrollEnd('game-box-score');
  await device.goBack();

  await device.openLink(`/games/${DEMO_IDS.games.corrected}`);
  await getButton(page, text.common.share).waitFor();
  await device.captureLoadStates('game-history', () => getTab(page, text.gameDetail.tabs.sheet).click());
  await device.captureScreen('game-history');
});

scenario('games as staff', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.headCoach, `/games/${DEMO_IDS.games.upcoming}`);
  await getButton(page, text.draft.start).waitFor();
  await device.captureTextSizes('game-upcoming-staff');
  await device.captureScrollEnd('game-upcoming-staff');

  for (const state of ['awaitingSheet', 'awaitingReview', 'returned'] as const) {
    await device.goBack();
    await device.openLink(`/games/${DEMO_IDS.games[state]}`);
    await getButton(page, text.common.share).waitFor();
    await device.captureScreen(`game-${state}-staff`);
  }
  await getTab(page, text.gameDetail.tabs.sheet).click();
  await device.captureScreen('game-sheet-staff');
});
