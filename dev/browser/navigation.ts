import { en } from '@/i18n/en';
import type { Page } from '@playwright/test';

import { getButton, getTab, type Translations } from './app-page';

/** Starts on any tab. */
export async function openSettings(page: Page, text: Translations = en): Promise<void> {
  await getTab(page, text.common.tabs.profile).click();
  await getButton(page, text.settings.title).click();
}

/** Starts on Home or Profile. */
export async function openOperatorConsole(page: Page, text: Translations = en): Promise<void> {
  await getButton(page, new RegExp(`^${text.operator.console.title}`)).click();
}

/** Delivers a deep link to the running app. In a browser, expo-linking reads the address on each message event. */
export async function openDeepLink(page: Page, linkPath: string): Promise<void> {
  await page.evaluate((path) => {
    history.replaceState(null, '', path);
    postMessage('link');
  }, linkPath);
}
