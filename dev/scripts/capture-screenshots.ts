import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { quote } from 'shell-quote';

import { runWithEmulators } from '../emulator/run-with-emulators';

async function captureScreenshots(): Promise<number> {
  const [option, outputDirectory, ...playwrightArguments] = process.argv.slice(2);
  if (option !== '--output' || !outputDirectory) {
    console.error('Usage: npm run screenshots -- --output DIRECTORY [PLAYWRIGHT_ARGUMENT...]');
    return 1;
  }
  if (spawnSync('npm', ['run', '--silent', 'export:preview'], { stdio: 'inherit' }).status !== 0) return 1;

  process.env.SCREENSHOT_DIRECTORY = path.resolve(outputDirectory);
  const captureCommand = quote(['playwright', 'test', '--config', 'dev/screenshots', ...playwrightArguments]);
  return runWithEmulators([
    'sh',
    '-c',
    `tsx dev/demo/seed-demo-league.ts && tsx dev/emulator/run-tests.ts ${captureCommand}`,
  ]);
}

captureScreenshots().then(process.exit);
