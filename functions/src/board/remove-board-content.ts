import { removeBoardContentCallable } from '@domain/board/callables';
import type { ContentTarget } from '@domain/board/types';
import type { Transaction } from 'firebase-admin/firestore';

import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { requireOperator } from '../lib/permissions';
import { readDocuments, readRequiredDocument } from '../lib/read-document';

/** Reports past this count stay in the queue, where the next removal closes them. */
const MAX_CLOSED_REPORT_COUNT = 200;

/** Soft-deletes the post or deletes the comment, and closes its open reports. Safe to repeat. */
export async function removeContent(
  transaction: Transaction,
  { postId, commentId }: ContentTarget,
): Promise<void> {
  const postReference = collections.posts.doc(postId);
  await readRequiredDocument(transaction, postReference);
  const openReports = await readDocuments(
    transaction,
    collections.reports
      .where('postId', '==', postId)
      .where('commentId', '==', commentId)
      .where('status', '==', 'open')
      .limit(MAX_CLOSED_REPORT_COUNT),
  );

  if (commentId === null) transaction.update(postReference, { deleted: true });
  else transaction.delete(collections.comments(postId).doc(commentId));
  for (const { id } of openReports) transaction.update(collections.reports.doc(id), { status: 'removed' });
}

export const removeBoardContent = implementCallable(removeBoardContentCallable, (target, caller) =>
  firestore.runTransaction(async (transaction) => {
    await requireOperator(transaction, caller);
    await removeContent(transaction, target);
    return null;
  }),
);
