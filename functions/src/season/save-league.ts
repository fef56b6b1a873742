import { saveLeagueCallable } from '@domain/season/callables';

import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { requireOperator } from '../lib/permissions';

export const saveLeague = implementCallable(saveLeagueCallable, ({ leagueId, name }, caller) =>
  firestore.runTransaction(async (transaction) => {
    await requireOperator(transaction, caller);
    const reference = collections.leagues.doc(leagueId);
    const storedLeague = (await transaction.get(reference)).data();
    const seasons = await transaction.get(collections.seasons.where('leagueId', '==', leagueId));

    transaction.set(reference, { id: leagueId, name, createdAt: storedLeague?.createdAt ?? Date.now() });
    for (const season of seasons.docs) transaction.update(season.ref, { leagueName: name });
    return null;
  }),
);
