import { buildGameResult } from '@tests/support/builders';

import { getOutcome, getRecentForm } from './outcome';

it.each([
  [{ homeScore: 3, awayScore: 2 }, ['win', 'loss']],
  [{ homeScore: 1, awayScore: 4 }, ['loss', 'win']],
  [{ homeScore: 2, awayScore: 2 }, ['tie', 'tie']],
  [{ homeScore: 0, awayScore: 0, forfeitedTeamIds: ['home', 'away'] }, ['loss', 'loss']],
])('gives result %j the home and away outcomes %j', (overrides, expected) => {
  const result = buildGameResult(overrides);

  expect([getOutcome(result, 'home'), getOutcome(result, 'away')]).toEqual(expected);
});

it('lists the last five outcomes by start time', () => {
  const latestLoss = buildGameResult({ homeScore: 0, awayScore: 1, startsAtMs: 10 });
  const earlierWins = [1, 2, 3, 4, 5].map((startsAtMs) => buildGameResult({ startsAtMs }));

  expect(getRecentForm([latestLoss, ...earlierWins], 'home')).toEqual(['win', 'win', 'win', 'win', 'loss']);
});

it('omits other teams’ games from recent form', () => {
  expect(getRecentForm([buildGameResult()], 'other')).toEqual([]);
});
