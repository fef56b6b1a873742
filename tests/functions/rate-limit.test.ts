import { randomUUID } from 'node:crypto';

import { LIMITS } from '@domain/limits';
import { HOUR_MS } from '@domain/time/seoul-time';
import { collections } from '@functions/lib/collections';
import { enforceRateLimit } from '@functions/lib/rate-limit';

const LIMIT = LIMITS.hourlyRate.createTeam;

it('refuses the first action past the hourly limit and names the limit', async () => {
  const userId = randomUUID();
  for (let runIndex = 0; runIndex < LIMIT; runIndex += 1) await enforceRateLimit(userId, 'createTeam');

  await expect(enforceRateLimit(userId, 'createTeam')).rejects.toMatchObject({
    details: { reason: 'rate_limit_exceeded', values: { limit: LIMIT } },
  });
});

it('accepts the action again after an hour', async () => {
  const userId = randomUUID();
  await collections.rateLimits
    .doc(`${userId}_createTeam`)
    .set({ userId, startedAt: Date.now() - HOUR_MS, actionCount: LIMIT });

  await expect(enforceRateLimit(userId, 'createTeam')).resolves.toBeUndefined();
});
