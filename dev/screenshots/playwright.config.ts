import { defineConfig } from '@playwright/test';

import { PREVIEW_SETTINGS } from '../browser/playwright-settings';

export default defineConfig({
  ...PREVIEW_SETTINGS,
  testMatch: '*.capture.ts',
  outputDir: '../../test-results',
  workers: 2,
  projects: [
    { name: 'ko', use: { locale: 'ko-KR', viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 } },
    { name: 'en', use: { locale: 'en-US', viewport: { width: 360, height: 640 }, deviceScaleFactor: 2 } },
  ],
});
