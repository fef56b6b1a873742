import { defineConfig } from '@playwright/test';

import { CAPTURE_SETTINGS } from '../capture-settings';

// These scenarios share the seeded demo league, so none of them may save anything to the server.
export default defineConfig({
  ...CAPTURE_SETTINGS,
  outputDir: '../../../test-results/screenshots-demo',
  fullyParallel: true,
  workers: 2,
});
