import { documentId, query, serverTimestamp, where } from 'firebase/firestore';

import {
  commitWrites,
  createDocumentIfMissing,
  fetchCount,
  fetchDocument,
  getCollection,
  getDocumentReference,
} from '@/lib/firestore';
import type { Like } from '@domain/board/types';

export type LikeSummary = { isLiked: boolean; otherLikeCount: number };

/**
 * Counts the other users' likes. The post's `likeCount` follows a like after a delay, so it does not tell
 * whether it includes the user's own.
 */
export async function fetchLikeSummary(postId: string, userId: string): Promise<LikeSummary> {
  const [ownLike, otherLikeCount] = await Promise.all([
    fetchDocument<Like>(`posts/${postId}/likes/${userId}`),
    fetchCount(query(getCollection(`posts/${postId}/likes`), where(documentId(), '!=', userId))),
  ]);
  return { isLiked: ownLike !== null, otherLikeCount };
}

export function setLike(postId: string, userId: string, isLiked: boolean): Promise<void> {
  const path = `posts/${postId}/likes/${userId}`;
  return isLiked
    ? createDocumentIfMissing(path, { userId, createdAt: serverTimestamp() })
    : commitWrites((transaction) => transaction.delete(getDocumentReference(path)));
}
