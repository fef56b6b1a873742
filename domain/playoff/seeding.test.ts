import { isSeedingValid, listSeedCandidates } from './seeding';

const rows = [
  { teamId: 'A', rank: 1 },
  { teamId: 'B', rank: 2 },
  { teamId: 'C', rank: 2 },
  { teamId: 'D', rank: 4 },
];

it.each(['AB', 'AC', 'ABCD', 'ACBD'])('accepts the seeding %s of ranks 1, 2, 2, 4', (seeding) => {
  expect(isSeedingValid([...seeding], rows)).toBe(true);
});

it.each(['BA', 'AD', 'ABD', 'AX', 'ABCDX'])('refuses the seeding %s of ranks 1, 2, 2, 4', (seeding) => {
  expect(isSeedingValid([...seeding], rows)).toBe(false);
});

it('offers every team that shares the rank of the last seed', () => {
  expect(listSeedCandidates(rows, 2).map((row) => row.teamId)).toEqual(['A', 'B', 'C']);
});
