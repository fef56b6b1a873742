import { compareEventTimes } from '@domain/game/timeline';
import type { DecidedIn } from '@domain/game/types';
import type { Infraction } from '@domain/sheet/infractions';
import { countOpponentGoals, type Score } from '@domain/sheet/score';
import {
  type Goal,
  type GoalieLine,
  type LineupEntry,
  OVERTIME_PERIOD,
  type Penalty,
  type SheetContent,
} from '@domain/sheet/types';

import { createRandom, getCyclicItem, type Random } from './random';
import { DEMO_RULES } from './schedule-season';
import type { Account } from '../emulator/accounts';
import { buildResultsOnlyContent } from '../season-file/game-content';

/** The scores include the shootout goal. */
export type PlannedResult = Score & { decidedIn: DecidedIn };

export type SimulatedTeam = { id: string; strength: number; players: Account[] };
export type Matchup = { seasonId: string; home: SimulatedTeam; away: SimulatedTeam; roundIndex: number };

type EventTime = Pick<Goal, 'period' | 'timeSec'>;

const ATTENDANCE_RATE = 0.88;
const COMMON_INFRACTIONS: Infraction[] = [
  'tripping',
  'hooking',
  'slashing',
  'holding',
  'interference',
  'high_sticking',
  'body_checking',
  'roughing',
];

function drawResult({ home, away }: Matchup, random: Random): PlannedResult {
  const homeScore = home.strength + random.drawInteger(-2, 1);
  const awayScore = away.strength + random.drawInteger(-2, 1);
  const decidedIn = homeScore === awayScore ? random.drawItem(['reg', 'ot', 'so'] as const) : 'reg';
  return { homeScore: decidedIn === 'reg' ? homeScore : homeScore + 1, awayScore, decidedIn };
}

/** Both goalies and the three best scorers never miss a game. */
function drawLineup(team: SimulatedTeam, random: Random): LineupEntry[] {
  return team.players
    .map(({ userId, profile: { jersey, position } }) => ({
      teamId: team.id,
      playerId: userId,
      jersey,
      position,
    }))
    .filter(
      ({ position }, index) => position === 'G' || index < 3 || random.drawFraction() < ATTENDANCE_RATE,
    );
}

function drawRegulationTime(random: Random): EventTime {
  return {
    period: random.drawItem([1, 2, 3] as const),
    timeSec: random.drawInteger(20, DEMO_RULES.periodLengthSec - 5),
  };
}

function drawGoalDetails({ teamId, period }: Goal, skaters: LineupEntry[], random: Random): Goal {
  const playerIds = skaters.filter((entry) => entry.teamId === teamId).map((entry) => entry.playerId);
  const [scorerId = null, assist1Id = null, assist2Id = null] = random
    .shuffleItems(playerIds, (playerId) => 1 / (playerIds.indexOf(playerId) + 1))
    .slice(0, random.drawItem([1, 2, 2, 3, 3]));
  const time =
    period === OVERTIME_PERIOD
      ? { period, timeSec: random.drawInteger(20, DEMO_RULES.overtimeLengthSec) }
      : drawRegulationTime(random);
  return { teamId, ...time, scorerId, assist1Id, assist2Id };
}

function drawPenalty(skaters: LineupEntry[], random: Random): Penalty {
  const { teamId, playerId } = random.drawItem(skaters);
  const offence =
    random.drawFraction() < 0.08
      ? { playerId: null, infraction: 'too_many_players' }
      : { playerId, infraction: random.drawItem(COMMON_INFRACTIONS) };
  return { teamId, ...drawRegulationTime(random), ...offence, minutes: 2 };
}

/** A team's goalies start in alternate rounds. */
function drawGoalieLine(team: SimulatedTeam, goals: Goal[], roundIndex: number, random: Random): GoalieLine {
  const goalies = team.players.filter(({ profile }) => profile.position === 'G');
  const goalsAgainst = countOpponentGoals(goals, team.id);
  return {
    teamId: team.id,
    playerId: getCyclicItem(goalies, roundIndex).userId,
    shotsAgainst: goalsAgainst + random.drawInteger(17, 33),
    goalsAgainst,
  };
}

/** A complete sheet, which depends only on the arguments. Without `result`, the teams' strengths decide. */
export function simulateSheet(matchup: Matchup, result?: PlannedResult): SheetContent {
  const { seasonId, home, away, roundIndex } = matchup;
  const random = createRandom(`${seasonId}:${roundIndex}:${home.id}`);
  const content = buildResultsOnlyContent({
    ...(result ?? drawResult(matchup, random)),
    homeTeamId: home.id,
    awayTeamId: away.id,
  });
  const lineup = [home, away].flatMap((team) => drawLineup(team, random));
  const skaters = lineup.filter((entry) => entry.position !== 'G');
  const goals = content.goals.map((goal) => drawGoalDetails(goal, skaters, random));
  const penalties = Array.from({ length: random.drawInteger(2, 5) }, () => drawPenalty(skaters, random));
  return {
    ...content,
    lineup,
    goals: goals.sort(compareEventTimes),
    penalties: penalties.sort(compareEventTimes),
    goalieLines: [home, away].map((team) => drawGoalieLine(team, goals, roundIndex, random)),
  };
}
