import { removePointAdjustmentCallable } from '@domain/season/callables';

import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { requireOperator } from '../lib/permissions';
import { readRequiredDocument } from '../lib/read-document';

export const removePointAdjustment = implementCallable(
  removePointAdjustmentCallable,
  ({ seasonId, adjustmentId }, caller) =>
    firestore.runTransaction(async (transaction) => {
      await requireOperator(transaction, caller);
      const reference = collections.seasons.doc(seasonId);
      const { pointAdjustments } = await readRequiredDocument(transaction, reference);

      transaction.update(reference, {
        pointAdjustments: pointAdjustments.filter(({ id }) => id !== adjustmentId),
      });
      return null;
    }),
);
