import type { Page } from '@playwright/test';

import { getButton, getField, getTab, getText, submitLogin, waitForSession } from '@dev/browser/app-page';
import { openSettings } from '@dev/browser/navigation';
import { createAccount } from '@dev/emulator/accounts';
import { fetchResetLinkPath } from '@dev/emulator/reset-link';

import { expect, test } from './app-test';
import { signOut } from './steps/account-steps';

const NEW_PASSWORD = 'new-password';

/** Requests the mail and starts the app from its link, whose path it returns. */
async function followResetLink(page: Page, email: string): Promise<string> {
  await getButton(page, 'Forgot password').click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send reset link').click();
  await getText(page, 'Check your email').waitFor();
  const linkPath = await fetchResetLinkPath(email);
  await page.goto(linkPath);
  return linkPath;
}

async function saveNewPassword(page: Page): Promise<void> {
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save new password').click();
  await getText(page, 'Your password has been changed.').waitFor();
}

async function openPasswordForm(page: Page): Promise<void> {
  await openSettings(page);
  await getButton(page, 'Change password').click();
}

/** Ends on Settings. */
async function changePassword(page: Page, currentPassword: string): Promise<void> {
  await openPasswordForm(page);
  await getField(page, 'Current password').fill(currentPassword);
  await saveNewPassword(page);
}

test('acceptance 11: the emailed link sets a password that works for login', async ({ openApp }) => {
  const { email } = await createAccount();
  const page = await openApp();

  await followResetLink(page, email);
  await saveNewPassword(page);
  await submitLogin(page, { email, password: NEW_PASSWORD });

  await expect(getTab(page, 'Home')).toBeVisible();
});

test('a signed-in user who opens a used reset link is offered a new one', async ({ openApp }) => {
  const account = await createAccount();
  const page = await openApp(account);
  await openPasswordForm(page);
  const linkPath = await followResetLink(page, account.email);
  await saveNewPassword(page);

  await page.goto(linkPath);

  await waitForSession(page);
  await expect(getText(page, 'This link no longer works')).toBeVisible();
  await getButton(page, 'Get a new link').click();
  await expect(getButton(page, 'Send reset link')).toBeVisible();
});

test('a password changed in Settings works for login', async ({ openApp }) => {
  const account = await createAccount();
  const page = await openApp(account);
  await changePassword(page, account.password);
  await signOut(page);

  await submitLogin(page, { email: account.email, password: NEW_PASSWORD });

  await expect(getTab(page, 'Home')).toBeVisible();
});

test('sign-in survives a restart after a password change', async ({ openApp }) => {
  const account = await createAccount();
  const page = await openApp(account);
  await changePassword(page, account.password);

  await page.reload();

  await openSettings(page);
  await expect(getButton(page, 'Log out')).toBeVisible();
});
