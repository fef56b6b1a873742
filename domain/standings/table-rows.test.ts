import { buildGameResult, buildSeason, buildTeam } from '@tests/support/builders';

import { listTableRows } from './table-rows';
import { DEFAULT_SEASON_RULES } from '../season/rules';

const teams = { home: buildTeam({ id: 'home' }), away: buildTeam({ id: 'away' }) };
const season = buildSeason({
  teamIds: ['away', 'home'],
  rules: { ...DEFAULT_SEASON_RULES, playoffTeamCount: 1 },
});

it('marks the rows above the playoff line', () => {
  const rows = listTableRows({ id: season.id, teams, results: { game: buildGameResult() } }, season);

  expect(rows).toMatchObject([
    { team: teams.home, isInPlayoffPosition: true },
    { team: teams.away, isInPlayoffPosition: false },
  ]);
});

it('marks no row before the first result', () => {
  const rows = listTableRows({ id: season.id, teams, results: {} }, season);

  expect(rows.map((row) => row.isInPlayoffPosition)).toEqual([false, false]);
});
