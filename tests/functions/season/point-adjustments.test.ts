import { type Client, createClient } from '@dev/emulator/client';
import { LIMITS } from '@domain/limits';
import { addPointAdjustmentCallable, removePointAdjustmentCallable } from '@domain/season/callables';
import { collections } from '@functions/lib/collections';
import { buildTeam } from '@tests/support/builders';
import { expectRefusal } from '@tests/support/expect-refusal';
import { insertSeason } from '@tests/support/fixtures';

const TEAM = buildTeam();
const ADJUSTMENT = { id: 'ruling', teamId: TEAM.id, points: -2, reason: 'Ineligible player' };

let operator: Client;

beforeAll(async () => {
  operator = await createClient({ isOperator: true });
});

async function readAdjustments(seasonId: string) {
  return (await collections.seasons.doc(seasonId).get()).data()?.pointAdjustments;
}

it('stores an adjustment once when the call is repeated', async () => {
  const { id: seasonId } = await insertSeason([TEAM]);

  await operator.call(addPointAdjustmentCallable, { seasonId, adjustment: ADJUSTMENT });
  await operator.call(addPointAdjustmentCallable, { seasonId, adjustment: ADJUSTMENT });

  expect(await readAdjustments(seasonId)).toEqual([ADJUSTMENT]);
});

it('removes only the given adjustment', async () => {
  const { id: seasonId } = await insertSeason([TEAM], {
    pointAdjustments: [ADJUSTMENT, { ...ADJUSTMENT, id: 'other' }],
  });

  await operator.call(removePointAdjustmentCallable, { seasonId, adjustmentId: 'other' });

  expect(await readAdjustments(seasonId)).toEqual([ADJUSTMENT]);
});

it.each([
  [{ reason: ' ' }, 'invalid_input'],
  [{ points: 0 }, 'invalid_input'],
  [{ teamId: 'other-team' }, 'team_not_in_season'],
] as const)('refuses an adjustment with %j', async (overrides, reason) => {
  const { id: seasonId } = await insertSeason([TEAM]);

  const call = operator.call(addPointAdjustmentCallable, {
    seasonId,
    adjustment: { ...ADJUSTMENT, ...overrides },
  });

  await expectRefusal(call, reason);
});

it('refuses an adjustment past the limit and names the limit', async () => {
  const limit = LIMITS.season.pointAdjustmentCount;
  const pointAdjustments = Array.from({ length: limit }, (_, index) => ({
    ...ADJUSTMENT,
    id: String(index),
  }));
  const { id: seasonId } = await insertSeason([TEAM], { pointAdjustments });

  const call = operator.call(addPointAdjustmentCallable, { seasonId, adjustment: ADJUSTMENT });

  await expectRefusal(call, 'adjustment_limit_exceeded', { limit });
});
