import { teamNamesSchema } from './schemas';

it('counts a decomposed short name by syllables', () => {
  const names = teamNamesSchema.parse({ name: ' 블랙 이글즈 ', shortName: '블랙이글즈'.normalize('NFD') });

  expect(names).toEqual({ name: '블랙 이글즈', shortName: '블랙이글즈' });
});

it.each(['A', ' A ', 'EAGLES'])('refuses short name "%s"', (shortName) => {
  expect(teamNamesSchema.safeParse({ name: 'Eagles', shortName }).success).toBe(false);
});

it('refuses a blank name', () => {
  expect(teamNamesSchema.safeParse({ name: '   ', shortName: 'OWL' }).success).toBe(false);
});
