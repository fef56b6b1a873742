import { setMemberRoleCallable } from '@domain/team/callables';
import { isHeadCoachMembership } from '@domain/team/membership';

import { readApprovedMembership, writeMembership } from './memberships';
import { requireHeadCoach, requireNotHeadCoach } from './preconditions';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { requireStaff } from '../lib/permissions';
import { queueAlert } from '../lib/queue-alert';

export const setMemberRole = implementCallable(setMemberRoleCallable, async (input, caller) => {
  const { teamId, userId, role } = input;
  const isHandover = role === 'head_coach';

  await firestore.runTransaction(async (transaction) => {
    const actor = await requireStaff(transaction, caller, [teamId]);
    const member = await readApprovedMembership(transaction, teamId, userId);
    // The caller of a retried handover is no longer the head coach.
    if (isHandover && isHeadCoachMembership(member)) return;
    requireHeadCoach(actor);
    requireNotHeadCoach(member);
    if (member.role === role) return;

    if (isHandover) writeMembership(transaction, { ...actor, role: 'coach' });
    writeMembership(transaction, { ...member, role });
    queueAlert(transaction, {
      type: 'role_change',
      details: { teamName: member.team.name, role },
      targetId: teamId,
      audience: { kind: 'users', userIds: [userId] },
    });
  });
  return null;
});
