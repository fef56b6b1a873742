import { getButton } from '../../browser/app-page';
import { closeSheet } from '../../browser/bottom-sheet';
import { openOperatorConsole } from '../../browser/navigation';
import { DEMO_IDS, DEMO_LOGINS } from '../../demo/demo-league';
import { scenario } from '../scenario';
import { findButton, findRow } from '../steps';

scenario('the review queue', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.operator);
  await openOperatorConsole(page, text);
  await device.captureLoadStates('review-queue', () => findRow(page, text.operator.queues.sheets).click());
  await device.captureTextSizes('review-queue');
  await device.captureOffline('review-queue');
  await device.captureLoadStates('review', () => findButton(page, '인천 샤크스').click());
  await device.captureScreen('review-photos-only');
});

scenario('a review', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.operator, `/games/${DEMO_IDS.games.awaitingReview}`);
  await getButton(page, text.review.title).waitFor();
  await device.captureScreen('game-awaitingReview-operator');
  await getButton(page, text.review.actions.manage).click();
  await device.captureScreen('game-operator-menu');
  await getButton(page, text.review.actions.forfeit).click();
  await device.captureSheet('game-forfeit-form');

  await getButton(page, text.review.title).click();
  await device.captureTextSizes('review');
  await device.captureOffline('review');
  await device.captureScrollEnd('review');
  await getButton(page, text.review.publish).click();
  await device.captureSheet('review-publish');
  await getButton(page, text.review.return).click();
  await device.captureSheet('review-return');
  await findButton(page, text.sheet.photos.enlarge).click();
  await device.captureScreen('review-photo-viewer');
});

scenario('a correction', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.operator, `/games/${DEMO_IDS.games.finalOvertime}`);
  await getButton(page, text.review.actions.manage).waitFor();
  await device.captureScreen('game-final-operator');
  await getButton(page, text.review.actions.manage).click();
  await device.captureScreen('game-final-operator-menu');
  await device.captureLoadStates('sheet-editor', () => closeSheet(page, text.review.actions.correct));
  await device.captureScreen('sheet-correction');
  await getButton(page, text.sheet.checkAndPublish).click();
  await device.captureScreen('sheet-correction-summary');
});
