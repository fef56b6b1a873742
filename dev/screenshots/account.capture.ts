import { randomUUID } from 'node:crypto';

import { adminApp } from '@functions/lib/firestore';
import { getAuth } from 'firebase-admin/auth';

import { scenario } from './scenario';
import { getButton, getField, getRadio, getText, submitLogin } from '../browser/app-page';
import { pressSheetButton, waitForSheetClose } from '../browser/bottom-sheet';
import { createAccount, TEST_PASSWORD } from '../emulator/accounts';
import { fetchResetLinkPath } from '../emulator/reset-link';
import { getEmulatorUrl } from '../emulator/settings';

function generateEmail(): string {
  return `minsu.${randomUUID().slice(0, 4)}@example.com`;
}

scenario('login and password reset', async ({ device }) => {
  const { page, text, captureScreen } = device;
  const { email } = await createAccount({ email: generateEmail() });
  await device.openApp(null);
  await getButton(page, text.account.login.submit).waitFor();
  await captureScreen('login');
  await device.captureOffline('login');
  await getText(page, text.common.offlineBar).waitFor({ state: 'hidden' });

  await submitLogin(page, { email, password: 'wrong-password' }, text);
  await getText(page, text.errors.invalid_credentials).waitFor();
  await captureScreen('login-refused');

  await getButton(page, text.account.forgotPassword.link).click();
  await captureScreen('forgot-password');
  await getButton(page, text.account.forgotPassword.submit).click();
  await getText(page, text.account.forgotPassword.sentTitle).waitFor();
  await captureScreen('forgot-password-sent');

  const linkPath = await fetchResetLinkPath(email);
  await device.openApp(null, linkPath);
  await getField(page, text.account.newPassword).fill('new-password');
  await captureScreen('reset-password');
  await getButton(page, text.account.savePassword).click();
  await getText(page, text.account.passwordChanged).waitFor();

  await device.openApp(null, linkPath);
  await getText(page, text.account.resetPassword.invalidTitle).waitFor();
  await captureScreen('reset-password-expired');

  await page.route(`${getEmulatorUrl('auth')}/**`, () => undefined);
  await device.captureLoadStates('reset-password', () => device.openApp(null, linkPath));
});

scenario('signup and profile setup', async ({ device }) => {
  const { page, text, captureScreen, captureSheet } = device;
  await device.openApp(null);
  await getButton(page, text.account.signup.title).click();
  await captureScreen('signup-empty');

  await getField(page, text.account.email).fill('minsu@');
  await getField(page, text.account.password).fill('1234567');
  await getButton(page, text.account.signup.submit).click();
  await getText(page, text.errors.email_invalid).waitFor();
  await captureScreen('signup-invalid');

  await getButton(page, text.account.consent.read.replace('{{title}}', text.legal.privacy.title)).click();
  await page.getByRole('dialog').waitFor();
  await captureSheet('signup-privacy-sheet');

  await getField(page, text.account.name).fill('김민수');
  await getField(page, text.account.email).fill(generateEmail());
  await getField(page, text.account.password).fill(TEST_PASSWORD);
  await page.getByRole('checkbox', { name: text.account.consent.all }).click();
  await waitForSheetClose(page);
  await captureScreen('signup');

  await getButton(page, text.account.signup.submit).click();
  await getButton(page, text.account.setup.submit).waitFor();
  await captureScreen('profile-setup-empty');
  await getRadio(page, text.common.positions.F).click();
  await getRadio(page, text.common.hands.L).click();
  await getField(page, text.account.profile.jersey).fill('17');
  await captureScreen('profile-setup');
});

scenario('interrupted signup', async ({ device }) => {
  const { page, text } = device;
  const credentials = { email: generateEmail(), password: TEST_PASSWORD };
  await getAuth(adminApp).createUser(credentials);
  await device.openApp(null);
  await submitLogin(page, credentials, text);
  await getText(page, text.account.consent.resumeTitle).waitFor();
  await device.captureScreen('signup-interrupted');

  await page.getByRole('checkbox', { name: text.account.consent.all }).click();
  await getButton(page, text.account.consent.submit).click();
  await getButton(page, text.account.setup.submit).waitFor();
  await getButton(page, text.account.signOut.action).click();
  await page.getByRole('dialog').waitFor();
  await device.captureScreen('profile-setup-sign-out-sheet');
  await pressSheetButton(page, text.account.signOut.action);
  await device.captureLoadStates('session', () => submitLogin(page, credentials, text));
});
