import type { Transaction } from 'firebase-admin/firestore';

import { findUserIdByEmail, setOperatorClaim } from './auth-accounts';
import { collections, operatorsQuery } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { readDocuments } from '../lib/read-document';
import { RequestError } from '../lib/request-error';

/** The read locks another operator's document, so two operators cannot both lose the role concurrently. */
export async function requireOtherOperator(transaction: Transaction, userId: string): Promise<void> {
  const firstOperators = await readDocuments(transaction, operatorsQuery.limit(2));
  if (!firstOperators.some((operator) => operator.id !== userId)) {
    throw new RequestError('failed-precondition', `User ${userId} is the last operator.`, {
      reason: 'last_operator',
    });
  }
}

/**
 * Sets the claim before the document commits, because the app refreshes its token when the document changes.
 * If the commit fails, the claim alone grants nothing.
 */
export async function grantOperatorRole(transaction: Transaction, email: string): Promise<void> {
  const userId = await findUserIdByEmail(email);
  if (userId === null || !(await transaction.get(collections.users.doc(userId))).exists) {
    throw new RequestError('not-found', `No account has completed signup with email ${email}.`, {
      reason: 'account_not_found',
    });
  }
  await setOperatorClaim(userId, true);
  transaction.update(collections.users.doc(userId), { isOperator: true });
}

export async function grantFirstOperator(email: string): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const [operator] = await readDocuments(transaction, operatorsQuery.limit(1));
    if (operator) {
      throw new Error(`Operator ${operator.email} already exists. Grant the role in the operator console.`);
    }
    await grantOperatorRole(transaction, email);
  });
}
