import { FieldValue, type Query } from 'firebase-admin/firestore';

import { PAGE_SIZE, readPages } from './read-pages';
import { collections } from '../lib/collections';
import { firestore, getCollectionGroup } from '../lib/firestore';
import { deleteUserPhotos } from '../lib/media-ownership';

async function deleteAllPhotos(userId: string): Promise<void> {
  const ownedMedia = collections.media.where('ownerType', '==', 'user').where('ownerId', '==', userId);
  for await (const page of readPages(ownedMedia)) {
    const keys = page.map(({ id }) => id);
    await deleteUserPhotos(userId, keys);
  }
}

async function deleteMatches(query: Query<unknown>): Promise<void> {
  for await (const page of readPages(query)) {
    const batch = firestore.batch();
    for (const { ref } of page) batch.delete(ref);
    await batch.commit();
  }
}

async function removeFromArrays(
  collection: Query<unknown>,
  fieldPath: string,
  userId: string,
): Promise<void> {
  const query = collection.where(fieldPath, 'array-contains', userId).select().limit(PAGE_SIZE);
  const updatedCount = await firestore.runTransaction(async (transaction) => {
    const page = await transaction.get(query);
    for (const { ref } of page.docs) transaction.update(ref, fieldPath, FieldValue.arrayRemove(userId));
    return page.size;
  });
  if (updatedCount === PAGE_SIZE) await removeFromArrays(collection, fieldPath, userId);
}

/** Deletes what belongs to the user alone, apart from their memberships and the account's own documents. */
export async function deletePersonalData(userId: string): Promise<void> {
  const collectionsWithUserId: Query<unknown>[] = [
    collections.alerts,
    collections.deviceTokens,
    collections.inquiries,
    collections.rateLimits,
    getCollectionGroup('attendance'),
    getCollectionGroup('likes'),
  ];
  await Promise.all([
    ...collectionsWithUserId.map((collection) => deleteMatches(collection.where('userId', '==', userId))),
    deleteMatches(collections.reports.where('reporterId', '==', userId)),
    deleteMatches(collections.alertRequests.where('actorId', '==', userId)),
    removeFromArrays(collections.alertRequests, 'audience.userIds', userId),
    removeFromArrays(collections.users, 'blockedUserIds', userId),
    collections.alertPrefs.doc(userId).delete(),
    deleteAllPhotos(userId),
  ]);
}
