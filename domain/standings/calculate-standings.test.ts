import fc from 'fast-check';

import { buildGameResult } from '@tests/support/builders';

import { calculateStandings } from './calculate-standings';
import type { GameResult, StandingsRow } from './types';
import { DECIDED_IN_VALUES, type DecidedIn } from '../game/types';
import { DEFAULT_SEASON_RULES } from '../season/rules';
import { type PointAdjustment, type SeasonRules, TIE_BREAKERS } from '../season/types';

const TEAM_IDS = ['A', 'B', 'C', 'D'];

function buildResult(
  homeTeamId: string,
  awayTeamId: string,
  homeScore: number,
  awayScore: number,
  decidedIn: DecidedIn = 'reg',
): GameResult {
  return buildGameResult({ homeTeamId, awayTeamId, homeScore, awayScore, decidedIn });
}

function calculateRows(
  results: GameResult[],
  rules: Partial<SeasonRules> = {},
  pointAdjustments: PointAdjustment[] = [],
): StandingsRow[] {
  return calculateStandings(results, {
    teamIds: TEAM_IDS,
    rules: { ...DEFAULT_SEASON_RULES, ...rules },
    pointAdjustments,
  });
}

function findTeamRow(rows: StandingsRow[], teamId: string): StandingsRow | undefined {
  return rows.find((row) => row.teamId === teamId);
}

function formatRanks(rows: StandingsRow[]): string {
  return rows.map((row) => `${row.rank}${row.teamId}`).join(' ');
}

describe('records', () => {
  it('gives a team with no games a row of zeros', () => {
    const rows = calculateRows([buildResult('A', 'B', 1, 0)]);

    expect(findTeamRow(rows, 'C')).toMatchObject({
      gamesPlayed: 0,
      wins: 0,
      losses: 0,
      overtimeLosses: 0,
      ties: 0,
      points: 0,
      goalsFor: 0,
      goalsAgainst: 0,
    });
  });

  it('awards 2 points for a regulation win and none for the loss', () => {
    const rows = calculateRows([buildResult('A', 'B', 1, 4)]);

    expect(findTeamRow(rows, 'B')).toMatchObject({ wins: 1, points: 2, goalsFor: 4, goalsAgainst: 1 });
    expect(findTeamRow(rows, 'A')).toMatchObject({ losses: 1, overtimeLosses: 0, points: 0 });
  });

  it.each(['ot', 'so'] as const)('awards 1 point for a loss decided in %s', (decidedIn) => {
    const rows = calculateRows([buildResult('A', 'B', 3, 2, decidedIn)]);

    expect(findTeamRow(rows, 'A')).toMatchObject({ wins: 1, points: 2, goalsFor: 3, goalsAgainst: 2 });
    expect(findTeamRow(rows, 'B')).toMatchObject({ losses: 0, overtimeLosses: 1, points: 1 });
  });

  it.each(['reg', 'ot'] as const)('counts level scores after %s as a tie', (decidedIn) => {
    const rows = calculateRows([buildResult('A', 'B', 2, 2, decidedIn)]);

    expect(findTeamRow(rows, 'B')).toMatchObject({ ties: 1, overtimeLosses: 0, points: 1 });
  });

  it('applies a 3-2-1-0 points system', () => {
    const results = [buildResult('A', 'D', 2, 0), buildResult('B', 'C', 2, 1, 'ot')];

    const rows = calculateRows(results, {
      points: { regulationWin: 3, overtimeWin: 2, overtimeLoss: 1, tie: 1 },
    });

    expect(rows.map((row) => row.points)).toEqual([3, 2, 1, 0]);
  });

  it('counts a forfeit as a regulation result', () => {
    const rows = calculateRows([{ ...buildResult('A', 'B', 0, 1), forfeitedTeamIds: ['A'] }]);

    expect(findTeamRow(rows, 'A')).toMatchObject({ losses: 1, points: 0 });
    expect(findTeamRow(rows, 'B')).toMatchObject({ wins: 1, points: 2, goalsFor: 1 });
  });

  it.each(['A', 'B'])('counts a double forfeit as a loss for team %s', (teamId) => {
    const rows = calculateRows([{ ...buildResult('A', 'B', 0, 0), forfeitedTeamIds: ['A', 'B'] }]);

    expect(findTeamRow(rows, teamId)).toMatchObject({ gamesPlayed: 1, losses: 1, ties: 0, points: 0 });
  });

  it('adds every point adjustment of a team before ranking', () => {
    const adjustments = [-2, -1].map((points) => ({ id: `${points}`, teamId: 'A', points, reason: 'Late' }));

    const rows = calculateRows([buildResult('A', 'B', 1, 0)], {}, adjustments);

    expect(findTeamRow(rows, 'A')).toMatchObject({ points: -1, rank: 4 });
  });
});

