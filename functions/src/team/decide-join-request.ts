import { decideJoinRequestCallable } from '@domain/team/callables';
import type { Membership } from '@domain/team/types';
import type { Transaction } from 'firebase-admin/firestore';

import { queueJoinDecisionAlert } from './join-decision-alert';
import { readMembership, writeMembership } from './memberships';
import { enforceMemberLimit, requireAvailableJersey } from './preconditions';
import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { requireStaff } from '../lib/permissions';
import { readRequiredDocument } from '../lib/read-document';
import { RequestError } from '../lib/request-error';

async function addTeamMember(transaction: Transaction, membership: Membership): Promise<void> {
  const teamReference = collections.teams.doc(membership.teamId);
  const team = await readRequiredDocument(transaction, teamReference);
  enforceMemberLimit(team);
  await requireAvailableJersey(transaction, membership);
  transaction.update(teamReference, { memberCount: team.memberCount + 1 });
}

export const decideJoinRequest = implementCallable(decideJoinRequestCallable, async (input, caller) => {
  const { teamId, userId, isApproved } = input;
  const status = isApproved ? 'approved' : 'rejected';

  await firestore.runTransaction(async (transaction) => {
    await requireStaff(transaction, caller, [teamId]);
    const request = await readMembership(transaction, teamId, userId);
    const isRetry = request?.status === status && request.decidedBy === caller.uid;
    if (isRetry) return;
    if (request?.status !== 'pending') {
      throw new RequestError(
        'failed-precondition',
        `User ${userId} has no pending request for team ${teamId}.`,
        { reason: 'join_request_closed' },
      );
    }

    const { jersey = request.jersey } = input;
    const membership: Membership = { ...request, status, jersey, message: null, decidedBy: caller.uid };
    if (isApproved) await addTeamMember(transaction, membership);
    writeMembership(transaction, membership);
    queueJoinDecisionAlert(transaction, membership);
  });
  return null;
});
