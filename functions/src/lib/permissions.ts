import type { Membership } from '@domain/team/types';
import type { Transaction } from 'firebase-admin/firestore';

import { collections } from './collections';
import type { Caller } from './implement-callable';
import { findStaffMembership } from './read-memberships';
import { RequestError } from './request-error';

/** Checks the user document as well as the claim, because a revoked claim stays in a token for up to an hour. */
async function isOperator(transaction: Transaction, caller: Caller): Promise<boolean> {
  if (caller.token.is_operator !== true) return false;
  const user = (await transaction.get(collections.users.doc(caller.uid))).data();
  return user?.isOperator === true;
}

export async function requireOperator(transaction: Transaction, caller: Caller): Promise<void> {
  if (!(await isOperator(transaction, caller))) {
    throw new RequestError('permission-denied', `User ${caller.uid} is not an operator.`, {
      reason: 'operator_required',
    });
  }
}

/** Returns the caller's staff membership in one of `teamIds`. */
export async function requireStaff(
  transaction: Transaction,
  caller: Caller,
  teamIds: string[],
): Promise<Membership> {
  const membership = await findStaffMembership(transaction, caller.uid, teamIds);
  if (!membership) {
    throw new RequestError(
      'permission-denied',
      `User ${caller.uid} is not staff of team ${teamIds.join(' or ')}.`,
      { reason: 'staff_required' },
    );
  }
  return membership;
}
