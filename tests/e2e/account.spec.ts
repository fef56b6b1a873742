import type { Page } from '@playwright/test';

import { ko } from '@/i18n/ko';
import {
  chooseLibraryPhotos,
  drawPlainPhoto,
  getButton,
  getField,
  getRadio,
  getTab,
  getText,
  submitLogin,
  waitForSession,
} from '@dev/browser/app-page';
import { openOperatorConsole, openSettings } from '@dev/browser/navigation';
import { createAccount } from '@dev/emulator/accounts';
import { fetchResetLinkPath } from '@dev/emulator/reset-link';
import { CONSENT_VERSION } from '@domain/account/consent';
import { collections } from '@functions/lib/collections';
import { insertMembership, insertTeam } from '@tests/support/fixtures';

import { expect, test } from './app-test';
import { signOut, signUp, submitProfileSetup, submitSignup } from './steps/account-steps';
import { readDeviceStorage } from './steps/device-steps';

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

test('acceptance 1: signup leads to Home with "Find a team" and "Create a team"', async ({ openApp }) => {
  const page = await openApp();

  await signUp(page, '김민수', { jersey: 17, position: 'Forward' });

  await expect(getButton(page, 'Find a team')).toBeVisible();
  await expect(getButton(page, 'Create a team')).toBeVisible();
});

test('signup stores consent at once and resumes after a restart', async ({ openApp }) => {
  const page = await openApp();
  const { email } = await submitSignup(page, '김민수');
  await expect
    .poll(async () => (await collections.users.where('email', '==', email).get()).docs[0]?.data().consent)
    .toEqual({ version: CONSENT_VERSION, isAtLeast14: true });

  await page.reload();

  await expect(getField(page, 'Name')).toHaveValue('김민수');
  await submitProfileSetup(page);
});

test('acceptance 11: the emailed link sets a password that works for login', async ({ openApp }) => {
  const { email } = await createAccount();
  const page = await openApp();

  await followResetLink(page, email);
  await saveNewPassword(page);
  await submitLogin(page, { email, password: NEW_PASSWORD });

  await expect(getTab(page, 'Home')).toBeVisible();
});

test('a reset link works while signed in, and only once', async ({ openApp }) => {
  const account = await createAccount();
  const page = await openApp(account);
  await openSettings(page);
  await getButton(page, 'Change password').click();
  const linkPath = await followResetLink(page, account.email);
  await saveNewPassword(page);

  await page.goto(linkPath);

  await waitForSession(page);
  await expect(getText(page, 'This link no longer works')).toBeVisible();
  await getButton(page, 'Get a new link').click();
  await expect(getButton(page, 'Send reset link')).toBeVisible();
});

test('sign-in survives a password change and a restart, and sign-out clears the cache', async ({
  openApp,
}) => {
  const account = await createAccount({ displayName: 'Cached Name' });
  const page = await openApp(account);
  await openSettings(page);
  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill(account.password);
  await saveNewPassword(page);

  await page.reload();
  await openSettings(page);
  await expect.poll(() => readDeviceStorage(page)).toContain('Cached Name');
  await signOut(page);

  await expect.poll(() => readDeviceStorage(page)).not.toContain('Cached Name');
  await submitLogin(page, { email: account.email, password: NEW_PASSWORD });
  await expect(getTab(page, 'Home')).toBeVisible();
});

test('an edited name and photo reach a roster that is open on another device', async ({ openApp }) => {
  const [team, player, viewer] = await Promise.all([
    insertTeam(),
    createAccount({ displayName: 'Previous Name' }),
    createAccount(),
  ]);
  await insertMembership(team, player);
  const rosterPage = await openApp(viewer, `/teams/${team.id}`);
  await getText(rosterPage, 'Previous Name').waitFor();
  const page = await openApp(player);

  await openSettings(page);
  await getButton(page, 'Edit profile').click();
  await getField(page, 'Name').fill('Edited Name');
  await getButton(page, 'Profile photo').click();
  await chooseLibraryPhotos(page, [await drawPlainPhoto()]);
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Change password')).toBeVisible();
  await expect(getButton(rosterPage, /Edited Name/).locator('img[src*="/media/"]')).toBeVisible();
});

test('a chosen language survives a restart and reaches the user document', async ({ openApp }) => {
  const account = await createAccount();
  const page = await openApp(account);
  await openSettings(page);

  await getButton(page, /^Language/).click();
  await getRadio(page, '한국어').click();

  await expect(getButton(page, ko.account.changePassword.title)).toBeVisible();
  await expect
    .poll(async () => (await collections.users.doc(account.userId).get()).get('language'))
    .toBe('ko');
  await page.reload();
  await expect(getTab(page, ko.common.tabs.home)).toBeVisible();
});

test('a deleted account is signed out and can no longer log in', async ({ openApp }) => {
  const account = await createAccount();
  const page = await openApp(account);
  await openSettings(page);
  await getButton(page, 'Delete account').click();

  await getField(page, 'Current password').fill(account.password);
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete for good').click();

  await expect(getText(page, 'Your account has been deleted.')).toBeVisible();
  await submitLogin(page, account);
  await expect(getText(page, 'The email or password is not correct.')).toBeVisible();
});

test('the operator role is granted and revoked without signing out', async ({ openApp }) => {
  const operatorName = `Operator ${Date.now()}`;
  const player = await createAccount();
  // The list is in id order and holds other tests' operators too. This id sorts before theirs.
  const operator = await createAccount({
    userId: `0-${Date.now()}`,
    isOperator: true,
    displayName: operatorName,
  });
  const operatorPage = await openApp(operator);
  const playerPage = await openApp(player);
  const openOperators = async (page: Page) => {
    await openOperatorConsole(page);
    await getButton(page, /^Operators/).click();
  };

  await openOperators(operatorPage);
  await getButton(operatorPage, 'Add operator').click();
  await getField(operatorPage, 'Email').fill(player.email);
  await getButton(operatorPage, 'Grant role').click();
  await openOperators(playerPage);
  await getButton(playerPage, `Revoke role: ${operatorName}`).click();
  await getButton(playerPage, 'Revoke role').click();

  await expect(getText(operatorPage, 'No access')).toBeVisible();
});
