import type { Membership } from '@domain/team/types';
import type { Transaction } from 'firebase-admin/firestore';

import { queueAlert } from '../lib/queue-alert';

/** `membership` has the status after the decision. */
export function queueJoinDecisionAlert(transaction: Transaction, membership: Membership): void {
  queueAlert(transaction, {
    type: 'join_decision',
    details: { teamName: membership.team.name, isApproved: membership.status === 'approved' },
    targetId: membership.teamId,
    audience: { kind: 'users', userIds: [membership.userId] },
  });
}
