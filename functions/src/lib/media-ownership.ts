import type { Media, MediaOwner } from '@domain/media/types';
import type { Transaction } from 'firebase-admin/firestore';

import { collections } from './collections';
import { firestore } from './firestore';
import { deleteMediaBytes } from './media-bytes';
import { readExistingDocuments } from './read-document';

export function isMediaOwner(media: Media, owner: MediaOwner): boolean {
  return media.ownerType === owner.ownerType && media.ownerId === owner.ownerId;
}

/** Returns the media among `keys` that `owner` owns. Only these may be transferred or deleted on its behalf. */
export async function readOwnedMedia(
  transaction: Transaction,
  keys: string[],
  owner: MediaOwner,
): Promise<Media[]> {
  const references = [...new Set(keys)].map((key) => collections.media.doc(key));
  return (await readExistingDocuments(transaction, references)).filter((media) => isMediaOwner(media, owner));
}

export function transferMedia(transaction: Transaction, ownedMedia: Media[], newOwner: MediaOwner): void {
  for (const media of ownedMedia) transaction.update(collections.media.doc(media.id), newOwner);
}

export function deleteMedia(transaction: Transaction, ownedMedia: Media[]): void {
  for (const media of ownedMedia) {
    deleteMediaBytes(transaction, media);
    transaction.delete(collections.media.doc(media.id));
  }
}

/** Does nothing unless the user owns `key`. The rules cannot check that for the keys in a profile or a post. */
export async function deleteUserPhoto(transaction: Transaction, userId: string, key: string): Promise<void> {
  deleteMedia(transaction, await readOwnedMedia(transaction, [key], { ownerType: 'user', ownerId: userId }));
}

/** Uses one transaction a photo, because deleted bytes count toward a transaction's 10 MiB limit. */
export async function deleteUserPhotos(userId: string, keys: string[]): Promise<void> {
  await Promise.all(
    [...new Set(keys)].map((key) =>
      firestore.runTransaction((transaction) => deleteUserPhoto(transaction, userId, key)),
    ),
  );
}
