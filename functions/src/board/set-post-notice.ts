import { setPostNoticeCallable } from '@domain/board/callables';

import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { requireOperator, requireStaff } from '../lib/permissions';
import { readRequiredDocument } from '../lib/read-document';
import { RequestError } from '../lib/request-error';

export const setPostNotice = implementCallable(setPostNoticeCallable, ({ postId, isNotice }, caller) =>
  firestore.runTransaction(async (transaction) => {
    const postReference = collections.posts.doc(postId);
    const post = await readRequiredDocument(transaction, postReference);
    if (post.teamId === null) await requireOperator(transaction, caller);
    else await requireStaff(transaction, caller, [post.teamId]);

    if (post.deleted)
      throw new RequestError('not-found', `Post ${postId} is deleted.`, { reason: 'not_found' });
    if (post.board === 'market') {
      throw new RequestError(
        'failed-precondition',
        `Post ${postId} is on the market, which has no notices.`,
        { reason: 'market_notice_not_allowed' },
      );
    }
    transaction.update(postReference, { isNotice });
    return null;
  }),
);
