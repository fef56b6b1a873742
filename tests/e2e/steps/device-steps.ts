import type { Page } from '@playwright/test';

import { getButton } from '@dev/browser/app-page';

export function readDeviceStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** Presses Share and returns the text, which the preview's share sheet shows in a browser dialog. */
export async function shareAsText(page: Page): Promise<string> {
  const sharedText = page.waitForEvent('dialog').then(async (dialog) => {
    await dialog.dismiss();
    return dialog.message();
  });
  await getButton(page, 'Share').click();
  return sharedText;
}
