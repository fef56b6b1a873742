import { moveGameCallable } from '@domain/schedule/callables';
import { FieldPath, Timestamp } from 'firebase-admin/firestore';

import { queueGameChangedAlert } from './schedule-alerts';
import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { requireOperator } from '../lib/permissions';
import { readRequiredDocument } from '../lib/read-document';
import { RequestError } from '../lib/request-error';

export const moveGame = implementCallable(moveGameCallable, ({ gameId, startsAt, rink }, caller) =>
  firestore.runTransaction(async (transaction) => {
    await requireOperator(transaction, caller);
    const reference = collections.games.doc(gameId);
    const game = await readRequiredDocument(transaction, reference);
    if (game.status === 'cancelled') {
      throw new RequestError('failed-precondition', `Game ${gameId} has status cancelled.`, {
        reason: 'game_not_movable',
      });
    }
    if (game.startsAt === startsAt && game.rink === rink) return null;

    transaction.update(reference, { startsAt: Timestamp.fromMillis(startsAt), rink });
    if (game.status === 'final') {
      const resultTimePath = new FieldPath('results', gameId, 'startsAtMs');
      transaction.update(collections.standings.doc(game.seasonId), resultTimePath, startsAt);
    }
    queueGameChangedAlert(transaction, { ...game, startsAt, rink });
    return null;
  }),
);
