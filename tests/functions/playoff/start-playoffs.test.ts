import { createAccount } from '@dev/emulator/accounts';
import { type Client, createClient } from '@dev/emulator/client';
import type { ErrorReason } from '@domain/errors';
import { startPlayoffsCallable, type StartPlayoffsInput } from '@domain/playoff/callables';
import type { Season } from '@domain/season/types';
import { readAlerts } from '@tests/support/alert-fixtures';
import { buildTeam } from '@tests/support/builders';
import { expectRefusal } from '@tests/support/expect-refusal';
import { insertMembership } from '@tests/support/fixtures';
import {
  buildStartInput,
  FOUR_TEAM_NAMES,
  insertRankedSeason,
  insertUnplayedSeason,
  readSeason,
  readSeasonGames,
  startPlayoffs,
} from '@tests/support/playoff-fixtures';
import { waitUntil } from '@tests/support/wait-until';

let operator: Client;

beforeAll(async () => {
  operator = await createClient({ isOperator: true });
});

describe('startPlayoffs with five teams', () => {
  let season: Season;
  let input: StartPlayoffsInput;
  let memberId: string;

  beforeAll(async () => {
    season = await insertRankedSeason([...FOUR_TEAM_NAMES, 'Foxes'], { divisionName: 'Division 2' });
    memberId = (await insertMembership(buildTeam({ id: season.teamIds[1] }), await createAccount())).userId;
    input = buildStartInput(season);
    await operator.call(startPlayoffsCallable, input);
  });

  it('links a knockout season of the same name and division to its parent', async () => {
    expect(await readSeason(input.playoffSeasonId)).toMatchObject({
      format: 'knockout',
      name: season.name,
      divisionName: 'Division 2',
      parentSeasonId: season.id,
    });
    expect(await readSeason(season.id)).toMatchObject({
      playoffSeasonId: input.playoffSeasonId,
      rules: { playoffTeamCount: 5 },
    });
  });

  it('creates only the games whose teams are known', async () => {
    expect(await readSeasonGames(input.playoffSeasonId)).toMatchObject([
      { homeTeam: { name: 'Wolves' }, awayTeam: { name: 'Foxes' }, rink: 'Rink 1' },
      { homeTeam: { name: 'Bears' }, awayTeam: { name: 'Tigers' }, rink: 'Rink 3' },
    ]);
  });

  it('alerts the members of teams that have a game', async () => {
    await waitUntil(async () => {
      expect(await readAlerts(memberId)).toMatchObject([{ type: 'new_game' }]);
    });
  });

  it('changes nothing when the call is repeated', async () => {
    await operator.call(startPlayoffsCallable, input);

    expect(await readSeasonGames(input.playoffSeasonId)).toHaveLength(2);
  });

  it('refuses second playoffs for the season', async () => {
    await expectRefusal(
      operator.call(startPlayoffsCallable, buildStartInput(season)),
      'playoffs_already_started',
    );
  });

  it('refuses playoffs of a knockout season', async () => {
    await expectRefusal(
      startPlayoffs(operator, await readSeason(input.playoffSeasonId)),
      'league_season_required',
    );
  });
});

describe('startPlayoffs validation', () => {
  let input: StartPlayoffsInput;

  beforeAll(async () => {
    input = buildStartInput(await insertRankedSeason());
  });

  it.each<[string, () => Partial<StartPlayoffsInput>, ErrorReason]>([
    [
      'seeds against the standings',
      () => ({ seededTeamIds: [...input.seededTeamIds].reverse() }),
      'playoff_seeds_outdated',
    ],
    ['a repeated team', () => ({ seededTeamIds: Array(4).fill(input.seededTeamIds[0]) }), 'invalid_input'],
    ['a missing slot', () => ({ slots: input.slots.slice(1) }), 'invalid_input'],
    ['a final before its semifinals', () => ({ slots: [...input.slots].reverse() }), 'invalid_input'],
    ['the id of an existing season', () => ({ playoffSeasonId: input.seasonId }), 'invalid_input'],
  ])('refuses %s', async (_description, buildOverrides, reason) => {
    await expectRefusal(operator.call(startPlayoffsCallable, { ...input, ...buildOverrides() }), reason);
  });

  it('puts seeds that share a rank at the top of the parent table', async () => {
    const season = await insertUnplayedSeason();
    const seededTeamIds = season.teamIds.slice(2).reverse();

    await operator.call(startPlayoffsCallable, { ...buildStartInput(season, 2), seededTeamIds });

    expect((await readSeason(season.id)).teamIds).toEqual([...seededTeamIds, ...season.teamIds.slice(0, 2)]);
  });
});
