import { addCounters } from './counters';
import { calculateSavePercentage, formatSavePercentage } from './save-percentage';

it.each([
  [73, 80, '.913'],
  [1001, 2000, '.501'],
  [20, 20, '1.000'],
  [0, 3, '.000'],
  [0, 0, '—'],
])('shows %i saves on %i shots as %s', (saves, shotsAgainst, expected) => {
  expect(formatSavePercentage(calculateSavePercentage({ saves, shotsAgainst }))).toBe(expected);
});

it('divides the season totals instead of averaging the games', () => {
  const totals = addCounters({ saves: 9, shotsAgainst: 10 }, { saves: 20, shotsAgainst: 40 });

  expect(formatSavePercentage(calculateSavePercentage(totals))).toBe('.580');
});
