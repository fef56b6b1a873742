import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getButton, getField, getRadio, waitForSession } from '@dev/browser/app-page';
import { pressSheetButton } from '@dev/browser/bottom-sheet';
import { TEST_PASSWORD } from '@dev/emulator/accounts';
import type { Credentials } from '@domain/account/schemas';

/** From Login, submits the signup form under a new email. The app then shows Profile setup. */
export async function submitSignup(page: Page, displayName: string): Promise<Credentials> {
  const credentials = { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD };
  await getButton(page, 'Sign up').click();
  await getField(page, 'Name').fill(displayName);
  await getField(page, 'Email').fill(credentials.email);
  await getField(page, 'Password').fill(credentials.password);
  await page.getByRole('checkbox', { name: 'Agree to all' }).click();
  await getButton(page, 'Create account').click();
  await getButton(page, 'Get started').waitFor();
  return credentials;
}

type ProfileDetails = { jersey?: number; position?: 'Forward' | 'Defense' | 'Goalie' };

export async function submitProfileSetup(
  page: Page,
  { jersey, position }: ProfileDetails = {},
): Promise<void> {
  if (jersey !== undefined) await getField(page, 'Jersey').fill(String(jersey));
  if (position) await getRadio(page, position).click();
  await getButton(page, 'Get started').click();
  await waitForSession(page);
}

/** From Login, creates an account through the screens and ends signed in. */
export async function signUp(
  page: Page,
  displayName: string,
  details?: ProfileDetails,
): Promise<Credentials> {
  const credentials = await submitSignup(page, displayName);
  await submitProfileSetup(page, details);
  return credentials;
}

/** Starts on Settings and ends on Login. */
export async function signOut(page: Page): Promise<void> {
  await getButton(page, 'Log out').click();
  await pressSheetButton(page, 'Log out');
  await getButton(page, 'Log in').waitFor();
}
