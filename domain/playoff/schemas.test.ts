import { playoffFormSchema, playoffSlotsSchema } from './schemas';

function buildSlots(startTimes: number[]) {
  return startTimes.map((startsAtMs) => ({ startsAtMs, rink: 'Mokdong' }));
}

it('accepts a semifinal of two byes before the quarterfinal', () => {
  expect(playoffSlotsSchema.safeParse(buildSlots([2, 3, 1, 4])).success).toBe(true);
});

it('refuses a final that starts with a semifinal', () => {
  expect(playoffSlotsSchema.safeParse(buildSlots([1, 2, 2])).success).toBe(false);
});

it('reports an early final at its date field', () => {
  const slots = ['2027-03-07', '2027-03-06'].map((date) => ({ date, time: '22:00', rink: 'Mokdong' }));

  expect(playoffFormSchema.safeParse({ slots }).error?.issues).toMatchObject([
    { message: 'playoff_game_order_invalid', path: ['slots', 1, 'date'] },
  ]);
});
