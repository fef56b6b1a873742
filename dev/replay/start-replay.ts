import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { runWithEmulators } from '../emulator/run-with-emulators';
import { readSeasonFile } from '../season-file/read-season-file';

async function startReplay(): Promise<number> {
  const { values, positionals } = parseArgs({
    options: { output: { type: 'string' } },
    allowPositionals: true,
  });
  const [seasonPath] = positionals;
  if (!seasonPath || !values.output) throw new Error('Usage: npm run replay -- SEASON_FILE --output FILE');

  // Both can fail, so they come before the emulators' slow start.
  readSeasonFile(seasonPath);
  mkdirSync(path.dirname(values.output), { recursive: true });
  return runWithEmulators(['tsx', 'dev/replay/replay-season.ts', seasonPath, values.output]);
}

startReplay().then(process.exit, (error: Error) => {
  console.error(error.message);
  process.exit(1);
});
