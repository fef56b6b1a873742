import { requestToJoinTeamCallable } from '@domain/team/callables';
import type { Membership } from '@domain/team/types';

import { buildPendingMembership, readMembership, writeMembership } from './memberships';
import { enforceMembershipLimit, requireActiveTeam } from './preconditions';
import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { queueAlert } from '../lib/queue-alert';
import { enforceRateLimit } from '../lib/rate-limit';
import { readRequiredDocument } from '../lib/read-document';
import { RequestError } from '../lib/request-error';

function requireEndedMembership({ id, status }: Membership): void {
  if (status === 'approved' || status === 'pending') {
    throw new RequestError(
      'already-exists',
      `Membership ${id} has status ${status}; expected rejected or left.`,
      { reason: status === 'approved' ? 'already_member' : 'join_request_pending' },
    );
  }
}

export const requestToJoinTeam = implementCallable(requestToJoinTeamCallable, async (input, caller) => {
  const { teamId, jersey, message } = input;
  await enforceRateLimit(caller.uid, 'requestToJoinTeam');

  await firestore.runTransaction(async (transaction) => {
    const team = await readRequiredDocument(transaction, collections.teams.doc(teamId));
    requireActiveTeam(team);
    const previous = await readMembership(transaction, teamId, caller.uid);
    const isRetry =
      previous?.status === 'pending' && previous.jersey === jersey && previous.message === message;
    if (isRetry) return;
    if (previous) requireEndedMembership(previous);
    const profile = await readRequiredDocument(transaction, collections.profiles.doc(caller.uid));
    await enforceMembershipLimit(transaction, caller.uid);

    writeMembership(transaction, {
      ...buildPendingMembership(team, profile),
      jersey,
      message,
      leftAt: previous?.leftAt ?? null,
    });
    queueAlert(transaction, {
      type: 'join_request',
      details: { teamName: team.name },
      targetId: teamId,
      audience: { kind: 'teamStaff', teamIds: [teamId] },
      actorId: caller.uid,
    });
  });
  return null;
});
