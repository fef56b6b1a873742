import { scenario } from './scenario';
import { getButton, getTab, getText } from '../browser/app-page';
import { openOperatorConsole } from '../browser/navigation';
import { DEMO_IDS, DEMO_LOGINS } from '../demo/demo-league';

scenario('games in every state as a player', async ({ device }) => {
  const { page, text } = device;
  await device.openApp(DEMO_LOGINS.player, '/games/missing');
  await getText(page, text.common.errorTitles.notFound).waitFor();
  await device.captureScreen('game-not-found');

  for (const [state, gameId] of Object.entries(DEMO_IDS.games)) {
    await page.goto(`/games/${gameId}`);
    await getButton(page, text.common.share).waitFor();
    await device.captureScreen(`game-${state}`);
  }
});

scenario('a final game’s tabs', async ({ device }) => {
  const { page, text } = device;
  await device.openApp(DEMO_LOGINS.player, `/games/${DEMO_IDS.games.corrected}`);
  await getTab(page, text.gameDetail.tabs.boxScore).click();
  await device.captureScreen('game-box-score');
  await device.captureScrollEnd('game-box-score');
  await getTab(page, text.gameDetail.tabs.sheet).click();
  await device.captureScreen('game-history');
  await device.captureOffline('game');
});

scenario('games as staff', async ({ device }) => {
  const { page, text } = device;
  await device.openApp(DEMO_LOGINS.headCoach);
  for (const state of ['upcoming', 'awaitingSheet', 'returned'] as const) {
    await page.goto(`/games/${DEMO_IDS.games[state]}`);
    await getButton(page, text.draft.start).waitFor();
    await device.captureScreen(`game-${state}-staff`);
    if (state === 'upcoming') await device.captureScrollEnd('game-upcoming-staff');
  }
  await getTab(page, text.gameDetail.tabs.sheet).click();
  await device.captureScreen('game-sheet-staff');
  await getButton(page, text.common.back).click();
  const finalGame = getButton(page, /^[^,]+ \d+ : \d+ /).last();
  await finalGame.waitFor();
  await device.captureLoadStates('game', () => finalGame.click());
});

scenario('review', async ({ device }) => {
  const { page, text } = device;

  await device.openApp(DEMO_LOGINS.operator, `/games/${DEMO_IDS.games.awaitingReview}`);
  await getButton(page, text.review.title).waitFor();
  await device.captureScreen('game-awaitingReview-operator');
  await getButton(page, text.review.actions.manage).click();
  await device.captureScreen('game-operator-menu');
  await getButton(page, text.review.actions.forfeit).click();
  await device.captureSheet('game-forfeit-form');
  await getButton(page, text.review.title).click();
  await device.captureScreen('review');
  await device.captureScrollEnd('review');
  await getButton(page, text.review.publish).click();
  await device.captureSheet('review-publish');
  await getButton(page, text.review.return).click();
  await device.captureSheet('review-return');
  await getButton(page, new RegExp(text.sheet.photos.enlarge)).click();
  await device.captureScreen('review-photo-viewer');

  await page.goto(`/games/${DEMO_IDS.games.photosOnly}`);
  await getButton(page, text.review.title).click();
  await device.captureScreen('review-photos-only');

  await page.goto('/');
  await openOperatorConsole(page, text);
  await getButton(page, new RegExp(`^${text.operator.queues.sheets}`)).click();
  await device.captureScreen('review-queue');
});

scenario('the review queue while the server is stalled', async ({ device: { page, text, ...device } }) => {
  const queueRow = getButton(page, new RegExp(`^${text.operator.queues.sheets}`));
  await device.openApp(DEMO_LOGINS.operator);
  await openOperatorConsole(page, text);
  await queueRow.waitFor();
  await device.captureLoadStates('review-queue', () => queueRow.click());
});
