import { returnGameSheetCallable } from '@domain/sheet/callables';

import { hasHistoryEntry, writeHistoryEntry } from './game-history';
import { requireSheetUnderReview } from './preconditions';
import { queueSheetReturnedAlert } from './result-alerts';
import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { requireOperator } from '../lib/permissions';
import { readRequiredDocument } from '../lib/read-document';

export const returnGameSheet = implementCallable(returnGameSheetCallable, ({ note, ...revisionId }, caller) =>
  firestore.runTransaction(async (transaction) => {
    await requireOperator(transaction, caller);
    const gameReference = collections.games.doc(revisionId.gameId);
    const game = await readRequiredDocument(transaction, gameReference);
    if (await hasHistoryEntry(transaction, revisionId, ['returned'])) return null;
    requireSheetUnderReview(game, revisionId.sheetId);

    transaction.update(gameReference, { status: 'returned', reviewNote: note });
    writeHistoryEntry(transaction, revisionId, { action: 'returned', actorId: caller.uid, note });
    queueSheetReturnedAlert(transaction, game, note);
    return null;
  }),
);
