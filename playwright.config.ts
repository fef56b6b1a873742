import { defineConfig } from '@playwright/test';

import { PREVIEW_SETTINGS } from './dev/browser/playwright-settings';

export default defineConfig({ ...PREVIEW_SETTINGS, testDir: 'tests/e2e', workers: 2, forbidOnly: true });
