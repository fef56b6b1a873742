import { buildGameResult, buildTeam } from '@tests/support/builders';

import { listFinalGames } from './final-games';

it('lists results with their game id and teams, latest first', () => {
  const teams = { home: buildTeam({ id: 'home' }), away: buildTeam({ id: 'away' }) };
  const results = { earlier: buildGameResult({ startsAtMs: 1 }), later: buildGameResult({ startsAtMs: 2 }) };

  expect(listFinalGames({ id: 'season', teams, results })).toMatchObject([
    { id: 'later', startsAt: 2, homeTeam: teams.home, awayTeam: teams.away },
    { id: 'earlier' },
  ]);
});
