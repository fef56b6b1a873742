import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';

import { openAppPage, submitLogin, waitForSession } from '@dev/browser/app-page';
import type { Credentials } from '@domain/account/schemas';

/** Opens the app on a new device at the deep link `path`, and logs in through the screen if given an account. */
type OpenApp = (account?: Credentials | null, path?: string) => Promise<Page>;

export const test = base.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provideFixture(async (account, path = '/') => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await openAppPage(context);
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(path);
      if (account) {
        await submitLogin(page, account);
        await waitForSession(page);
      }
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
