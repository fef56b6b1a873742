import { FieldValue } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { TRIGGER_OPTIONS } from '../lib/function-options';

const COUNTERS = {
  likeCount: { itemCollection: 'likes', markerCollection: 'countedLikes' },
  commentCount: { itemCollection: 'comments', markerCollection: 'countedComments' },
};

/**
 * Makes the post's counter include `itemId` exactly when that like or comment exists. A server-only marker
 * records that the item is counted, so repeated and reordered runs change nothing. The post is not read, so
 * simultaneous runs do not contend for it.
 */
export async function syncPostCounter(
  postId: string,
  counterName: keyof typeof COUNTERS,
  itemId: string,
): Promise<void> {
  const postReference = collections.posts.doc(postId);
  const itemReference = postReference.collection(COUNTERS[counterName].itemCollection).doc(itemId);
  const markerReference = postReference.collection(COUNTERS[counterName].markerCollection).doc(itemId);

  await firestore.runTransaction(async (transaction) => {
    const [item, marker] = await transaction.getAll(itemReference, markerReference);
    const delta = Number(item?.exists) - Number(marker?.exists);
    if (delta === 0) return;

    if (delta > 0) transaction.create(markerReference, {});
    else transaction.delete(markerReference);
    transaction.update(postReference, counterName, FieldValue.increment(delta));
  });
}

export const countPostLikes = onDocumentWritten(
  { ...TRIGGER_OPTIONS, document: 'posts/{postId}/likes/{userId}' },
  ({ params }) => syncPostCounter(params.postId, 'likeCount', params.userId),
);

export const countPostComments = onDocumentWritten(
  { ...TRIGGER_OPTIONS, document: 'posts/{postId}/comments/{commentId}' },
  ({ params }) => syncPostCounter(params.postId, 'commentCount', params.commentId),
);
