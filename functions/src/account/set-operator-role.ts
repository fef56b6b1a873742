import { setOperatorRoleCallable } from '@domain/account/callables';
import type { Transaction } from 'firebase-admin/firestore';

import { setOperatorClaim } from './auth-accounts';
import { grantOperatorRole, requireOtherOperator } from './operator-role';
import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { requireOperator } from '../lib/permissions';
import { readRequiredDocument } from '../lib/read-document';

async function revokeOperatorRole(transaction: Transaction, userId: string): Promise<void> {
  const reference = collections.users.doc(userId);
  await readRequiredDocument(transaction, reference);
  await requireOtherOperator(transaction, userId);
  transaction.update(reference, { isOperator: false });
}

export const setOperatorRole = implementCallable(setOperatorRoleCallable, async (change, caller) => {
  await firestore.runTransaction(async (transaction) => {
    await requireOperator(transaction, caller);
    if (change.isOperator) await grantOperatorRole(transaction, change.email);
    else await revokeOperatorRole(transaction, change.userId);
  });
  // After the commit: a revocation that loses a race must leave the last operator's claim in place.
  if (!change.isOperator) await setOperatorClaim(change.userId, false);
  return null;
});
