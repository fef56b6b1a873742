import { buildTimeline, type TimelineContent } from './timeline';
import type { Goal, Period } from '../sheet/types';

function buildGoal(teamId: string, period: Period, timeSec: number): Goal {
  return { teamId, period, timeSec, scorerId: null, assist1Id: null, assist2Id: null };
}

function buildPeriods(content: Partial<TimelineContent>) {
  return buildTimeline({ goals: [], penalties: [], decidedIn: 'reg', ...content }, 'home');
}

function listEntries(content: Partial<TimelineContent>) {
  return buildPeriods(content).flatMap((period) => period.entries);
}

const UNSORTED_GOALS = [
  buildGoal('home', 3, 10),
  buildGoal('away', 1, 50),
  buildGoal('home', 1, 20),
  buildGoal('home', 3, 90),
];

it('keeps a running score in time order', () => {
  expect(listEntries({ goals: UNSORTED_GOALS })).toMatchObject([
    { homeScore: 1, awayScore: 0 },
    { homeScore: 1, awayScore: 1 },
    { homeScore: 2, awayScore: 1 },
    { homeScore: 3, awayScore: 1 },
  ]);
});

it('counts goals by period', () => {
  expect(
    buildPeriods({ goals: UNSORTED_GOALS }).map((period) => [period.homeGoalCount, period.awayGoalCount]),
  ).toEqual([
    [1, 1],
    [0, 0],
    [2, 0],
  ]);
});

it('marks the second goal of a 3–1 winner as the game winner', () => {
  expect(listEntries({ goals: UNSORTED_GOALS })).toMatchObject(
    [false, false, true, false].map((isGameWinner) => ({ isGameWinner })),
  );
});

it('marks no game winner when the goals are level', () => {
  expect(listEntries({ goals: [buildGoal('home', 1, 1), buildGoal('away', 1, 2)] })).toMatchObject([
    { isGameWinner: false },
    { isGameWinner: false },
  ]);
});

it('sorts a penalty between the goals around it', () => {
  const penalty = {
    teamId: 'away',
    period: 1,
    timeSec: 30,
    playerId: null,
    infraction: 'tripping',
    minutes: 2,
  } as const;

  const [firstPeriod] = buildPeriods({ goals: UNSORTED_GOALS, penalties: [penalty] });

  expect(firstPeriod?.entries.map((entry) => entry.type)).toEqual(['goal', 'penalty', 'goal']);
});

it.each([
  ['reg', 3],
  ['ot', 4],
] as const)('lists the periods of a game decided in %s', (decidedIn, expectedCount) => {
  expect(buildPeriods({ decidedIn })).toHaveLength(expectedCount);
});
