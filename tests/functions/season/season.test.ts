import { randomUUID } from 'node:crypto';

import { type Client, createClient } from '@dev/emulator/client';
import type { ErrorReason } from '@domain/errors';
import { saveLeagueCallable, saveSeasonCallable } from '@domain/season/callables';
import { DEFAULT_SEASON_RULES } from '@domain/season/rules';
import type { Season } from '@domain/season/types';
import { buildTeamSummary } from '@domain/team/team-summary';
import type { Team } from '@domain/team/types';
import { collections } from '@functions/lib/collections';
import { buildGameResult, buildSeason } from '@tests/support/builders';
import { expectRefusal } from '@tests/support/expect-refusal';
import { insertGame, insertSeason, insertTeam } from '@tests/support/fixtures';

let operator: Client;
let owls: Team;
let bears: Team;

beforeAll(async () => {
  operator = await createClient({ isOperator: true });
  owls = await insertTeam({ name: 'Owls' });
  bears = await insertTeam({ name: 'Bears' });
});

async function readSeasonDocuments(seasonId: string) {
  return {
    season: (await collections.seasons.doc(seasonId).get()).data(),
    standings: (await collections.standings.doc(seasonId).get()).data(),
    leaderboard: (await collections.leaderboards.doc(seasonId).get()).data(),
  };
}

it('creates a season with its empty tables, also when the call is repeated', async () => {
  const input = buildSeason({ teamIds: [owls.id], divisionName: ' Division 2 ' });
  await operator.call(saveLeagueCallable, { leagueId: input.leagueId, name: 'Gyeonggi League' });

  await operator.call(saveSeasonCallable, { ...input, seasonId: input.id });
  await operator.call(saveSeasonCallable, { ...input, seasonId: input.id });

  const teams = { [owls.id]: buildTeamSummary(owls) };
  expect(await readSeasonDocuments(input.id)).toEqual({
    season: {
      ...input,
      leagueName: 'Gyeonggi League',
      divisionName: 'Division 2',
      createdAt: expect.any(Number),
    },
    standings: { id: input.id, teams, results: {} },
    leaderboard: { id: input.id, teams, players: {} },
  });
});

it('copies a new league name to its seasons', async () => {
  const { id, leagueId } = await insertSeason([]);

  await operator.call(saveLeagueCallable, { leagueId, name: 'Renamed League' });

  expect((await readSeasonDocuments(id)).season?.leagueName).toBe('Renamed League');
});

it('replaces the teams of both tables', async () => {
  const season = await insertSeason([owls]);

  await operator.call(saveSeasonCallable, { ...season, seasonId: season.id, teamIds: [bears.id] });

  const { standings, leaderboard } = await readSeasonDocuments(season.id);
  expect(standings?.teams).toEqual({ [bears.id]: buildTeamSummary(bears) });
  expect(leaderboard?.teams).toEqual(standings?.teams);
});

it('drops the point adjustments of a removed team', async () => {
  const season = await insertSeason([owls], {
    pointAdjustments: [{ id: 'a', teamId: owls.id, points: -1, reason: 'Late' }],
  });

  await operator.call(saveSeasonCallable, { ...season, seasonId: season.id, teamIds: [] });

  expect((await readSeasonDocuments(season.id)).season?.pointAdjustments).toEqual([]);
});

it('keeps the results when a season is edited', async () => {
  const season = await insertSeason([owls, bears]);
  const results = { game: buildGameResult() };
  await collections.standings.doc(season.id).update('results', results);

  await operator.call(saveSeasonCallable, { ...season, seasonId: season.id, active: false });

  expect(await readSeasonDocuments(season.id)).toMatchObject({
    season: { active: false },
    standings: { results },
  });
});

it('renames the playoffs with their season', async () => {
  const playoffs = await insertSeason([], { format: 'knockout' });
  const season = await insertSeason([], { playoffSeasonId: playoffs.id });

  await operator.call(saveSeasonCallable, { ...season, seasonId: season.id, name: 'Spring' });

  expect((await readSeasonDocuments(playoffs.id)).season?.name).toBe('Spring');
});

it.each([
  ['ends playoffs that have a champion', 'champion', false],
  ['keeps playoffs without a champion active', null, true],
])('%s when their season ends', async (_description, championTeamId, expectedActive) => {
  const playoffs = await insertSeason([], { format: 'knockout', active: true, championTeamId });
  const season = await insertSeason([], { playoffSeasonId: playoffs.id, championTeamId });

  await operator.call(saveSeasonCallable, { ...season, seasonId: season.id, active: false });

  expect((await readSeasonDocuments(playoffs.id)).season?.active).toBe(expectedActive);
});

it('keeps ended playoffs ended when their active season is saved', async () => {
  const playoffs = await insertSeason([], { format: 'knockout', active: false, championTeamId: 'champion' });
  const season = await insertSeason([], { playoffSeasonId: playoffs.id, championTeamId: 'champion' });

  await operator.call(saveSeasonCallable, { ...season, seasonId: season.id, active: true });

  expect((await readSeasonDocuments(playoffs.id)).season?.active).toBe(false);
});

it('refuses to remove a team that has a game, and names it', async () => {
  const season = await insertSeason([owls, bears]);
  await insertGame({ seasonId: season.id, homeTeam: owls, awayTeam: bears });

  const call = operator.call(saveSeasonCallable, { ...season, seasonId: season.id, teamIds: [owls.id] });

  await expectRefusal(call, 'season_team_has_games', { name: 'Bears' });
});

it('refuses a team change after the playoffs have started', async () => {
  const season = await insertSeason([owls], { playoffSeasonId: randomUUID() });

  const call = operator.call(saveSeasonCallable, {
    ...season,
    seasonId: season.id,
    teamIds: [owls.id, bears.id],
  });

  await expectRefusal(call, 'season_teams_locked');
});

it('refuses to add an archived team', async () => {
  const season = await insertSeason([]);
  const team = await insertTeam({ archivedAt: Date.now() });

  const call = operator.call(saveSeasonCallable, { ...season, seasonId: season.id, teamIds: [team.id] });

  await expectRefusal(call, 'season_team_archived', { name: team.name });
});

it.each<[string, Partial<Season>, ErrorReason]>([
  ['a period over 3600 s', { rules: { ...DEFAULT_SEASON_RULES, periodLengthSec: 3601 } }, 'invalid_input'],
  ['reversed dates', { startsOn: '2027-03-02', endsOn: '2027-03-01' }, 'invalid_input'],
  ['41 teams', { teamIds: Array.from({ length: 41 }, () => randomUUID()) }, 'invalid_input'],
  ['another league', { leagueId: randomUUID() }, 'invalid_input'],
  ['an unknown team', { teamIds: [randomUUID()] }, 'not_found'],
])('refuses a season with %s', async (_description, overrides, reason) => {
  const season = await insertSeason([]);

  const call = operator.call(saveSeasonCallable, { ...season, seasonId: season.id, ...overrides });

  await expectRefusal(call, reason);
});
