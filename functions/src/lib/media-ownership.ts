import type { MediaOwner } from '@domain/media/types';
import type { Transaction } from 'firebase-admin/firestore';

import { collections } from './collections';

/** Returns those of `keys` that `owner` owns. Only these may be transferred or deleted on its behalf. */
export async function readOwnedMediaKeys(
  transaction: Transaction,
  keys: string[],
  owner: MediaOwner,
): Promise<string[]> {
  if (keys.length === 0) return [];
  const snapshots = await transaction.getAll(...keys.map((key) => collections.media.doc(key)));
  return snapshots
    .flatMap((snapshot) => snapshot.data() ?? [])
    .filter((media) => media.ownerType === owner.ownerType && media.ownerId === owner.ownerId)
    .map((media) => media.id);
}

export function transferMedia(transaction: Transaction, ownedKeys: string[], newOwner: MediaOwner): void {
  for (const key of ownedKeys) transaction.update(collections.media.doc(key), newOwner);
}
