import { endMembershipCallable } from '@domain/team/callables';
import { canRemoveMember } from '@domain/team/membership';
import type { Membership } from '@domain/team/types';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { readMembership, writeMembership } from './memberships';
import { requireNotHeadCoach } from './preconditions';
import { findUpcomingAttendance } from './upcoming-attendance';
import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { requireStaff } from '../lib/permissions';
import { RequestError } from '../lib/request-error';

async function recordDeparture(transaction: Transaction, member: Membership): Promise<void> {
  for (const reference of await findUpcomingAttendance(transaction, member)) transaction.delete(reference);
  writeMembership(transaction, { ...member, status: 'left', role: 'player', leftAt: Date.now() });
  transaction.update(collections.teams.doc(member.teamId), { memberCount: FieldValue.increment(-1) });
}

async function endOwnMembership(transaction: Transaction, teamId: string, userId: string): Promise<void> {
  const membership = await readMembership(transaction, teamId, userId);
  if (membership?.status === 'pending') {
    // `leftAt` is unchanged, because a withdrawn request must not make the user eligible for past games.
    writeMembership(transaction, { ...membership, status: 'left', message: null });
  } else if (membership?.status === 'approved') {
    requireNotHeadCoach(membership);
    await recordDeparture(transaction, membership);
  }
}

async function removeMember(transaction: Transaction, actor: Membership, userId: string): Promise<void> {
  const member = await readMembership(transaction, actor.teamId, userId);
  if (member?.status !== 'approved') return;
  if (!canRemoveMember(actor, member)) {
    throw new RequestError('permission-denied', `Role ${actor.role} cannot remove role ${member.role}.`, {
      reason: 'head_coach_required',
    });
  }
  await recordDeparture(transaction, member);
}

/** Succeeds for a membership that has already ended, so that the call can be retried. */
export const endMembership = implementCallable(endMembershipCallable, async ({ teamId, userId }, caller) => {
  await firestore.runTransaction(async (transaction) => {
    if (userId === caller.uid) await endOwnMembership(transaction, teamId, userId);
    else await removeMember(transaction, await requireStaff(transaction, caller, [teamId]), userId);
  });
  return null;
});
