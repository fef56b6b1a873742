import { limit, orderBy, query, type QueryConstraint, where } from 'firebase/firestore';

import { commitWrites, getCollection, getDocumentReference, watchDocuments } from '@/lib/firestore';
import type { LiveSource } from '@/lib/use-live-query';
import type { Profile } from '@domain/account/types';
import type { Comment, PrivateComment } from '@domain/board/types';

import { createAuthoredText, editAuthoredText } from './authored-text';

/** A post's public comments or, with `readerIds`, the private ones between its seller and one buyer. */
export type CommentThread = { postId: string; readerIds?: [sellerId: string, buyerId: string] };

function getThreadPath({ postId, readerIds }: CommentThread): string {
  return `posts/${postId}/${readerIds ? 'privateComments' : 'comments'}`;
}

function watchNewestComments<Model>(
  path: string,
  conditions: QueryConstraint[],
  commentLimit: number,
): LiveSource<Model[]> {
  return watchDocuments(
    query(getCollection(path), ...conditions, orderBy('createdAt', 'desc'), limit(commentLimit)),
  );
}

export function watchComments(thread: CommentThread, commentLimit: number): LiveSource<Comment[]> {
  const conditions = thread.readerIds ? [where('readerIds', '==', thread.readerIds)] : [];
  return watchNewestComments(getThreadPath(thread), conditions, commentLimit);
}

/** The private comments of every thread on the post that `userId` takes part in. */
export function watchPrivateComments(
  postId: string,
  userId: string,
  commentLimit: number,
): LiveSource<PrivateComment[]> {
  const conditions = [where('readerIds', 'array-contains', userId)];
  return watchNewestComments(`posts/${postId}/privateComments`, conditions, commentLimit);
}

export function createComment(
  thread: CommentThread,
  commentId: string,
  author: Profile,
  body: string,
): Promise<void> {
  const initialFields = thread.readerIds ? { readerIds: thread.readerIds } : {};
  return createAuthoredText(`${getThreadPath(thread)}/${commentId}`, author, { body }, initialFields);
}

export function editComment(thread: CommentThread, commentId: string, body: string): Promise<void> {
  return editAuthoredText(`${getThreadPath(thread)}/${commentId}`, { body });
}

export function deleteOwnComment(thread: CommentThread, commentId: string): Promise<void> {
  return commitWrites((transaction) =>
    transaction.delete(getDocumentReference(`${getThreadPath(thread)}/${commentId}`)),
  );
}
