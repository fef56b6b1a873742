import path from 'node:path';

import type { Credentials } from '@domain/account/schemas';
import { expect, type Page } from '@playwright/test';

import { scaleText } from './large-text';
import { waitForStableScreen } from './stable-screen';
import { stallRequests } from './stall-requests';
import { getButton, getText, submitLogin, type Translations, waitForSession } from '../browser/app-page';
import { closeSheet } from '../browser/bottom-sheet';
import { openDeepLink } from '../browser/navigation';

const LARGE_FONT_SCALE = 1.3;
const CLOCK_STEP_MS = 16_000;
const STATE_TIMEOUT_MS = 30_000;

export type Device = {
  page: Page;
  /** The app's text in the language of the run, for finding controls. */
  text: Translations;
  /** Starts the app from the deep link `linkPath`, and logs in if given an account. */
  openApp(account: Credentials | null, linkPath?: string): Promise<void>;
  /** Delivers a deep link to the running app. */
  openLink(linkPath: string): Promise<void>;
  goBack(): Promise<void>;
  /** Saves `{name}.png` once nothing on the screen is loading. */
  captureScreen(name: string): Promise<void>;
  /** Saves `{name}.png`, and `{name}-large-text.png` at 130% text. */
  captureTextSizes(name: string): Promise<void>;
  /** Saves `{name}.png` of the open bottom sheet, and closes the sheet. */
  captureSheet(name: string): Promise<void>;
  /** Scrolls the screen to its end and saves `{name}-end.png`. */
  captureScrollEnd(name: string): Promise<void>;
  /** Saves `{name}-offline.png`: the screen as it is, without a connection. */
  captureOffline(name: string): Promise<void>;
  /**
   * Opens a screen that has no cached data while the server does not answer, saves `{name}-loading.png`,
   * `{name}-error.png` and `{name}-offline-uncached.png`, and then lets the screen load. With `requestText`, the
   * server answers until a request contains that text.
   */
  captureLoadStates(name: string, openScreen: () => Promise<void>, requestText?: string): Promise<void>;
};

export function createDevice(page: Page, text: Translations, outputDirectory: string): Device {
  const skeletonSelector = `[role="progressbar"][aria-label="${text.common.loading}"]:not([aria-hidden="true"] *)`;
  const retryButton = getButton(page, text.common.retry).first();

  async function saveScreenshot(name: string, pendingSelector?: string): Promise<void> {
    await waitForStableScreen(page, pendingSelector);
    await page.screenshot({ path: path.join(outputDirectory, `${name}.png`), animations: 'disabled' });
  }

  function captureScreen(name: string): Promise<void> {
    return saveScreenshot(name, skeletonSelector);
  }

  async function setOffline(isOffline: boolean): Promise<void> {
    await page.context().setOffline(isOffline);
    await getText(page, text.common.offlineBar).waitFor({ state: isOffline ? 'visible' : 'hidden' });
  }

  async function expireRequests(): Promise<void> {
    await expect(async () => {
      await page.clock.fastForward(CLOCK_STEP_MS);
      expect(await retryButton.isVisible()).toBe(true);
    }).toPass({ intervals: [100], timeout: STATE_TIMEOUT_MS });
  }

  return {
    page,
    text,
    captureScreen,
    openApp: async (account, linkPath = '/') => {
      await page.goto(linkPath);
      if (!account) return;
      await submitLogin(page, account, text);
      await waitForSession(page, text);
    },
    openLink: (linkPath) => openDeepLink(page, linkPath),
    goBack: () => getButton(page, text.common.back).click(),
    captureTextSizes: async (name) => {
      await captureScreen(name);
      const restoreText = await scaleText(page, LARGE_FONT_SCALE);
      await captureScreen(`${name}-large-text`);
      await restoreText();
    },
    captureSheet: async (name) => {
      await page.getByRole('dialog').last().waitFor();
      await captureScreen(name);
      await closeSheet(page, text.common.close);
    },
    captureScrollEnd: async (name) => {
      await page.mouse.move(180, 480);
      await page.mouse.wheel(0, 10_000);
      await captureScreen(`${name}-end`);
    },
    captureOffline: async (name) => {
      await setOffline(true);
      await captureScreen(`${name}-offline`);
      await setOffline(false);
    },
    captureLoadStates: async (name, openScreen, requestText) => {
      await waitForStableScreen(page, skeletonSelector);
      const resumeRequests = await stallRequests(page, requestText);
      await openScreen();
      await page.locator(skeletonSelector).first().waitFor();
      await saveScreenshot(`${name}-loading`);
      await expireRequests();
      await saveScreenshot(`${name}-error`);
      await setOffline(true);
      await saveScreenshot(`${name}-offline-uncached`);
      await resumeRequests();
      // Firestore replaces its stalled channel when the connection returns.
      await setOffline(false);
      await retryButton.waitFor({ state: 'hidden' });
    },
  };
}
