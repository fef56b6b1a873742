import path from 'node:path';

import { en } from '@/i18n/en';
import { ko } from '@/i18n/ko';
import type { Credentials } from '@domain/account/schemas';
import { MINUTE_MS } from '@domain/time/seoul-time';
import { test as base, expect, type Page } from '@playwright/test';

import {
  getButton,
  getText,
  openLocalPage,
  submitLogin,
  type Translations,
  waitForSession,
} from '../browser/app-page';
import { closeSheet } from '../browser/bottom-sheet';
import { getEmulatorUrl } from '../emulator/settings';

const KOREAN_IPHONE = { text: ko, insets: { top: 47, bottom: 34 } };
const ENGLISH_ANDROID_PHONE = { text: en, insets: { top: 24, bottom: 0 } };

type Device = {
  page: Page;
  /** The app's text in the language of the run, for finding controls. */
  text: Translations;
  /** Opens the deep link `linkPath`, and logs in if given an account. */
  openApp(account: Credentials | null, linkPath?: string): Promise<void>;
  /** Saves `{name}.png` once nothing on the screen is loading. */
  captureScreen(name: string): Promise<void>;
  /** Saves `{name}.png` of the open bottom sheet, and closes the sheet. */
  captureSheet(name: string): Promise<void>;
  /** Scrolls the screen to its end and saves `{name}-end.png`. */
  captureScrollEnd(name: string): Promise<void>;
  /** Saves `{name}-offline.png`: the screen as it is, without a connection. */
  captureOffline(name: string): Promise<void>;
  /** Stalls Firestore for the rest of the scenario, opens a screen, and saves its loading and error states. */
  captureLoadStates(name: string, openScreen: () => Promise<void>): Promise<void>;
};

/** Waits until two readings of the document agree: sheets have stopped moving and late sections have rendered. */
async function waitForStableDocument(page: Page): Promise<void> {
  let previousMarkup = '';
  await expect(async () => {
    const markup = await page.innerHTML('body');
    const isUnchanged = markup === previousMarkup;
    previousMarkup = markup;
    expect(isUnchanged).toBe(true);
  }).toPass({ intervals: [250] });
}

function createDevice(page: Page, text: Translations, outputDirectory: string): Device {
  async function saveScreenshot(name: string): Promise<void> {
    await page.screenshot({ path: path.join(outputDirectory, `${name}.png`), animations: 'disabled' });
  }

  async function captureScreen(name: string): Promise<void> {
    await waitForStableDocument(page);
    await expect(page.getByRole('progressbar', { name: text.common.loading })).toHaveCount(0);
    await page.waitForFunction(() =>
      [...document.images].every(
        (image) =>
          image.complete || !image.checkVisibility() || image.getBoundingClientRect().top > innerHeight,
      ),
    );
    await waitForStableDocument(page);
    await saveScreenshot(name);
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
    captureSheet: async (name) => {
      await captureScreen(name);
      await closeSheet(page, text.common.close);
    },
    captureScrollEnd: async (name) => {
      await page.mouse.move(180, 480);
      await page.mouse.wheel(0, 10_000);
      await captureScreen(`${name}-end`);
    },
    captureOffline: async (name) => {
      await page.context().setOffline(true);
      await getText(page, text.common.offlineBar).waitFor();
      await captureScreen(`${name}-offline`);
      await page.context().setOffline(false);
    },
    captureLoadStates: async (name, openScreen) => {
      await page.route(`${getEmulatorUrl('firestore')}/**`, () => undefined);
      await page.clock.install();
      await openScreen();
      await page.getByRole('progressbar', { name: text.common.loading }).first().waitFor();
      await saveScreenshot(`${name}-loading`);
      await expect(async () => {
        await page.clock.fastForward(MINUTE_MS);
        await expect(getButton(page, text.common.retry).first()).toBeVisible({ timeout: 500 });
      }).toPass();
      await saveScreenshot(`${name}-error`);
    },
  };
}

/** One walk through the app that saves screenshots. It runs once in Korean and once in English. */
export const scenario = base.extend<{ device: Device }>({
  device: async ({ context }, provideFixture, { project }) => {
    const outputDirectory = path.join(process.env.SCREENSHOT_DIRECTORY ?? 'test-results', project.name);
    const { text, insets } = project.name === 'ko' ? KOREAN_IPHONE : ENGLISH_ANDROID_PHONE;
    const page = await openLocalPage(context);
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await provideFixture(createDevice(page, text, outputDirectory));
  },
});
