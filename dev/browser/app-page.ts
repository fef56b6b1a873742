import { en } from '@/i18n/en';
import type { Credentials } from '@domain/account/schemas';
import type { BrowserContext, Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import { terminateChannelsOnClose } from './firestore-channels';

export type Translations = typeof en;

export async function openAppPage(context: BrowserContext): Promise<Page> {
  // The headless shell reports `setOffline` only in window events, which NetInfo uses when this API is absent.
  await context.addInitScript('delete Navigator.prototype.connection');
  terminateChannelsOnClose(context);
  return context.newPage();
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getTab(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('tab', { name, exact: true });
}

export function getRadio(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('radio', { name, exact: true });
}

export function getField(scope: Page | Locator, label: string): Locator {
  return scope.getByRole('textbox', { name: label, exact: true });
}

/** Text on the top screen. Screens and tabs underneath stay in the document. */
export function getText(scope: Page | Locator, text: string | RegExp): Locator {
  const outsideHiddenScreens = scope.locator(':not([aria-hidden="true"] *)');
  return scope.getByText(text, { exact: true }).and(outsideHiddenScreens).filter({ visible: true });
}

export async function submitLogin(
  page: Page,
  { email, password }: Credentials,
  text: Translations = en,
): Promise<void> {
  await getField(page, text.account.email).fill(email);
  await getField(page, text.account.password).fill(password);
  await getButton(page, text.account.login.submit).click();
}

export async function waitForSession(page: Page, text: Translations = en): Promise<void> {
  await page
    .getByRole('tab', { name: text.common.tabs.leagues, exact: true, includeHidden: true })
    .waitFor({ state: 'attached' });
}

export function drawPlainPhoto(width = 800, height = 600): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'ivory' } })
    .jpeg()
    .toBuffer();
}

/** Chooses `photos` from the library in the open photo source sheet. */
export async function chooseLibraryPhotos(
  page: Page,
  photos: Buffer[],
  text: Translations = en,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, text.common.photos.library).click();
  await (
    await fileChooser
  ).setFiles(photos.map((buffer, index) => ({ name: `photo-${index}.jpg`, mimeType: 'image/jpeg', buffer })));
}
