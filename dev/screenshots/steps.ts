import type { Locator, Page } from '@playwright/test';

import { getButton, getText } from '../browser/app-page';

/** The first button whose label contains `partialName`. The label of a row or a card joins all of its texts. */
export function findButton(page: Page, partialName: string): Locator {
  return page.getByRole('button', { name: partialName }).first();
}

/** The first button whose label starts with `title`. */
export function findRow(page: Page, title: string): Locator {
  return getButton(page, new RegExp(`^${title}`)).first();
}

/** Presses a menu item and waits until the sheet that it opens has replaced the menu. */
export async function chooseMenuItem(page: Page, label: string): Promise<void> {
  const menuItem = getButton(page.getByRole('dialog'), label);
  await menuItem.click();
  await menuItem.waitFor({ state: 'detached' });
}

export async function scrollToHeading(page: Page, heading: string): Promise<void> {
  await getText(page, heading).evaluate((element) => element.scrollIntoView());
}
