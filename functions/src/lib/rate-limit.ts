import { LIMITS } from '@domain/limits';
import { HOUR_MS } from '@domain/time/seoul-time';

import { collections } from './collections';
import { firestore } from './firestore';
import { RequestError } from './request-error';

/** Counts one run of `action` in the user's one-hour window, and refuses it past the limit. */
export async function enforceRateLimit(
  userId: string,
  action: keyof typeof LIMITS.hourlyRate,
): Promise<void> {
  const limit = LIMITS.hourlyRate[action];
  const reference = collections.rateLimits.doc(`${userId}_${action}`);

  await firestore.runTransaction(async (transaction) => {
    const now = Date.now();
    const storedWindow = (await transaction.get(reference)).data();
    const { startedAt, actionCount } =
      storedWindow && now - storedWindow.startedAt < HOUR_MS
        ? storedWindow
        : { startedAt: now, actionCount: 0 };
    if (actionCount >= limit) {
      throw new RequestError(
        'resource-exhausted',
        `User ${userId} exceeded ${limit} runs of ${action} per hour.`,
        { reason: 'rate_limit_exceeded', values: { limit } },
      );
    }
    transaction.set(reference, { userId, startedAt, actionCount: actionCount + 1 });
  });
}
