import { isDeepStrictEqual } from 'node:util';

import type { Transaction } from 'firebase-admin/firestore';

import type { Collection } from '../lib/firestore';

// Firestore refuses a commit over 10 MiB, and its emulator over 4 MiB. This leaves room for the two tables.
const MAX_COMMIT_BYTE_COUNT = 2_000_000;

type DocumentChange = { byteCount: number; apply(transaction: Transaction): void };

/** The deletions and writes that turn `storedModels` into `rebuiltModels`. */
export function listDocumentChanges<Model extends { id: string }>(
  collection: Collection<Model>,
  storedModels: Model[],
  rebuiltModels: Model[],
): DocumentChange[] {
  const storedModelsById = new Map(storedModels.map((model) => [model.id, model]));
  const rebuiltIds = new Set(rebuiltModels.map((model) => model.id));
  const deletions = storedModels
    .filter(({ id }) => !rebuiltIds.has(id))
    .map(({ id }): DocumentChange => ({
      byteCount: 0,
      apply: (transaction) => transaction.delete(collection.doc(id)),
    }));
  const writes = rebuiltModels
    .filter((model) => !isDeepStrictEqual(model, storedModelsById.get(model.id)))
    .map((model): DocumentChange => ({
      byteCount: Buffer.byteLength(JSON.stringify(model)),
      apply: (transaction) => transaction.set(collection.doc(model.id), model),
    }));
  return [...deletions, ...writes];
}

/** Applies as many of `changes` as fit in one commit, and returns the number that remain. */
export function applyDocumentChanges(transaction: Transaction, changes: DocumentChange[]): number {
  let byteCount = 0;
  for (const [index, change] of changes.entries()) {
    byteCount += change.byteCount;
    if (byteCount > MAX_COMMIT_BYTE_COUNT) return changes.length - index;
    change.apply(transaction);
  }
  return 0;
}
