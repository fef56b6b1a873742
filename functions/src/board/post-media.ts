import type { Post } from '@domain/board/types';
import { FUNCTIONS_REGION } from '@domain/callable';
import { onDocumentUpdated } from 'firebase-functions/firestore';

import { firestore, type Stored } from '../lib/firestore';
import { deleteMedia, readOwnedMedia } from '../lib/media-ownership';

function listVisibleMediaKeys({ deleted, photoKeys, thumbnailKey }: Stored<Post>): string[] {
  return deleted ? [] : photoKeys.concat(thumbnailKey ?? []);
}

/** Deletes the photos that an edit or a soft deletion took out of a post. */
export const deleteRemovedPostMedia = onDocumentUpdated(
  { document: 'posts/{postId}', region: FUNCTIONS_REGION, retry: true },
  async ({ data: change }) => {
    if (!change) return;
    const previousPost = change.before.data() as Stored<Post>;
    const remainingKeys = listVisibleMediaKeys(change.after.data() as Stored<Post>);
    const removedKeys = listVisibleMediaKeys(previousPost).filter((key) => !remainingKeys.includes(key));
    const ownerId = previousPost.authorId;
    if (removedKeys.length === 0 || ownerId === null) return;

    // The rules cannot check ownership of a key, so a post may list media that is not its author's.
    await firestore.runTransaction(async (transaction) => {
      deleteMedia(
        transaction,
        await readOwnedMedia(transaction, removedKeys, { ownerType: 'user', ownerId }),
      );
    });
  },
);
