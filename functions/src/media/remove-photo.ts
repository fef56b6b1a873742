import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { deleteMedia, isMediaOwner } from '../lib/media-ownership';
import { RequestError } from '../lib/request-error';

/** Succeeds for an unknown key, so that a removal can be retried. */
export async function removePhoto(userId: string, key: string): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const media = (await transaction.get(collections.media.doc(key))).data();
    if (!media) return;
    if (!isMediaOwner(media, { ownerType: 'user', ownerId: userId })) {
      throw new RequestError('permission-denied', `User ${userId} does not own media ${key}.`, {
        reason: 'permission_denied',
      });
    }
    deleteMedia(transaction, [media]);
  });
}
