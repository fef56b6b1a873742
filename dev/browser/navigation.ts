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
