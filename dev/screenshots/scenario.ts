import path from 'node:path';

import { en } from '@/i18n/en';
import { ko } from '@/i18n/ko';
import { test } from '@playwright/test';

import { createDevice, type Device } from './device';
import { openAppPage } from '../browser/app-page';

const KOREAN_IPHONE = { text: ko, insets: { top: 47, bottom: 34 } };
const ENGLISH_ANDROID_PHONE = { text: en, insets: { top: 24, bottom: 0 } };

/** A sequence of user actions that saves screenshots. It runs once in Korean and once in English. */
export const scenario = test.extend<{ device: Device }>({
  device: async ({ context }, provideFixture, { project }) => {
    const outputDirectory = path.join(process.env.SCREENSHOT_DIRECTORY ?? 'test-results', project.name);
    const { text, insets } = project.name === 'ko' ? KOREAN_IPHONE : ENGLISH_ANDROID_PHONE;
    const page = await openAppPage(context);
    // The clock runs at normal speed. captureLoadStates advances it past the app's request timeout.
    await page.clock.install();
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await provideFixture(createDevice(page, text, outputDirectory));
  },
});