describe('ranks', () => {
  const circularResults = [
    buildResult('A', 'B', 5, 1),
    buildResult('B', 'C', 2, 1),
    buildResult('C', 'A', 3, 2),
    buildResult('A', 'D', 1, 0),
    buildResult('B', 'D', 10, 0),
    buildResult('C', 'D', 1, 0),
  ];

  it('shares a rank between rows equal on every tie-breaker', () => {
    const rows = calculateRows([buildResult('A', 'D', 3, 0), buildResult('B', 'C', 1, 1)]);

    expect(formatRanks(rows)).toBe('1A 2B 2C 4D');
  });

  it('compares wins before goal difference', () => {
    const rows = calculateRows([
      buildResult('B', 'D', 1, 0),
      buildResult('C', 'B', 9, 0),
      buildResult('A', 'C', 0, 0),
      buildResult('A', 'D', 0, 0),
    ]);

    expect(formatRanks(rows)).toBe('1C 2B 3A 4D');
  });

  it('compares goals for when goal difference is level', () => {
    const rows = calculateRows([buildResult('A', 'C', 1, 0), buildResult('B', 'D', 5, 4)]);

    expect(formatRanks(rows)).toBe('1B 2A 3D 4C');
  });

  it('compares regulation wins when the season lists them', () => {
    const results = [buildResult('A', 'C', 5, 4, 'ot'), buildResult('B', 'D', 1, 0)];

    expect(formatRanks(calculateRows(results, { tieBreakers: ['regulationWins'] }))).toBe('1B 2A 3C 4D');
  });

  it('orders a three-way tie by overall goal difference by default', () => {
    expect(formatRanks(calculateRows(circularResults))).toBe('1B 2A 3C 4D');
  });

  it('orders a three-way tie by goal difference in mutual games with headToHead', () => {
    expect(formatRanks(calculateRows(circularResults, { tieBreakers: ['headToHead'] }))).toBe('1A 2C 3B 4D');
  });

  it('compares points in mutual games before their goal difference', () => {
    const results = [
      buildResult('A', 'B', 9, 0),
      buildResult('B', 'A', 1, 0),
      buildResult('B', 'A', 1, 0),
      buildResult('A', 'C', 1, 0),
    ];

    expect(formatRanks(calculateRows(results, { tieBreakers: ['headToHead'] }))).toBe('1B 2A 3C 3D');
  });

  it('applies the next tie-breaker when the tied teams have not met', () => {
    const results = [buildResult('A', 'C', 1, 0), buildResult('B', 'D', 4, 0)];

    const rows = calculateRows(results, { tieBreakers: ['headToHead', 'goalDifference'] });

    expect(formatRanks(rows)).toBe('1B 2A 3C 4D');
  });
});

describe('properties', () => {
  const resultsArbitrary = fc.array(
    fc
      .tuple(
        fc.shuffledSubarray(TEAM_IDS, { minLength: 2, maxLength: 2 }),
        fc.nat(4),
        fc.nat(4),
        fc.constantFrom(...DECIDED_IN_VALUES),
      )
      .map(([teamIds, ...score]) => buildResult(teamIds[0]!, teamIds[1]!, ...score)),
  );

  it('keeps games played equal to W + L + OTL + T', () => {
    const property = fc.property(resultsArbitrary, (results) => {
      for (const row of calculateRows(results)) {
        expect(row.gamesPlayed).toBe(row.wins + row.losses + row.overtimeLosses + row.ties);
      }
    });

    fc.assert(property, { seed: 1 });
  });

  it('gives the same table in any publish order', () => {
    const property = fc.property(
      resultsArbitrary,
      fc.shuffledSubarray([...TIE_BREAKERS]),
      (results, tieBreakers) => {
        const reversedResults = [...results].reverse();

        expect(calculateRows(reversedResults, { tieBreakers })).toEqual(
          calculateRows(results, { tieBreakers }),
        );
      },
    );

    fc.assert(property, { seed: 2 });
  });
});
