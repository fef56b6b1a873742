import { randomUUID } from 'node:crypto';

import { LIMITS } from '@domain/limits';
import { HOUR_MS } from '@domain/time/seoul-time';
import { enforceRateLimit } from '@functions/lib/rate-limit';
import { expectRefusal } from '@tests/support/expect-refusal';
import { exhaustRateLimit } from '@tests/support/fixtures';

const LIMIT = LIMITS.hourlyRate.createTeam;

it('refuses the first action past the hourly limit and names the limit', async () => {
  const userId = randomUUID();
  for (let runIndex = 0; runIndex < LIMIT; runIndex += 1) await enforceRateLimit(userId, 'createTeam');

  await expectRefusal(enforceRateLimit(userId, 'createTeam'), 'rate_limit_exceeded', { limit: LIMIT });
});

it('accepts the action again after an hour', async () => {
  const userId = randomUUID();
  await exhaustRateLimit(userId, 'createTeam', Date.now() - HOUR_MS);

  await expect(enforceRateLimit(userId, 'createTeam')).resolves.toBeUndefined();
});
