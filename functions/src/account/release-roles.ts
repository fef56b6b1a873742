import { isHandoverRequired } from '@domain/account/deletion';
import { isHeadCoachMembership } from '@domain/team/membership';
import type { Membership } from '@domain/team/types';
import { FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { requireOtherOperator } from './operator-role';
import { collections } from '../lib/collections';
import { readDocuments, readRequiredDocument } from '../lib/read-document';
import { RequestError } from '../lib/request-error';
import { queueJoinDecisionAlert } from '../team/join-decision-alert';
import { writeMembership } from '../team/memberships';

/** Refuses while the head coach's team has other members, and otherwise returns its pending join requests. */
async function prepareTeamArchival(transaction: Transaction, headCoach: Membership): Promise<Membership[]> {
  const team = await readRequiredDocument(transaction, collections.teams.doc(headCoach.teamId));
  if (isHandoverRequired(team)) {
    throw new RequestError(
      'failed-precondition',
      `User ${headCoach.userId} is head_coach of team ${team.id}, which has ${team.memberCount} members.`,
      { reason: 'deletion_requires_handover', values: { teamName: team.name } },
    );
  }
  return readDocuments(
    transaction,
    collections.memberships.where('teamId', '==', team.id).where('status', '==', 'pending'),
  );
}

function deleteMembership(transaction: Transaction, membership: Membership): void {
  transaction.delete(collections.memberships.doc(membership.id));
  if (membership.status !== 'approved') return;
  transaction.update(collections.teams.doc(membership.teamId), {
    memberCount: FieldValue.increment(-1),
    ...(isHeadCoachMembership(membership) && { archivedAt: Timestamp.now() }),
  });
}

/** Ends the user's operator role and memberships, or refuses and changes nothing. */
export async function releaseRoles(transaction: Transaction, userId: string): Promise<void> {
  const userReference = collections.users.doc(userId);
  const isOperator = (await transaction.get(userReference)).data()?.isOperator === true;
  if (isOperator) await requireOtherOperator(transaction, userId);
  const memberships = await readDocuments(transaction, collections.memberships.where('userId', '==', userId));
  const joinRequests = await Promise.all(
    memberships.filter(isHeadCoachMembership).map((headCoach) => prepareTeamArchival(transaction, headCoach)),
  );

  if (isOperator) transaction.update(userReference, { isOperator: false });
  for (const membership of memberships) deleteMembership(transaction, membership);
  for (const joinRequest of joinRequests.flat()) {
    const rejectedRequest: Membership = { ...joinRequest, status: 'rejected', message: null };
    writeMembership(transaction, rejectedRequest);
    queueJoinDecisionAlert(transaction, rejectedRequest);
  }
}
