import { findMissingIndexes, type Index } from './missing-indexes';
import { EMULATOR_PROJECT_ID, getEmulatorUrl } from './settings';
import indexConfig from '../../firestore.indexes.json';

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

/**
 * Prints the indexes that queries have used since the emulator started and firestore.indexes.json lacks, and
 * returns whether there are none. The emulator runs such a query, but production refuses it.
 */
export async function checkIndexes(): Promise<boolean> {
  const usedIndexes = await fetchUsedIndexes();
  const missingIndexes = findMissingIndexes(usedIndexes, indexConfig);
  console.log(
    `Queries used ${usedIndexes.length} indexes; firestore.indexes.json lacks ${missingIndexes.length}.`,
  );
  for (const index of missingIndexes) console.log(`${JSON.stringify(index)},`);
  return missingIndexes.length === 0;
}
