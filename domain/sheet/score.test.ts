import { calculateForfeitScore, calculateScore, isPhotosOnly } from './score';
import { buildGoal, buildSheetContent } from './test-builders';

const GAME = { homeTeamId: 'home', awayTeamId: 'away' };

it('counts a guest goal for its team', () => {
  const content = buildSheetContent({ goals: [buildGoal({ teamId: 'away', scorerId: null })] });

  expect(calculateScore(content, GAME)).toEqual({ homeScore: 0, awayScore: 1 });
});

it('scores 3–2 when the home team wins the shootout after 2–2', () => {
  const goals = ['home', 'away', 'home', 'away'].map((teamId) => buildGoal({ teamId }));
  const content = buildSheetContent({ goals, decidedIn: 'so', shootoutWinnerTeamId: 'home' });

  expect(calculateScore(content, GAME)).toEqual({ homeScore: 3, awayScore: 2 });
});

it('gives the forfeit score to the opponent of the forfeiting team', () => {
  expect(calculateForfeitScore(GAME, ['home'], 5)).toEqual({ homeScore: 0, awayScore: 5 });
});

it('scores a double forfeit 0–0', () => {
  expect(calculateForfeitScore(GAME, ['home', 'away'], 5)).toEqual({ homeScore: 0, awayScore: 0 });
});

it('treats a sheet without goals as photos-only until the goalless result is confirmed', () => {
  expect(isPhotosOnly({ goals: [], isGoallessConfirmed: false })).toBe(true);
  expect(isPhotosOnly({ goals: [], isGoallessConfirmed: true })).toBe(false);
});
