import { insertAlert, insertInquiry } from '@tests/support/alert-fixtures';

import { isolatedScenario } from './isolated-scenario';
import { getButton, getText } from '../../browser/app-page';
import { createAccount } from '../../emulator/accounts';

isolatedScenario('alerts about unavailable inquiries', async ({ device: { page, text, ...device } }) => {
  const account = await createAccount();
  const unreadAlert = getButton(page, new RegExp(` · ${text.alert.unread}$`));
  async function receiveAlert(targetId: string): Promise<void> {
    await unreadAlert.waitFor({ state: 'hidden' });
    await insertAlert({ type: 'inquiry_reply', details: null }, { userId: account.userId, targetId });
    await unreadAlert.waitFor();
  }

  await device.openApp(account);
  const otherUsersInquiry = await insertInquiry({});
  await receiveAlert(otherUsersInquiry.id);
  await unreadAlert.click();
  await getText(page, text.common.errorTitles.noPermission).waitFor();
  await device.captureScreen('inquiry-no-permission');
  await device.goBack();

  await receiveAlert('missing');
  await device.captureLoadStates('inquiry', () => unreadAlert.click());
  await device.captureScreen('inquiry-not-found');
});
