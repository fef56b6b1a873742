import { buildMembership, buildTeam } from '@tests/support/builders';
import { buildGoalieGameLine, buildPlayerSeason, type PlayerSeason } from '@tests/support/career-builders';

import { findLeagueRank } from './league-rank';
import { selectMainMembership } from './main-membership';
import { listPlayedGames } from './played-games';
import { buildSeasonRecords, selectCurrentRecord, sumCareerCounters } from './season-records';
import { buildStatLine, getMainVariant, hasBothVariants, type StatVariant } from './stat-line';
import type { Season } from '../season/types';
import type { Appearance } from '../statistics/types';

const PLAYER_ID = 'player';
const UNUSED_BACKUP = { position: 'G', gamesPlayed: 0 } as const;

function buildOwnSeason(gameLines: Partial<Appearance>[], seasonOverrides?: Partial<Season>): PlayerSeason {
  return buildPlayerSeason(PLAYER_ID, gameLines, seasonOverrides);
}

function buildRecords(...playerSeasons: PlayerSeason[]) {
  return buildSeasonRecords(
    playerSeasons.map(({ stats }) => stats),
    playerSeasons.map(({ season }) => season),
  );
}

function buildCareerLine(variant: StatVariant, ...playerSeasons: PlayerSeason[]) {
  const statLine = buildStatLine(sumCareerCounters(buildRecords(...playerSeasons)), variant);
  return Object.fromEntries(statLine.map(({ name, value }) => [name, value]));
}

describe('season records', () => {
  const summer = buildOwnSeason([{}], { startsOn: '2026-05-01', active: false });
  const winter = buildOwnSeason([{}], { startsOn: '2026-10-01' });
  const playoffs = buildOwnSeason([{}], { startsOn: '2027-02-01', format: 'knockout' });
  const finishedCup = buildOwnSeason([{}], { startsOn: '2026-12-24', active: false });

  it('lists the newest season first', () => {
    const records = buildRecords(summer, playoffs, winter);

    expect(records.map(({ season }) => season)).toEqual([playoffs.season, winter.season, summer.season]);
  });

  it('omits a season whose counters are all zero', () => {
    expect(buildRecords(buildOwnSeason([UNUSED_BACKUP]))).toEqual([]);
  });

  it.each([
    ['an active season over a newer finished one', [finishedCup, winter], winter],
    ['the regular season over its playoffs', [playoffs, winter], winter],
    ['active playoffs over a finished season', [playoffs, summer], playoffs],
    ['the newest season when none is active', [summer, finishedCup], finishedCup],
  ])('selects %s', (_description, playerSeasons, expected) => {
    expect(selectCurrentRecord(buildRecords(...playerSeasons))?.season).toEqual(expected.season);
  });
});

describe('stat lines', () => {
  it('sums the career of a skater', () => {
    const careerLine = buildCareerLine(
      'skater',
      buildOwnSeason([{ goals: 2 }, { assists: 1 }]),
      buildOwnSeason([{ goals: 1, penaltyMinutes: 4 }]),
    );

    expect(careerLine).toEqual({ gamesPlayed: 3, goals: 3, assists: 1, points: 4, penaltyMinutes: 4 });
  });

  it('divides the career totals of a goalie', () => {
    const careerLine = buildCareerLine(
      'goalie',
      buildOwnSeason([buildGoalieGameLine(9, 10)]),
      buildOwnSeason([buildGoalieGameLine(20, 40)]),
    );

    expect(careerLine).toEqual({
      gamesInGoal: 2,
      saves: 29,
      goalsAgainstPerGame: '10.50',
      savePercentage: '.580',
      shutouts: 0,
    });
  });

  it('shows dashes for goalie ratios without a game in goal', () => {
    expect(buildCareerLine('goalie', buildOwnSeason([{}]))).toMatchObject({
      goalsAgainstPerGame: '—',
      savePercentage: '—',
    });
  });

  it('treats a forward with one game in goal as a skater with both variants', () => {
    const records = buildRecords(buildOwnSeason([{}, {}, buildGoalieGameLine(9, 10)]));

    expect(records.map(getMainVariant)).toEqual(['skater']);
    expect(hasBothVariants(records)).toBe(true);
  });

  it('treats a goalie as a goalie when most sheets have no goalie lines', () => {
    const records = buildRecords(
      buildOwnSeason([{ position: 'G' }, { position: 'G' }, buildGoalieGameLine(9, 10)]),
    );

    expect(records.map(getMainVariant)).toEqual(['goalie']);
    expect(hasBothVariants(records)).toBe(false);
  });
});

describe('played games', () => {
  it('shows each game from the side of that day’s team, newest first', () => {
    const { stats, standings } = buildOwnSeason([{ teamId: 'home' }, { teamId: 'away' }]);

    expect(listPlayedGames(stats.appearances, standings)).toMatchObject([
      { opponent: { name: 'Ice Owls' }, teamScore: 2, opponentScore: 5, outcome: 'loss' },
      { opponent: { name: 'Blizzard' }, teamScore: 5, opponentScore: 2, outcome: 'win' },
    ]);
  });

  it('omits a game as an unused backup', () => {
    const { stats, standings } = buildOwnSeason([UNUSED_BACKUP]);

    expect(listPlayedGames(stats.appearances, standings)).toEqual([]);
  });

  it('omits a game whose result has not arrived', () => {
    const { stats, standings } = buildOwnSeason([{}]);

    expect(listPlayedGames(stats.appearances, { ...standings, results: {} })).toEqual([]);
  });
});

describe('league rank', () => {
  it('shares the rank with a player on equal points', () => {
    const { leaderboard } = buildOwnSeason([{ assists: 2 }]);
    const rival = { displayName: 'Rival', photoKey: null, gamesPlayed: 1 };
    const players = { ...leaderboard.players, leader: { ...rival, goals: 3 }, equal: { ...rival, goals: 2 } };

    expect(findLeagueRank({ ...leaderboard, players }, PLAYER_ID, 'skater')).toBe(2);
  });

  it('gives no rank without a point', () => {
    expect(findLeagueRank(buildOwnSeason([{}]).leaderboard, PLAYER_ID, 'skater')).toBeNull();
  });

  it.each([
    [2, null],
    [3, 1],
  ])('gives a goalie with %i games the rank %s', (gameCount, expectedRank) => {
    const { leaderboard } = buildOwnSeason(Array(gameCount).fill(buildGoalieGameLine(9, 10)));

    expect(findLeagueRank(leaderboard, PLAYER_ID, 'goalie')).toBe(expectedRank);
  });
});

it('selects the membership of the team with the most games', () => {
  const memberships = ['home', 'away'].map((id) => buildMembership({ team: buildTeam({ id }) }));
  const records = buildRecords(buildOwnSeason([{ teamId: 'home' }, { teamId: 'away' }, { teamId: 'away' }]));

  expect(selectMainMembership(memberships, records)?.teamId).toBe('away');
});
