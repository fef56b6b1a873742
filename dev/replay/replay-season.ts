import { writeFile } from 'node:fs/promises';

import { buildReplayOutput } from './replay-output';
import { createClient } from '../emulator/client';
import { fetchTables } from '../season-file/fetch-tables';
import { loadSeasonFile } from '../season-file/load-season-file';
import { readSeasonFile } from '../season-file/read-season-file';

async function replaySeason(seasonPath: string, outputPath: string): Promise<void> {
  const file = readSeasonFile(seasonPath);
  console.log(`Replaying ${file.name}: ${file.teams.length} teams, ${file.games.length} games.`);

  const operator = await createClient({ isOperator: true });
  const tables = await fetchTables(operator, await loadSeasonFile(operator, file));
  await writeFile(outputPath, `${JSON.stringify(buildReplayOutput(file, tables), null, 2)}\n`);
  console.log(`Wrote ${outputPath} after ${Math.round(process.uptime())} s.`);
}

const [seasonPath = '', outputPath = ''] = process.argv.slice(2);
replaySeason(seasonPath, outputPath).then(() => process.exit(0));
