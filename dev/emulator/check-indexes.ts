import { findMissingIndexes, type Index } from './missing-indexes';
import { EMULATOR_PROJECT_ID, getEmulatorUrl } from './settings';
import indexConfig from '../../firestore.indexes.json';

// The emulator runs any query, but production refuses one whose index is not deployed. This script runs after
// the tests, while the emulator still lists the indexes that their queries used.

type UsageReport = { reports?: { index: Omit<Index, 'collectionGroup'> & { name: string } }[] };

async function fetchUsedIndexes(): Promise<Index[]> {
  const projectPath = `projects/${EMULATOR_PROJECT_ID}`;
  const response = await fetch(
    `${getEmulatorUrl('firestore')}/emulator/v1/${projectPath}:indexUsage?database=${projectPath}/databases/(default)`,
  );
  if (!response.ok)
    throw new Error(`The emulator's index usage report answered with status ${response.status}.`);

  const { reports = [] }: UsageReport = await response.json();
  return reports.map(({ index }) => ({
    collectionGroup: index.name.replace(/.*\/collectionGroups\/(\w+)\/.*/, '$1'),
    queryScope: index.queryScope,
    fields: index.fields.filter((field) => field.fieldPath !== '__name__'),
  }));
}

async function checkIndexes(): Promise<void> {
  const usedIndexes = await fetchUsedIndexes();
  const missingIndexes = findMissingIndexes(usedIndexes, indexConfig);
  if (missingIndexes.length === 0) {
    console.log(`firestore.indexes.json declares all ${usedIndexes.length} indexes that the queries used.`);
    return;
  }
  console.error('firestore.indexes.json lacks these indexes:');
  for (const index of missingIndexes) console.error(`${JSON.stringify(index)},`);
  process.exitCode = 1;
}

void checkIndexes();
