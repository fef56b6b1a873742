import { getButton, getTab } from '../../browser/app-page';
import { openOperatorConsole } from '../../browser/navigation';
import { DEMO_LOGINS } from '../../demo/demo-league';
import { DEMO_POST_IDS } from '../../demo-board/demo-post';
import { scenario } from '../scenario';
import { findRow } from '../steps';

scenario('the report queue', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.operator, `/posts/${DEMO_POST_IDS.pickupGame}`);
  await getButton(page, text.board.post.menu).click();
  await device.captureSheet('post-menu-operator');
  await device.goBack();

  await openOperatorConsole(page, text);
  await device.captureLoadStates('report-queue', () => findRow(page, text.operator.queues.reports).click());
  await getButton(page, text.moderation.reports.remove).first().waitFor();
  await device.captureTextSizes('report-queue');
  await device.captureOffline('report-queue');
  await getButton(page, text.moderation.suspension.suspend).first().click();
  await device.captureSheet('report-suspend-sheet');
  await getButton(page, text.moderation.reports.remove).first().click();
  await device.captureSheet('report-remove-sheet');
  await getTab(page, text.moderation.suspension.tab).click();
  await device.captureScreen('suspended-users-empty');
});
