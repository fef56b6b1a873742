import { execSync } from 'node:child_process';

import type { PlaywrightTestConfig } from '@playwright/test';

const PREVIEW_PORT = 8090;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

const CHROMIUM_ARGUMENTS = [
  '--disable-gpu',
  '--disable-quic',
  // Firestore requests an outside image when its connection drops. No request may leave this machine.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  '--no-proxy-server',
];

/** Prefers the headless shell, which opens a page in a third less processor time than the full browser. */
function findChromium(): string {
  const lookupCommand = 'command -v chromium-headless-shell || command -v chromium || true';
  const executablePath = process.env.CHROMIUM_PATH ?? execSync(lookupCommand).toString().trim();
  if (!executablePath) throw new Error('Chromium is required: put "chromium" on PATH or set CHROMIUM_PATH.');
  return executablePath;
}

/** Serves the exported preview and opens it at phone size. The device's time zone is not Korea's, on purpose. */
export const PREVIEW_SETTINGS = {
  timeout: 120_000,
  expect: { timeout: 30_000 },
  // Under load, the Firestore emulator occasionally fails to deliver a write to an open listener.
  retries: 1,
  reporter: 'list',
  webServer: {
    command: `npx sirv dev/dist-web --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
    cwd: process.cwd(),
    url: PREVIEW_URL,
  },
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
} satisfies PlaywrightTestConfig;
