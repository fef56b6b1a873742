import { setUserSuspensionCallable } from '@domain/board/callables';
import { Timestamp } from 'firebase-admin/firestore';

import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { requireOperator } from '../lib/permissions';
import { readRequiredDocument } from '../lib/read-document';
import { RequestError } from '../lib/request-error';

export const setUserSuspension = implementCallable(setUserSuspensionCallable, (input, caller) =>
  firestore.runTransaction(async (transaction) => {
    await requireOperator(transaction, caller);
    const userReference = collections.users.doc(input.userId);
    const user = await readRequiredDocument(transaction, userReference);
    if (input.isSuspended === (user.suspendedAt !== null)) return null;
    if (input.isSuspended && user.isOperator) {
      throw new RequestError('failed-precondition', `User ${user.id} is an operator.`, {
        reason: 'operator_not_suspendable',
      });
    }

    transaction.update(userReference, { suspendedAt: input.isSuspended ? Timestamp.now() : null });
    return null;
  }),
);
