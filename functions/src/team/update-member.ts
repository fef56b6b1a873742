import { updateMemberCallable } from '@domain/team/callables';

import { readApprovedMembership, writeMembership } from './memberships';
import { requireAvailableJersey } from './preconditions';
import { findUpcomingAttendance } from './upcoming-attendance';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { requireStaff } from '../lib/permissions';

export const updateMember = implementCallable(updateMemberCallable, async (input, caller) => {
  const { teamId, userId, jersey, position } = input;

  await firestore.runTransaction(async (transaction) => {
    await requireStaff(transaction, caller, [teamId]);
    const member = await readApprovedMembership(transaction, teamId, userId);
    await requireAvailableJersey(transaction, input);
    if (position !== member.position) {
      for (const reference of await findUpcomingAttendance(transaction, member)) {
        transaction.update(reference, { position });
      }
    }
    writeMembership(transaction, { ...member, jersey, position });
  });
  return null;
});
