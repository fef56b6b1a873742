import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_ANDROID_BUNDLE_BYTE_COUNT = 7_300_000;
const DEV_SOURCE_PATTERN = /(^|\/)(dev|tests)\//;

function findHermesBundle(platform: 'ios' | 'android'): string {
  const directory = `dist/_expo/static/js/${platform}`;
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} has no Hermes bundle.`);
  return path.join(directory, fileName);
}

function listDevSources(bundlePath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources
    .map((source) => source.replace(process.cwd(), ''))
    .filter((source) => !source.includes('node_modules/') && DEV_SOURCE_PATTERN.test(source));
}

const androidBundlePath = findHermesBundle('android');
const problems = [androidBundlePath, findHermesBundle('ios'), 'functions/lib/index.js'].flatMap(
  (bundlePath) => listDevSources(bundlePath).map((source) => `${bundlePath} contains ${source}.`),
);

const { size } = statSync(androidBundlePath);
const sizeReport = `The Android bundle has ${size} bytes; the limit is ${MAX_ANDROID_BUNDLE_BYTE_COUNT}.`;
if (size > MAX_ANDROID_BUNDLE_BYTE_COUNT) problems.push(sizeReport);

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log(`No production bundle contains dev/ or tests/. ${sizeReport}`);
}
