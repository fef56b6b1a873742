import { execFileSync, spawnSync } from 'node:child_process';
import path from 'node:path';

import { quote } from 'shell-quote';

import { runWithEmulators } from '../emulator/run-with-emulators';

type Suite = { directory: string; setupCommands: string[] };

/** Each suite gets its own start of the emulators, so that neither shows the other's data. */
const SUITES: Suite[] = [
  { directory: 'dev/screenshots/demo', setupCommands: ['tsx dev/demo/seed-demo-league.ts'] },
  { directory: 'dev/screenshots/isolated', setupCommands: [] },
];

const [option, outputDirectory, ...playwrightArguments] = process.argv.slice(2);

function buildTestArguments({ directory }: Suite): string[] {
  return ['test', '--config', directory, ...playwrightArguments];
}

function hasSelectedScenarios(suite: Suite): boolean {
  const listArguments = [...buildTestArguments(suite), '--list', '--pass-with-no-tests'];
  return execFileSync('playwright', listArguments, { encoding: 'utf8' }).includes('.capture.ts');
}

function runSuite(suite: Suite): Promise<number> {
  const testCommand = quote(['tsx', 'dev/emulator/run-tests.ts', 'playwright', ...buildTestArguments(suite)]);
  return runWithEmulators(['sh', '-c', [...suite.setupCommands, testCommand].join(' && ')]);
}

async function captureScreenshots(): Promise<number> {
  if (option !== '--output' || !outputDirectory) {
    console.error('Usage: npm run screenshots -- --output DIRECTORY [PLAYWRIGHT_ARGUMENT...]');
    return 1;
  }
  const suites = SUITES.filter(hasSelectedScenarios);
  if (suites.length === 0) {
    console.error(`No scenario matches the arguments: ${quote(playwrightArguments)}`);
    return 1;
  }
  if (spawnSync('npm', ['run', '--silent', 'export:preview'], { stdio: 'inherit' }).status !== 0) return 1;

  process.env.SCREENSHOT_DIRECTORY = path.resolve(outputDirectory);
  const exitCodes: number[] = [];
  for (const suite of suites) exitCodes.push(await runSuite(suite));
  return Math.max(...exitCodes);
}

captureScreenshots().then(process.exit);
