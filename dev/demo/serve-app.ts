import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { DEMO_LOGINS } from './demo-league';
import { EMULATOR_PROJECT_ID, getEmulatorUrl, LOOPBACK_HOST } from '../emulator/settings';

const EXPO_PORT = '8081';
const APP_URL = `http://${LOOPBACK_HOST}:${EXPO_PORT}`;
const POLL_INTERVAL_MS = 500;

/** As in production, a failed sign-in or a password reset does not reveal whether the email has an account. */
async function enableEmailPrivacy(): Promise<void> {
  const response = await fetch(
    `${getEmulatorUrl('auth')}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/config`,
    {
      method: 'PATCH',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ emailPrivacyConfig: { enableImprovedEmailPrivacy: true } }),
    },
  );
  if (!response.ok)
    throw new Error(`The Auth emulator refused its configuration with status ${response.status}.`);
}

function isReachable(url: string): Promise<boolean> {
  return fetch(url).then(
    () => true,
    () => false,
  );
}

async function printLoginsWhenReady(): Promise<void> {
  while (!(await isReachable(`${APP_URL}/status`))) await setTimeout(POLL_INTERVAL_MS);
  console.log(`\nBingpan is running. Browser preview: ${APP_URL}`);
  console.table(DEMO_LOGINS);
  console.log('Ctrl-C saves the data and stops. Delete dev/.emulator-data to seed the demo league again.\n');
}

async function serveApp(): Promise<number> {
  let isInterrupted = false;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      isInterrupted = true;
    });
  }

  await enableEmailPrivacy();
  const expo = spawn('expo', ['start', 'dev', '--dev-client', '--port', EXPO_PORT], { stdio: 'inherit' });
  void printLoginsWhenReady();
  const [exitCode] = await once(expo, 'exit');
  if (!isInterrupted) return exitCode ?? 1;

  // The Firebase CLI got the same signal and is exporting. If this process exited, it would stop the emulators
  // before the export is complete.
  while (await isReachable(getEmulatorUrl('auth'))) await setTimeout(POLL_INTERVAL_MS);
  return 0;
}

serveApp().then(process.exit);
