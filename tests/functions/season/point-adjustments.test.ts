import { type Client, createClient } from '@dev/emulator/client';
import { LIMITS } from '@domain/limits';
import { addPointAdjustmentCallable, removePointAdjustmentCallable } from '@domain/season/callables';
import { collections } from '@functions/lib/collections';
import { buildTeam } from '@tests/support/builders';
import { insertSeason } from '@tests/support/fixtures';

const TEAM = buildTeam();
const ADJUSTMENT = { id: 'ruling', teamId: TEAM.id, points: -2, reason: 'Ineligible player' };

let operator: Client;

beforeAll(async () => {
  operator = await createClient({ isOperator: true });
});

async function fetchAdjustments(seasonId: string) {
  return (await collections.seasons.doc(seasonId).get()).data()?.pointAdjustments;
}

it('stores an adjustment once when the call is repeated', async () => {
  const { id: seasonId } = await insertSeason([TEAM]);

  await operator.call(addPointAdjustmentCallable, { seasonId, adjustment: ADJUSTMENT });
  await operator.call(addPointAdjustmentCallable, { seasonId, adjustment: ADJUSTMENT });

  expect(await fetchAdjustments(seasonId)).toEqual([ADJUSTMENT]);
});

it('removes only the given adjustment', async () => {
  const { id: seasonId } = await insertSeason([TEAM], {
    pointAdjustments: [ADJUSTMENT, { ...ADJUSTMENT, id: 'other' }],
  });

  await operator.call(removePointAdjustmentCallable, { seasonId, adjustmentId: 'other' });

  expect(await fetchAdjustments(seasonId)).toEqual([ADJUSTMENT]);
});

it.each([
  [{ reason: ' ' }, 'invalid_input'],
  [{ points: 0 }, 'invalid_input'],
  [{ teamId: 'other-team' }, 'team_not_in_season'],
])('refuses an adjustment with %j', async (overrides, reason) => {
  const { id: seasonId } = await insertSeason([TEAM]);

  const call = operator.call(addPointAdjustmentCallable, {
    seasonId,
    adjustment: { ...ADJUSTMENT, ...overrides },
  });

  await expect(call).rejects.toMatchObject({ details: { reason } });
});

it('refuses an adjustment past the limit and names the limit', async () => {
  const limit = LIMITS.season.pointAdjustmentCount;
  const pointAdjustments = Array.from({ length: limit }, (_, index) => ({
    ...ADJUSTMENT,
    id: String(index),
  }));
  const { id: seasonId } = await insertSeason([TEAM], { pointAdjustments });

  const call = operator.call(addPointAdjustmentCallable, { seasonId, adjustment: ADJUSTMENT });

  await expect(call).rejects.toMatchObject({
    details: { reason: 'adjustment_limit_exceeded', values: { limit } },
  });
});

it('refuses a caller who is not an operator', async () => {
  const player = await createClient();
  const { id: seasonId } = await insertSeason([TEAM]);
  const refusal = { details: { reason: 'operator_required' } };

  await expect(
    player.call(addPointAdjustmentCallable, { seasonId, adjustment: ADJUSTMENT }),
  ).rejects.toMatchObject(refusal);
  await expect(
    player.call(removePointAdjustmentCallable, { seasonId, adjustmentId: ADJUSTMENT.id }),
  ).rejects.toMatchObject(refusal);
});
