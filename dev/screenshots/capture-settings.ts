import type { PlaywrightTestConfig } from '@playwright/test';

import { PREVIEW_SETTINGS } from '../browser/playwright-settings';

export const CAPTURE_SETTINGS = {
  ...PREVIEW_SETTINGS,
  testMatch: '*.capture.ts',
  timeout: 240_000,
  projects: [
    { name: 'ko', use: { locale: 'ko-KR', viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 } },
    { name: 'en', use: { locale: 'en-US', viewport: { width: 360, height: 640 }, deviceScaleFactor: 2 } },
  ],
} satisfies PlaywrightTestConfig;
