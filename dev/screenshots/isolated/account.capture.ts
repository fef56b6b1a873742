import { adminApp } from '@functions/lib/firestore';
import { getAuth } from 'firebase-admin/auth';

import { isolatedScenario } from './isolated-scenario';
import { getButton, getField, getRadio, getText, submitLogin } from '../../browser/app-page';
import { createAccount, TEST_PASSWORD } from '../../emulator/accounts';
import { fetchResetLinkPath } from '../../emulator/reset-link';

const EMAIL = 'minsu@example.com';

isolatedScenario('login and password reset', async ({ device: { page, text, ...device } }) => {
  await createAccount({ email: EMAIL });
  await device.openApp(null);
  await getButton(page, text.account.login.submit).waitFor();
  await device.captureTextSizes('login');
  await device.captureOffline('login');

  await submitLogin(page, { email: EMAIL, password: 'wrong-password' }, text);
  await getText(page, text.errors.invalid_credentials).waitFor();
  await device.captureScreen('login-refused');

  await getButton(page, text.account.forgotPassword.link).click();
  await device.captureScreen('forgot-password');
  await getButton(page, text.account.forgotPassword.submit).click();
  await getText(page, text.account.forgotPassword.sentTitle).waitFor();
  await device.captureScreen('forgot-password-sent');

  const linkPath = await fetchResetLinkPath(EMAIL);
  await device.captureLoadStates('reset-password', () => device.openLink(linkPath), 'accounts:resetPassword');
  await getField(page, text.account.newPassword).fill('new-password');
  await device.captureScreen('reset-password');
  await getButton(page, text.account.savePassword).click();
  await getText(page, text.account.passwordChanged).waitFor();

  await device.openApp(null, linkPath);
  await getText(page, text.account.resetPassword.invalidTitle).waitFor();
  await device.captureScreen('reset-password-expired');
});

isolatedScenario('signup and profile setup', async ({ device: { page, text, ...device } }) => {
  await device.openApp(null);
  await getButton(page, text.account.signup.title).click();
  await device.captureScreen('signup-empty');

  await getField(page, text.account.email).fill('minsu@');
  await getField(page, text.account.password).fill('1234567');
  await getButton(page, text.account.signup.submit).click();
  await getText(page, text.errors.email_invalid).waitFor();
  await device.captureScreen('signup-invalid');

  for (const documentName of ['terms', 'privacy'] as const) {
    await getButton(
      page,
      text.account.consent.read.replace('{{title}}', text.legal[documentName].title),
    ).click();
    await device.captureSheet(`signup-${documentName}-sheet`);
  }

  await getField(page, text.account.name).fill('김민수');
  await getField(page, text.account.email).fill(EMAIL);
  await getField(page, text.account.password).fill(TEST_PASSWORD);
  await page.getByRole('checkbox', { name: text.account.consent.all }).click();
  await device.captureTextSizes('signup');

  await getButton(page, text.account.signup.submit).click();
  await getButton(page, text.account.setup.submit).waitFor();
  await device.captureScreen('profile-setup-empty');
  await getRadio(page, text.common.positions.F).click();
  await getRadio(page, text.common.hands.L).click();
  await getField(page, text.account.profile.jersey).fill('17');
  await device.captureTextSizes('profile-setup');
});

isolatedScenario('an interrupted signup', async ({ device: { page, text, ...device } }) => {
  const credentials = { email: EMAIL, password: TEST_PASSWORD };
  await getAuth(adminApp).createUser(credentials);
  await device.openApp(null);
  await device.captureLoadStates('session', () => submitLogin(page, credentials, text));
  await getText(page, text.account.consent.resumeTitle).waitFor();
  await device.captureScreen('signup-interrupted');

  await page.getByRole('checkbox', { name: text.account.consent.all }).click();
  await getButton(page, text.account.consent.submit).click();
  await getButton(page, text.account.setup.submit).waitFor();
  await getButton(page, text.account.signOut.action).click();
  await device.captureSheet('profile-setup-sign-out-sheet');
});
