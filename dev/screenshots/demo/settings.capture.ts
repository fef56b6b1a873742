import { getButton, getField, getTab, getText } from '../../browser/app-page';
import { closeSheet } from '../../browser/bottom-sheet';
import { openSettings } from '../../browser/navigation';
import { DEMO_LOGINS } from '../../demo/demo-league';
import { scenario } from '../scenario';
import { findRow } from '../steps';

scenario('settings as the head coach', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.headCoach);
  await openSettings(page, text);
  await device.captureTextSizes('settings');
  await device.captureOffline('settings');
  await findRow(page, text.settings.language.title).click();
  await device.captureSheet('settings-language-sheet');

  const rowLabelsByScreen = {
    terms: text.legal.terms.title,
    privacy: text.legal.privacy.title,
    'change-password': text.account.changePassword.title,
    'blocked-users-empty': text.settings.blockedUsers,
    'inquiries-empty': text.settings.inquiries,
  };
  for (const [name, rowLabel] of Object.entries(rowLabelsByScreen)) {
    await getButton(page, rowLabel).click();
    await device.captureScreen(name);
    await device.goBack();
  }

  await device.captureScrollEnd('settings');
  await getButton(page, text.account.signOut.action).click();
  await device.captureSheet('settings-sign-out-sheet');
  await getButton(page, text.settings.deletion.title).click();
  await getText(page, text.settings.deletion.handover.title).waitFor();
  await device.captureScreen('delete-account-handover');
});

scenario('the account of a user without a team', async ({ device: { page, text, ...device } }) => {
  await device.openApp(DEMO_LOGINS.newcomer);
  await device.captureLoadStates('profile', () => getTab(page, text.common.tabs.profile).click());
  await device.captureScreen('profile-empty-no-team');
  await openSettings(page, text);
  await getButton(page, text.account.profile.edit).click();
  await device.captureTextSizes('edit-profile');
  await getField(page, text.account.profile.jersey).fill('100');
  await getField(page, text.account.profile.heightCm).fill('18');
  await getButton(page, text.common.save).click();
  await page.getByRole('alert').first().waitFor();
  await device.captureScreen('edit-profile-invalid');
  await device.goBack();
  await closeSheet(page, text.common.discard.confirm);

  await getButton(page, text.settings.deletion.title).click();
  await device.captureTextSizes('delete-account');
  await getField(page, text.account.currentPassword).fill(DEMO_LOGINS.newcomer.password);
  await getButton(page, text.settings.deletion.title).click();
  await device.captureSheet('delete-account-confirm-sheet');
});
