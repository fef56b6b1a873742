import type { Comment, Post, PrivateComment } from '@domain/board/types';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { TRIGGER_OPTIONS } from '../lib/function-options';
import { queueAlert } from '../lib/queue-alert';
import { readDocuments } from '../lib/read-document';
import { readMemberships } from '../lib/read-memberships';

/** The authors of this many preceding comments are alerted, besides the post's author. */
const PRECEDING_COMMENT_COUNT = 20;

async function readParticipantIds(
  transaction: Transaction,
  post: Post,
  comment: Comment | PrivateComment,
): Promise<string[]> {
  if ('readerIds' in comment) return comment.readerIds;
  const precedingComments = await readDocuments(
    transaction,
    collections
      .comments(post.id)
      .where('createdAt', '<', Timestamp.fromMillis(comment.createdAt))
      .orderBy('createdAt', 'desc')
      .limit(PRECEDING_COMMENT_COUNT),
  );
  return [...new Set([post, ...precedingComments].flatMap((text) => text.authorId ?? []))];
}

/** Omits users who have left the post's team. Alert delivery omits those who block the commenter. */
async function readRecipientIds(transaction: Transaction, post: Post, comment: Comment): Promise<string[]> {
  const participantIds = await readParticipantIds(transaction, post, comment);
  const userIds = participantIds.filter((userId) => userId !== comment.authorId);
  const { teamId } = post;
  if (teamId === null) return userIds;

  const membershipKeys = userIds.map((userId) => ({ teamId, userId }));
  const memberships = await readMemberships(transaction, membershipKeys);
  return memberships.filter(({ status }) => status === 'approved').map(({ userId }) => userId);
}

export async function queueCommentAlert(
  postId: string,
  collectionName: 'comments' | 'privateComments',
  commentId: string,
): Promise<void> {
  // Read outside the transaction, whose lock on the post would delay its counters.
  const post = (await collections.posts.doc(postId).get()).data();
  const comment = (await collections[collectionName](postId).doc(commentId).get()).data();
  if (!post || post.deleted || !comment?.authorId) return;
  const actorId = comment.authorId;

  await firestore.runTransaction(async (transaction) => {
    const userIds = await readRecipientIds(transaction, post, comment);
    if (userIds.length === 0) return;

    queueAlert(
      transaction,
      {
        type: 'new_comment',
        details: { postTitle: post.title },
        targetId: postId,
        actorId,
        audience: { kind: 'users', userIds },
      },
      `${postId}_${collectionName}_${commentId}`,
    );
  });
}

export const queuePublicCommentAlert = onDocumentCreated(
  { ...TRIGGER_OPTIONS, document: 'posts/{postId}/comments/{commentId}' },
  ({ params }) => queueCommentAlert(params.postId, 'comments', params.commentId),
);

export const queuePrivateCommentAlert = onDocumentCreated(
  { ...TRIGGER_OPTIONS, document: 'posts/{postId}/privateComments/{commentId}' },
  ({ params }) => queueCommentAlert(params.postId, 'privateComments', params.commentId),
);
