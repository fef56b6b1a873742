import { buildMembershipId, isStaffMembership } from '@domain/team/membership';
import type { Membership } from '@domain/team/types';
import type { Transaction } from 'firebase-admin/firestore';

import { collections } from './collections';
import { readExistingDocuments } from './read-document';

/** Omits the memberships that do not exist. */
export function readMemberships(
  transaction: Transaction,
  keys: Pick<Membership, 'teamId' | 'userId'>[],
): Promise<Membership[]> {
  return readExistingDocuments(
    transaction,
    keys.map(({ teamId, userId }) => collections.memberships.doc(buildMembershipId(teamId, userId))),
  );
}

/** The user's staff membership in the first of `teamIds` in which they have one. */
export async function findStaffMembership(
  transaction: Transaction,
  userId: string,
  teamIds: string[],
): Promise<Membership | undefined> {
  const keys = teamIds.map((teamId) => ({ teamId, userId }));
  return (await readMemberships(transaction, keys)).find(isStaffMembership);
}
