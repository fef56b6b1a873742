import { idSchema } from '@domain/schemas';
import { calculateScore } from '@domain/sheet/score';

import { buildGameContent } from './game-content';
import { seasonFileSchema } from './season-file';

const GAME = {
  id: 'g 1',
  startsAt: '1943-10-30',
  homeTeamId: 'st. louis',
  awayTeamId: 't_2',
  homeScore: 1,
  awayScore: 0,
};
const FILE = {
  name: 'Results only',
  teams: [{ id: 'st. louis', name: 'A team whose name is longer than the limit', shortName: 'STLOUIS' }],
  games: [GAME],
};

it('gives a missing rule its default, and overtime the period length', () => {
  const { rules } = seasonFileSchema.parse({ ...FILE, rules: { periodLengthSec: 1200, points: { tie: 0 } } });

  expect(rules).toMatchObject({
    overtimeLengthSec: 1200,
    points: { regulationWin: 2, tie: 0 },
    forfeitScore: 1,
  });
});

it('shortens names to the limits', () => {
  expect(seasonFileSchema.parse(FILE).teams).toMatchObject([
    { name: 'A team whose name is longer th', shortName: 'STLOU' },
  ]);
});

it('maps an id and its references to the same valid document id', () => {
  const { teams, games } = seasonFileSchema.parse(FILE);

  expect(teams).toMatchObject([{ id: idSchema.parse(games[0]?.homeTeamId), sourceId: 'st. louis' }]);
});

it.each([
  { homeScore: 2, awayScore: 0, decidedIn: 'reg', periods: [1, 1] },
  { homeScore: 1, awayScore: 2, decidedIn: 'ot', periods: [1, 1, 4] },
  { homeScore: 1, awayScore: 2, decidedIn: 'so', periods: [1, 1] },
  { homeScore: 1, awayScore: 1, decidedIn: 'ot', periods: [1, 1] },
  { homeScore: 0, awayScore: 0, decidedIn: 'reg', periods: [] },
])(
  'builds the goals of a results-only $homeScore–$awayScore ($decidedIn)',
  ({ periods, decidedIn, ...score }) => {
    const game = seasonFileSchema.parse({ ...FILE, games: [{ ...GAME, ...score, decidedIn }] }).games[0]!;

    const content = buildGameContent(game, []);

    expect(calculateScore(content, game)).toEqual(score);
    expect(content.goals.map((goal) => goal.period)).toEqual(periods);
  },
);
