import type { DocumentData, FieldPath, Query } from 'firebase-admin/firestore';

import { splitIntoChunks } from '../lib/split-into-chunks';

const MAX_IN_FILTER_VALUE_COUNT = 30;

/** An `in` query for any number of `values`. */
export async function readDocumentsWhereIn<Model, Fields extends DocumentData>(
  query: Query<Model, Fields>,
  field: (keyof Model & string) | FieldPath,
  values: string[],
): Promise<Model[]> {
  const snapshots = await Promise.all(
    splitIntoChunks(values, MAX_IN_FILTER_VALUE_COUNT).map((chunk) => query.where(field, 'in', chunk).get()),
  );
  return snapshots.flatMap((snapshot) => snapshot.docs.map((document) => document.data()));
}
