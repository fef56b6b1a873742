import { replyToInquiryCallable } from '@domain/inquiry/callables';
import { Timestamp } from 'firebase-admin/firestore';

import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { requireOperator } from '../lib/permissions';
import { queueAlert } from '../lib/queue-alert';
import { readRequiredDocument } from '../lib/read-document';
import { RequestError } from '../lib/request-error';

export const replyToInquiry = implementCallable(replyToInquiryCallable, ({ inquiryId, reply }, caller) =>
  firestore.runTransaction(async (transaction) => {
    await requireOperator(transaction, caller);
    const reference = collections.inquiries.doc(inquiryId);
    const inquiry = await readRequiredDocument(transaction, reference);

    const isRetry = inquiry.reply === reply;
    if (isRetry) return null;
    if (inquiry.status !== 'open') {
      throw new RequestError(
        'failed-precondition',
        `Inquiry ${inquiryId} has status ${inquiry.status}; expected open.`,
        { reason: 'inquiry_already_answered' },
      );
    }

    transaction.update(reference, { reply, status: 'answered', answeredAt: Timestamp.now() });
    queueAlert(transaction, {
      type: 'inquiry_reply',
      details: null,
      targetId: inquiryId,
      audience: { kind: 'users', userIds: [inquiry.userId] },
    });
    return null;
  }),
);
