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
} from '@dev/browser/app-page';
import { openSettings } from '@dev/browser/navigation';
import { createAccount } from '@dev/emulator/accounts';
import { CONSENT_VERSION } from '@domain/account/consent';
import type { User } from '@domain/account/types';
import { collections } from '@functions/lib/collections';
import { insertMembership, insertTeam } from '@tests/support/fixtures';

import { expect, test } from './app-test';
import { signOut, signUp, submitProfileSetup, submitSignup } from './steps/account-steps';
import { readDeviceStorage } from './steps/device-steps';

async function readUserByEmail(email: string): Promise<User | undefined> {
  return (await collections.users.where('email', '==', email).get()).docs[0]?.data();
}

test('acceptance 1: signup leads to Home with "Find a team" and "Create a team"', async ({ openApp }) => {
  const page = await openApp();

  await signUp(page, '김민수', { jersey: 17, position: 'Forward' });

  await expect(getButton(page, 'Find a team')).toBeVisible();
  await expect(getButton(page, 'Create a team')).toBeVisible();
});

test('a signup that has stored its consent resumes at Profile setup after a restart', async ({ openApp }) => {
  const page = await openApp();
  const { email } = await submitSignup(page, '김민수');
  await expect
    .poll(async () => (await readUserByEmail(email))?.consent)
    .toEqual({ version: CONSENT_VERSION, isAtLeast14: true });

  await page.reload();

  await expect(getField(page, 'Name')).toHaveValue('김민수');
  await submitProfileSetup(page);
});

test('sign-out clears the account’s cache', async ({ openApp }) => {
  const page = await openApp(await createAccount({ displayName: 'Cached Name' }));
  await openSettings(page);
  await expect.poll(() => readDeviceStorage(page)).toContain('Cached Name');

  await signOut(page);

  await expect.poll(() => readDeviceStorage(page)).not.toContain('Cached Name');
});

test('an edited profile reaches a roster that is open on another device', async ({ openApp }) => {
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

test('a chosen language is kept for the account and across a restart', async ({ openApp }) => {
  const account = await createAccount();
  const page = await openApp(account);
  await openSettings(page);

  await getButton(page, /^Language/).click();
  await getRadio(page, '한국어').click();

  await expect(getButton(page, ko.account.changePassword.title)).toBeVisible();
  await expect.poll(() => readUserByEmail(account.email)).toMatchObject({ language: 'ko' });
  await page.reload();
  await expect(getTab(page, ko.common.tabs.home)).toBeVisible();
});

test('a deleted account can no longer log in', async ({ openApp }) => {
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
