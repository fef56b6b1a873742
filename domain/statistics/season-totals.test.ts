import { buildBoxScore } from './box-score';
import { calculateTotalsDeltas, sumBoxScores } from './season-totals';
import type { BoxScore } from './types';
import { buildGoal, buildGoalieLine, buildSheetContent } from '../sheet/test-builders';
import type { SheetContent } from '../sheet/types';

function buildGameBoxScore(gameId: string, overrides: Partial<SheetContent>): BoxScore {
  return buildBoxScore({ id: gameId, seasonId: 'season' }, buildSheetContent(overrides), new Map());
}

/** A game in which only the player `kim` dresses. */
function buildScorerBoxScore(gameId: string, teamId: string, goalCount: number): BoxScore {
  return buildGameBoxScore(gameId, {
    lineup: [{ teamId, playerId: 'kim', jersey: 17, position: 'F' }],
    goals: Array(goalCount).fill(buildGoal({ teamId, scorerId: 'kim' })),
  });
}

describe('sumBoxScores', () => {
  it('keeps one row across a transfer and names the team of each appearance', () => {
    const totals = sumBoxScores([
      buildScorerBoxScore('first', 'a', 2),
      buildScorerBoxScore('second', 'b', 1),
    ]);

    expect(totals.get('kim')).toMatchObject({
      counters: { gamesPlayed: 2, goals: 3 },
      appearances: { first: { teamId: 'a' }, second: { teamId: 'b' } },
    });
  });

  it('lists no appearance for an unused backup', () => {
    const totals = sumBoxScores([buildGameBoxScore('game', { goalieLines: [buildGoalieLine()] })]);

    expect(totals.get('home-backup')?.appearances).toEqual({});
  });
});

describe('calculateTotalsDeltas', () => {
  const boxScore = buildScorerBoxScore('game', 'a', 2);

  it('adds only the counters that are not zero', () => {
    expect(calculateTotalsDeltas(null, boxScore)).toEqual([
      { playerId: 'kim', counters: { gamesPlayed: 1, goals: 2 }, gameCountByUniform: { a_17: 1 } },
    ]);
  });

  it('applies only the difference for a correction', () => {
    expect(calculateTotalsDeltas(boxScore, buildScorerBoxScore('game', 'b', 1))).toEqual([
      { playerId: 'kim', counters: { goals: -1 }, gameCountByUniform: { a_17: -1, b_17: 1 } },
    ]);
  });

  it('subtracts everything when the box score is removed', () => {
    expect(calculateTotalsDeltas(boxScore, null)).toEqual([
      { playerId: 'kim', counters: { gamesPlayed: -1, goals: -2 }, gameCountByUniform: { a_17: -1 } },
    ]);
  });
});
