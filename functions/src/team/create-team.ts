import { buildSearchName } from '@domain/search/name-search';
import { createTeamCallable } from '@domain/team/callables';
import type { Team } from '@domain/team/types';

import { buildPendingMembership, writeMembership } from './memberships';
import { enforceMembershipLimit } from './preconditions';
import { replaceLogo } from './replace-logo';
import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { enforceRateLimit } from '../lib/rate-limit';
import { readRequiredDocument } from '../lib/read-document';
import { RequestError } from '../lib/request-error';

export const createTeam = implementCallable(createTeamCallable, async ({ teamId, ...fields }, caller) => {
  await enforceRateLimit(caller.uid, 'createTeam');

  await firestore.runTransaction(async (transaction) => {
    const existingTeam = (await transaction.get(collections.teams.doc(teamId))).data();
    if (existingTeam?.createdBy === caller.uid) return;
    if (existingTeam) {
      throw new RequestError('permission-denied', `Team ${teamId} was created by another user.`, {
        reason: 'permission_denied',
      });
    }
    const profile = await readRequiredDocument(transaction, collections.profiles.doc(caller.uid));
    await enforceMembershipLimit(transaction, caller.uid);
    await replaceLogo(transaction, { teamId, uploaderId: caller.uid, oldKey: null, newKey: fields.logoKey });

    const team: Team = {
      ...fields,
      id: teamId,
      searchName: buildSearchName(fields.name),
      memberCount: 1,
      createdBy: caller.uid,
      createdAt: Date.now(),
      archivedAt: null,
    };
    transaction.create(collections.teams.doc(teamId), team);
    writeMembership(transaction, {
      ...buildPendingMembership(team, profile),
      role: 'head_coach',
      status: 'approved',
    });
  });
  return null;
});
