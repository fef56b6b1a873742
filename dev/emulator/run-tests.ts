import { spawnSync } from 'node:child_process';

import { checkIndexes } from './check-indexes';

// Runs a test command on the running emulators, then checks the indexes that its queries used.
const [command = '', ...commandArguments] = process.argv.slice(2);
const { status } = spawnSync(command, commandArguments, { stdio: 'inherit' });

void checkIndexes().then((hasAllIndexes) => process.exit(status === 0 && hasAllIndexes ? 0 : 1));
