import { randomUUID } from 'node:crypto';

import type { Query } from 'firebase-admin/firestore';

// Every test, and every retry of one, uses the same database.

/** A name that matches one row of a list that all users share. */
export function buildUniqueName(prefix: string): string {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

/** Empties a shared list. Only one file may write to that list, and its tests must not run in parallel. */
export async function deleteDocuments(query: Query): Promise<void> {
  await Promise.all((await query.get()).docs.map((snapshot) => snapshot.ref.delete()));
}
