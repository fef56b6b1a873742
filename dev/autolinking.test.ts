import { execFileSync } from 'node:child_process';
import path from 'node:path';

function listNativeModules(projectDirectory: string): string[] {
  const output = execFileSync('npx', ['--no-install', 'expo-modules-autolinking', 'search', '--json'], {
    cwd: projectDirectory,
    encoding: 'utf8',
  });
  return Object.keys(JSON.parse(output)).sort();
}

// Autolinking follows a project's dependencies, and dev/package.json has only `searchPaths`.
it('links the same native modules in the development build as in production', () => {
  const expectedModules = listNativeModules(path.dirname(__dirname));

  const modules = listNativeModules(__dirname);

  expect(modules).toContain('expo-dev-client');
  expect(modules).toEqual(expectedModules);
});
