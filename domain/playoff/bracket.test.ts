import fc from 'fast-check';

import { buildGame, buildTeam } from '@tests/support/builders';

import { buildMatchGame, getWinnerTeamId, resolveBracket } from './bracket';
import { findNextPairingIndex, hasBye, listPairings, listRounds } from './pairings';
import type { Bracket } from './types';
import type { Game } from '../game/types';

/** Each team's id is its seed. */
function buildBracket(teamCount: number): Bracket {
  return {
    seededTeamIds: Array.from({ length: teamCount }, (_, index) => `${index + 1}`),
    slots: listPairings(teamCount).map((_, index) => ({
      gameId: `game-${index}`,
      startsAtMs: index,
      rink: 'A',
    })),
  };
}

function playBracket(bracket: Bracket, homeWinFlags: boolean[]): Game[] {
  const seededTeams = bracket.seededTeamIds.map((id) => buildTeam({ id }));
  const games: Game[] = [];
  for (const index of bracket.slots.keys()) {
    const game = buildMatchGame(resolveBracket(bracket, games)[index]!, 'season', seededTeams)!;
    games.push({ ...game, status: 'final', homeScore: homeWinFlags[index] ? 2 : 0, awayScore: 1 });
  }
  return games;
}

function assertForPlayedBrackets(runAssertions: (bracket: Bracket, games: Game[]) => void): void {
  const property = fc.property(
    fc.integer({ min: 2, max: 8 }),
    fc.array(fc.boolean(), { minLength: 7, maxLength: 7 }),
    (teamCount, homeWinFlags) => {
      const bracket = buildBracket(teamCount);
      runAssertions(bracket, playBracket(bracket, homeWinFlags));
    },
  );
  fc.assert(property, { seed: 8, numRuns: 300 });
}

it.each([
  [2, '1-2'],
  [3, '2-3 1-?'],
  [4, '1-4 2-3 ?-?'],
  [5, '4-5 1-? 2-3 ?-?'],
  [6, '4-5 3-6 1-? 2-? ?-?'],
  [7, '4-5 2-7 3-6 1-? ?-? ?-?'],
  [8, '1-8 4-5 2-7 3-6 ?-? ?-? ?-?'],
])('starts %i teams as %s, with byes for the top seeds', (teamCount, expected) => {
  const matches = resolveBracket(buildBracket(teamCount), []);

  expect(matches.map(({ teamIds }) => teamIds.map((id) => id ?? '?').join('-')).join(' ')).toBe(expected);
});

it.each([
  [2, ['final']],
  [3, ['semifinal', 'final']],
  [5, ['quarterfinal', 'semifinal', 'final']],
])('gives %i teams the rounds %j', (teamCount, expected) => {
  expect(listRounds(teamCount).map(({ round }) => round)).toEqual(expected);
});

it.each([
  [3, [1]],
  [4, []],
  [5, [1, 2, 3]],
  [8, []],
])('gives %i teams byes for the seeds %j', (teamCount, expected) => {
  expect([1, 2, 3, 4].filter((seed) => hasBye(seed, teamCount))).toEqual(expected);
});

it('advances nobody from a game that is not final', () => {
  const matches = resolveBracket(buildBracket(3), [buildGame({ id: 'game-0', status: 'awaiting_review' })]);

  expect(matches[1]?.teamIds).toEqual(['1', null]);
});

it('takes the time and rink of a moved game', () => {
  const [match] = resolveBracket(buildBracket(2), [buildGame({ id: 'game-0', startsAt: 99, rink: 'B' })]);

  expect(match).toMatchObject({ startsAtMs: 99, rink: 'B' });
});

it('finds no winner in a double forfeit', () => {
  expect(getWinnerTeamId(buildGame({ status: 'final', homeScore: 0, awayScore: 0 }))).toBeNull();
});

it('eliminates every team except the champion exactly once', () => {
  assertForPlayedBrackets((bracket, games) => {
    const championTeamId = resolveBracket(bracket, games).at(-1)?.winnerTeamId;
    const loserTeamIds = games.flatMap((game) => game.teamIds.filter((id) => id !== getWinnerTeamId(game)));

    expect([championTeamId, ...loserTeamIds].sort()).toEqual(bracket.seededTeamIds);
  });
});

it('puts each winner into the next pairing', () => {
  assertForPlayedBrackets((bracket, games) => {
    const matches = resolveBracket(bracket, games);

    for (const [index, match] of matches.slice(0, -1).entries()) {
      expect(matches[findNextPairingIndex(matches, index)]?.teamIds).toContain(match.winnerTeamId);
    }
  });
});

it('schedules no team twice in a round', () => {
  assertForPlayedBrackets((bracket, games) => {
    const entries = resolveBracket(bracket, games).flatMap(({ round, teamIds }) =>
      teamIds.map((teamId) => `${round} ${teamId}`),
    );

    expect(new Set(entries).size).toBe(entries.length);
  });
});

it('makes the better seed the home team', () => {
  assertForPlayedBrackets((_bracket, games) => {
    for (const game of games) expect(Number(game.homeTeamId)).toBeLessThan(Number(game.awayTeamId));
  });
});

it('keeps the top two seeds apart until the final', () => {
  assertForPlayedBrackets((_bracket, games) => {
    expect(games.slice(0, -1).map((game) => game.teamIds)).not.toContainEqual(['1', '2']);
  });
});
