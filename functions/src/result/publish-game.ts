import { publishGameCallable } from '@domain/sheet/callables';

import { buildSheetResult, finalizeGame } from './finalize-game';
import { hasHistoryEntry, writeHistoryEntry } from './game-history';
import { requirePublishableSheet, requireSheetUnderReview } from './preconditions';
import { readRevision } from './sheet-revisions';
import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { requireOperator } from '../lib/permissions';
import { readRequiredDocument } from '../lib/read-document';

export const publishGame = implementCallable(publishGameCallable, (revisionId, caller) =>
  firestore.runTransaction(async (transaction) => {
    await requireOperator(transaction, caller);
    const game = await readRequiredDocument(transaction, collections.games.doc(revisionId.gameId));
    if (game.status === 'final' && (await hasHistoryEntry(transaction, revisionId, ['published'])))
      return null;
    requireSheetUnderReview(game, revisionId.sheetId);

    const [season, { content }] = await Promise.all([
      readRequiredDocument(transaction, collections.seasons.doc(game.seasonId)),
      readRevision(transaction, revisionId),
    ]);
    // Eligibility was validated at submission, but the season's rules may have changed since.
    requirePublishableSheet(content, { game, season, memberships: [], acceptedLineup: content.lineup });

    await finalizeGame(transaction, { game, season, content, changes: buildSheetResult(content, game) });
    writeHistoryEntry(transaction, revisionId, { action: 'published', actorId: caller.uid, note: null });
    return null;
  }),
);
