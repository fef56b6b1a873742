import { cancelGameCallable } from '@domain/schedule/callables';

import { queueGameChangedAlert } from './schedule-alerts';
import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { requireOperator } from '../lib/permissions';
import { readRequiredDocument } from '../lib/read-document';
import { RequestError } from '../lib/request-error';

export const cancelGame = implementCallable(cancelGameCallable, ({ gameId }, caller) =>
  firestore.runTransaction(async (transaction) => {
    await requireOperator(transaction, caller);
    const reference = collections.games.doc(gameId);
    const game = await readRequiredDocument(transaction, reference);
    if (game.status === 'cancelled') return null;
    if (game.status !== 'scheduled') {
      throw new RequestError(
        'failed-precondition',
        `Game ${gameId} has status ${game.status}; expected scheduled.`,
        { reason: 'game_not_cancellable' },
      );
    }
    const season = await readRequiredDocument(transaction, collections.seasons.doc(game.seasonId));
    if (season.format === 'knockout') {
      throw new RequestError('failed-precondition', `Game ${gameId} is in knockout season ${season.id}.`, {
        reason: 'playoff_game_not_cancellable',
      });
    }

    transaction.update(reference, { status: 'cancelled' });
    queueGameChangedAlert(transaction, { ...game, status: 'cancelled' });
    return null;
  }),
);
