import { existsSync } from 'node:fs';

import { runWithEmulators } from '../emulator/run-with-emulators';
import { EMULATOR_PROJECT_ID } from '../emulator/settings';

const DATA_DIRECTORY = 'dev/.emulator-data';

/** The data is exported only after the seed has finished, so an interrupted seed leaves nothing behind. */
async function seedDataDirectory(): Promise<void> {
  console.log('First run: seeding the demo league.');
  const exportCommand = `firebase emulators:export ${DATA_DIRECTORY} --project ${EMULATOR_PROJECT_ID}`;
  await runWithEmulators(['sh', '-c', `tsx dev/demo/seed-demo-league.ts && ${exportCommand} >/dev/null`]);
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
