import { buildBoxScore } from './box-score';
import type { BoxScore } from './types';
import { buildGoal, buildGoalieLine, buildPenalty, buildSheetContent } from '../sheet/test-builders';
import type { SheetContent } from '../sheet/types';

const USERS_BY_ID = new Map([['home-center', { displayName: '김민수', photoKey: 'photo' }]]);

function buildPlayers(overrides: Partial<SheetContent> = {}): BoxScore['players'] {
  return buildBoxScore({ id: 'game', seasonId: 'season' }, buildSheetContent(overrides), USERS_BY_ID).players;
}

it('credits the scorer and both assists', () => {
  const players = buildPlayers({
    goals: [buildGoal({ assist1Id: 'home-winger', assist2Id: 'home-defender' })],
  });

  expect(players).toMatchObject({
    'home-center': { goals: 1, assists: 0 },
    'home-winger': { goals: 0, assists: 1 },
    'home-defender': { goals: 0, assists: 1 },
  });
});

it('adds two identical penalties', () => {
  const players = buildPlayers({ penalties: [buildPenalty(), buildPenalty()] });

  expect(players['home-defender']?.penaltyMinutes).toBe(4);
});

it('credits no player with a guest goal or a bench penalty', () => {
  const players = buildPlayers({
    goals: [buildGoal({ scorerId: null })],
    penalties: [buildPenalty({ playerId: null })],
  });

  expect(Object.values(players).filter((line) => line.goals + line.penaltyMinutes > 0)).toEqual([]);
});

it('leaves the shootout goal out of every player and goalie line', () => {
  const regulation = {
    goals: [buildGoal(), buildGoal({ teamId: 'away' })],
    goalieLines: [buildGoalieLine({ teamId: 'away', goalsAgainst: 1 })],
  };

  const players = buildPlayers({ ...regulation, decidedIn: 'so', shootoutWinnerTeamId: 'home' });

  expect(players).toEqual(buildPlayers(regulation));
});

it('shows a player without a profile as a deleted user', () => {
  expect(buildPlayers()).toMatchObject({
    'home-center': { displayName: '김민수', photoKey: 'photo' },
    'home-winger': { displayName: null, photoKey: null },
  });
});

describe('goalies', () => {
  const sharedGameLines = [buildGoalieLine(), buildGoalieLine({ playerId: 'home-backup' })];

  it('gives a relief goalie a game played', () => {
    const players = buildPlayers({ goalieLines: sharedGameLines });

    expect(players['home-backup']).toMatchObject({ gamesPlayed: 1, gamesInGoal: 1 });
  });

  it('gives an unused backup no game played', () => {
    expect(buildPlayers({ goalieLines: [buildGoalieLine()] })['home-backup']?.gamesPlayed).toBe(0);
  });

  it('gives a game played, but no game in goal, when the team has no goalie line', () => {
    const players = buildPlayers({ goalieLines: [buildGoalieLine()] });

    expect(players['away-backup']).toMatchObject({ gamesPlayed: 1, gamesInGoal: 0 });
  });

  it('keeps uncounted shots out of both sides of the save percentage', () => {
    const goalieLines = [buildGoalieLine({ teamId: 'away', shotsAgainst: null, goalsAgainst: 1 })];

    const line = buildPlayers({ goalieLines })['away-goalie'];

    expect(line).toMatchObject({ gamesInGoal: 1, goalsAgainst: 1, shotsAgainst: 0, saves: 0 });
  });

  it('gives a shutout to the only goalie of a team that conceded nothing', () => {
    expect(buildPlayers({ goalieLines: [buildGoalieLine()] })['home-goalie']?.shutouts).toBe(1);
  });

  it('gives no shutout for a shared game', () => {
    expect(buildPlayers({ goalieLines: sharedGameLines })['home-goalie']?.shutouts).toBe(0);
  });

  it('gives no shutout after an empty-net goal', () => {
    expect(
      buildPlayers({ goalieLines: [buildGoalieLine({ teamId: 'away' })] })['away-goalie']?.shutouts,
    ).toBe(0);
  });
});
