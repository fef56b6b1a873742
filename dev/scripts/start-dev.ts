import { existsSync } from 'node:fs';

import { runWithEmulators } from '../emulator/run-with-emulators';
import { EMULATOR_PROJECT_ID } from '../emulator/settings';

const DATA_DIRECTORY = 'dev/.emulator-data';

/** The data is exported only after the seed has finished, so an interrupted seed leaves nothing behind. */
async function seedDataDirectory(): Promise<void> {
  console.log('First run: seeding the demo league.');
  const script = [
    // The Firebase CLI reports an unexpected error when Ctrl-C kills its script.
    'trap "exit 0" INT',
    'tsx dev/demo/seed-demo-league.ts',
    `firebase emulators:export ${DATA_DIRECTORY} --project ${EMULATOR_PROJECT_ID} >/dev/null`,
  ].join(' && ');
  await runWithEmulators(['sh', '-c', script]);
}

async function startDev(): Promise<number> {
  if (!existsSync(DATA_DIRECTORY)) await seedDataDirectory();
  if (!existsSync(DATA_DIRECTORY)) return 1;
  return runWithEmulators(
    ['tsx', 'dev/demo/serve-app.ts'],
    ['--import', DATA_DIRECTORY, '--export-on-exit', DATA_DIRECTORY],
  );
}

startDev().then(process.exit);
