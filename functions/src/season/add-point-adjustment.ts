import { LIMITS } from '@domain/limits';
import { addPointAdjustmentCallable } from '@domain/season/callables';

import { requireLeagueFormat, requireSeasonTeam } from './preconditions';
import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { requireOperator } from '../lib/permissions';
import { readRequiredDocument } from '../lib/read-document';
import { RequestError } from '../lib/request-error';

export const addPointAdjustment = implementCallable(
  addPointAdjustmentCallable,
  ({ seasonId, adjustment }, caller) =>
    firestore.runTransaction(async (transaction) => {
      await requireOperator(transaction, caller);
      const reference = collections.seasons.doc(seasonId);
      const season = await readRequiredDocument(transaction, reference);
      requireLeagueFormat(season);
      requireSeasonTeam(season, adjustment.teamId);

      // A repeated call replaces the adjustment that has its id.
      const otherAdjustments = season.pointAdjustments.filter(({ id }) => id !== adjustment.id);
      const limit = LIMITS.season.pointAdjustmentCount;
      if (otherAdjustments.length >= limit) {
        throw new RequestError('failed-precondition', `Season ${seasonId} has ${limit} point adjustments.`, {
          reason: 'adjustment_limit_exceeded',
          values: { limit },
        });
      }
      transaction.update(reference, { pointAdjustments: [...otherAdjustments, adjustment] });
      return null;
    }),
);
