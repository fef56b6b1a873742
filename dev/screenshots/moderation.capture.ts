import { collections } from '@functions/lib/collections';
import { Timestamp } from 'firebase-admin/firestore';

import { scenario } from './scenario';
import { getButton, getTab, getText } from '../browser/app-page';
import { openOperatorConsole, openSettings } from '../browser/navigation';
import { DEMO_IDS, DEMO_LOGINS } from '../demo/demo-league';
import { DEMO_POST_IDS } from '../demo-board/demo-post';
import { createAccount } from '../emulator/accounts';

scenario('the report queue', async ({ device }) => {
  const { page, text, captureScreen } = device;
  const offender = await createAccount({ displayName: '장태산' });
  await collections.users.doc(offender.userId).update({ suspendedAt: Timestamp.now() });
  await device.openApp(DEMO_LOGINS.operator);
  await openOperatorConsole(page, text);
  await page.getByRole('button', { name: text.operator.queues.reports }).click();
  await getButton(page, text.moderation.reports.remove).first().waitFor();
  await captureScreen('report-queue');
  await device.captureOffline('report-queue');

  await getButton(page, text.moderation.suspension.suspend).first().click();
  await captureScreen('report-suspend-sheet');
  await getButton(page, text.common.cancel).click();
  await getButton(page, text.moderation.reports.remove).first().click();
  await captureScreen('report-remove-sheet');
  await getButton(page, text.common.cancel).click();
  await getTab(page, text.moderation.suspension.tab).click();
  await getText(page, offender.profile.displayName).first().waitFor();
  await captureScreen('suspended-users');
});

scenario('the report queue while it loads', async ({ device }) => {
  const { page, text } = device;
  await device.openApp(DEMO_LOGINS.operator);
  await openOperatorConsole(page, text);
  await device.captureLoadStates('report-queue', () =>
    page.getByRole('button', { name: text.operator.queues.reports }).click(),
  );
});

scenario('blocked users', async ({ device }) => {
  const { page, text, captureScreen } = device;
  const account = await createAccount();
  const userReference = collections.users.doc(account.userId);
  await userReference.update({ blockedUserIds: [DEMO_IDS.users.player, DEMO_IDS.users.goalie] });
  await device.openApp(account, `/posts/${DEMO_POST_IDS.skates}`);
  await getText(page, text.board.block.hiddenTitle).waitFor();
  await captureScreen('post-blocked-author');

  await getButton(page, text.common.back).click();
  await openSettings(page, text);
  await getButton(page, text.settings.blockedUsers).click();
  await getText(page, '문지호').waitFor();
  await captureScreen('blocked-users');
  await userReference.update({ blockedUserIds: [] });
  await getText(page, text.moderation.blocked.emptyTitle).waitFor();
  await captureScreen('blocked-users-empty');
});
