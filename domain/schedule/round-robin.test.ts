import { assert, constantFrom, integer, property } from 'fast-check';

import {
  buildRoundRobin,
  countRoundRobinGames,
  MEETING_COUNTS,
  type MeetingCount,
  type Pairing,
} from './round-robin';
import { LIMITS } from '../limits';

type RoundRobin = { teams: number[]; meetingCount: MeetingCount; rounds: Pairing<number>[][] };

function assertForEveryRoundRobin(runAssertions: (roundRobin: RoundRobin) => void): void {
  assert(
    property(
      integer({ min: 2, max: LIMITS.season.teamCount }),
      constantFrom(...MEETING_COUNTS),
      (teamCount, meetingCount) => {
        const teams = Array.from({ length: teamCount }, (_, index) => index);
        runAssertions({ teams, meetingCount, rounds: buildRoundRobin(teams, meetingCount) });
      },
    ),
    {
      seed: 2027,
      numRuns: 300,
      examples: [
        [2, 1],
        [3, 2],
        [LIMITS.season.teamCount, 2],
      ],
    },
  );
}

it('has each pair of teams meet meetingCount times', () => {
  assertForEveryRoundRobin(({ teams, meetingCount, rounds }) => {
    const countByPair = new Map<string, number>();
    for (const { homeTeam, awayTeam } of rounds.flat()) {
      const pair = [homeTeam, awayTeam].sort().join();
      countByPair.set(pair, (countByPair.get(pair) ?? 0) + 1);
    }

    expect(countByPair.size).toBe((teams.length * (teams.length - 1)) / 2);
    expect(new Set(countByPair.values())).toEqual(new Set([meetingCount]));
  });
});

it('has no team twice in a round', () => {
  assertForEveryRoundRobin(({ rounds }) => {
    const teamCounts = rounds.map((round) => new Set(round.flatMap(Object.values)).size);

    expect(teamCounts).toEqual(rounds.map((round) => round.length * 2));
  });
});

it('gives each team equal home and away games, or one apart when its game count is odd', () => {
  assertForEveryRoundRobin(({ teams, meetingCount, rounds }) => {
    const games = rounds.flat();
    const gameCount = (teams.length - 1) * meetingCount;

    const differences = teams.map((team) =>
      Math.abs(2 * games.filter((game) => game.homeTeam === team).length - gameCount),
    );

    expect(new Set(differences)).toEqual(new Set([gameCount % 2]));
  });
});

it('never repeats a pairing with the same home team', () => {
  assertForEveryRoundRobin(({ teams, meetingCount, rounds }) => {
    const pairings = new Set(rounds.flat().map(({ homeTeam, awayTeam }) => `${homeTeam},${awayTeam}`));

    expect(pairings.size).toBe(countRoundRobinGames(teams.length, meetingCount));
  });
});
