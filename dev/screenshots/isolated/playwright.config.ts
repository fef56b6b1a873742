import { defineConfig } from '@playwright/test';

import { CAPTURE_SETTINGS } from '../capture-settings';

// Each of these scenarios empties the database and inserts what it shows, so they run one at a time.
export default defineConfig({
  ...CAPTURE_SETTINGS,
  outputDir: '../../../test-results/screenshots-isolated',
  workers: 1,
});
