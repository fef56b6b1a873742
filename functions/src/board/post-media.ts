import type { Post } from '@domain/board/types';
import { onDocumentUpdated } from 'firebase-functions/firestore';

import type { Stored } from '../lib/firestore';
import { TRIGGER_OPTIONS } from '../lib/function-options';
import { deleteUserPhotos } from '../lib/media-ownership';

function listVisibleMediaKeys({ deleted, photoKeys, thumbnailKey }: Stored<Post>): string[] {
  return deleted ? [] : photoKeys.concat(thumbnailKey ?? []);
}

/** Deletes the photos that an edit or a soft deletion took out of a post. */
export const deleteRemovedPostMedia = onDocumentUpdated(
  { ...TRIGGER_OPTIONS, document: 'posts/{postId}' },
  async ({ data: change }) => {
    if (!change) return;
    const previousPost = change.before.data() as Stored<Post>;
    const remainingKeys = listVisibleMediaKeys(change.after.data() as Stored<Post>);
    const removedKeys = listVisibleMediaKeys(previousPost).filter((key) => !remainingKeys.includes(key));
    if (previousPost.authorId !== null) await deleteUserPhotos(previousPost.authorId, removedKeys);
  },
);
