import { buildSearchName } from '@domain/search/name-search';
import { updateTeamCallable } from '@domain/team/callables';

import { requireHeadCoach } from './preconditions';
import { replaceLogo } from './replace-logo';
import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { requireStaff } from '../lib/permissions';
import { readRequiredDocument } from '../lib/read-document';

export const updateTeam = implementCallable(updateTeamCallable, async ({ teamId, ...fields }, caller) => {
  await firestore.runTransaction(async (transaction) => {
    requireHeadCoach(await requireStaff(transaction, caller, [teamId]));
    const team = await readRequiredDocument(transaction, collections.teams.doc(teamId));

    await replaceLogo(transaction, {
      teamId,
      uploaderId: caller.uid,
      oldKey: team.logoKey,
      newKey: fields.logoKey,
    });
    transaction.update(collections.teams.doc(teamId), {
      ...fields,
      searchName: buildSearchName(fields.name),
    });
  });
  return null;
});
