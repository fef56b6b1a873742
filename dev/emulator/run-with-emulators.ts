import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';

import { quote } from 'shell-quote';

import { EMULATOR_PROJECT_ID } from './settings';

const PREREQUISITES = [
  { command: 'java', message: 'Java 17 or later is required: "java" is not on PATH.' },
  {
    command: 'firebase',
    message: 'The Firebase CLI is required: run "npm install --global firebase-tools@14".',
  },
];

const EMULATOR_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NODE_OPTIONS: `--require "${require.resolve('./silence-debug-logs.js')}"`,
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  // The emulator forks one process for each simultaneous run of a function, up to 50 by default.
  FUNCTIONS_EMULATOR_PARALLEL: '2',
};

function isOnPath(command: string): boolean {
  return spawnSync('sh', ['-c', `command -v ${command}`]).status === 0;
}

/** Builds the dev functions, runs `command` while the three emulators are up, and returns its exit code. */
export async function runWithEmulators(command: string[], emulatorOptions: string[] = []): Promise<number> {
  const missingPrerequisite = PREREQUISITES.find((prerequisite) => !isOnPath(prerequisite.command));
  if (missingPrerequisite) {
    console.error(missingPrerequisite.message);
    return 1;
  }
  if (spawnSync('npm', ['run', '--silent', 'build:dev-functions'], { stdio: 'inherit' }).status !== 0)
    return 1;

  const projectOptions = ['--config', 'firebase.dev.json', '--project', EMULATOR_PROJECT_ID];
  const emulators = spawn(
    'firebase',
    ['emulators:exec', ...projectOptions, '--log-verbosity', 'QUIET', ...emulatorOptions, quote(command)],
    {
      stdio: 'inherit',
      env: { ...EMULATOR_ENVIRONMENT, ...process.env },
    },
  );
  // Ctrl-C reaches the whole process group. This process waits until the emulators have shut down.
  process.on('SIGINT', () => undefined);
  const [exitCode] = await once(emulators, 'exit');
  return exitCode ?? 1;
}
