import { sheetContentSchema } from './schemas';
import { buildGoal, buildGoalieLine, buildPenalty, buildSheetContent } from './test-builders';

it('accepts an infraction typed under "Other"', () => {
  const content = buildSheetContent({ penalties: [buildPenalty({ infraction: '장비 위반' })] });

  expect(sheetContentSchema.parse(content)).toEqual(content);
});

it.each([
  ['3 penalty minutes', { penalties: [{ ...buildPenalty(), minutes: 3 }] }],
  ['a blank infraction', { penalties: [buildPenalty({ infraction: ' ' })] }],
  ['period 5', { goals: [{ ...buildGoal(), period: 5 }] }],
  ['a negative time', { goals: [buildGoal({ timeSec: -1 })] }],
  ['fractional shots', { goalieLines: [buildGoalieLine({ shotsAgainst: 1.5 })] }],
  ['a player id that is a field path', { goals: [buildGoal({ scorerId: 'home.center' })] }],
  ['a lineup entry that is not an object', { lineup: [null] }],
])('refuses %s', (_description, overrides) => {
  expect(sheetContentSchema.safeParse({ ...buildSheetContent(), ...overrides }).success).toBe(false);
});
