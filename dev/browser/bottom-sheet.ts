import { expect, type Page } from '@playwright/test';

import { getButton } from './app-page';

export async function pressSheetButton(page: Page, buttonName: string): Promise<void> {
  await getButton(page.getByRole('dialog'), buttonName).click();
}

export async function waitForSheetClose(page: Page): Promise<void> {
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function closeSheet(page: Page, buttonName: string): Promise<void> {
  await pressSheetButton(page, buttonName);
  await waitForSheetClose(page);
}
