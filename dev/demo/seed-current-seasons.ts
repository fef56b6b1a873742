import type { DecidedIn } from '@domain/game/types';
import { buildRoundRobin } from '@domain/schedule/round-robin';

import { DEMO_IDS } from './demo-league';
import {
  cancelGame,
  publishAndCorrectGame,
  recordBearsForfeit,
  returnIncompleteSheet,
  submitForReview,
  submitPhotosOnly,
} from './game-states';
import { type GameScript, playGame, playGames, type ScriptedResult } from './play-game';
import { getCyclicItem } from './random';
import { buildSlot, buildWeeklyGames, type DemoGame, scheduleSeason } from './schedule-season';
import type { DemoLeague } from './seed-teams';

type RoundPlan = {
  dayOffset: number;
  id?: string;
  result?: ScriptedResult;
  /** Absent for a game that stays scheduled. */
  advance?: (league: DemoLeague, script: GameScript) => Promise<void>;
};

const { seasons, teams, games: ids } = DEMO_IDS;

function buildResult(goalsFor: number, goalsAgainst: number, decidedIn: DecidedIn = 'reg'): ScriptedResult {
  return { goalsFor, goalsAgainst, decidedIn };
}

/** The last team meets the others in this order, three times over. */
const DIVISION_2_TEAM_IDS = [
  teams.sharks,
  teams.bears,
  teams.blizzard,
  teams.tigers,
  teams.wolves,
  teams.iceOwls,
];
const DIVISION_1_TEAM_IDS = [teams.penguins, teams.foxes, teams.eagles, teams.rockets];

const ICE_OWLS_ROUNDS: RoundPlan[] = [
  { dayOffset: -69, advance: playGame, result: buildResult(4, 0) },
  { dayOffset: -62, advance: cancelGame, id: ids.cancelled },
  { dayOffset: -55, advance: playGame, result: buildResult(2, 4) },
  { dayOffset: -48, advance: playGame, id: ids.finalShootout, result: buildResult(3, 4, 'so') },
  { dayOffset: -41, advance: publishAndCorrectGame, id: ids.corrected, result: buildResult(5, 3) },
  { dayOffset: -34, advance: playGame, result: buildResult(6, 2) },
  { dayOffset: -27, advance: recordBearsForfeit, id: ids.forfeit },
  { dayOffset: -20, advance: playGame, id: ids.finalOvertime, result: buildResult(3, 2, 'ot') },
  { dayOffset: -13, advance: playGame, id: ids.finalRegulation, result: buildResult(5, 1) },
  { dayOffset: -9, advance: returnIncompleteSheet, id: ids.returned, result: buildResult(4, 2) },
  { dayOffset: -6, advance: submitPhotosOnly, id: ids.photosOnly, result: buildResult(2, 3) },
  { dayOffset: -4, advance: submitForReview, id: ids.awaitingReview, result: buildResult(4, 1) },
  { dayOffset: -1, id: ids.awaitingSheet },
  { dayOffset: 2, id: ids.upcoming },
  { dayOffset: 16 },
];

function isIceOwlsGame({ homeTeamId, awayTeamId }: DemoGame): boolean {
  return [homeTeamId, awayTeamId].includes(teams.iceOwls);
}

function hasStarted(game: DemoGame): boolean {
  return game.startsAt < Date.now();
}

function applyRoundPlan(game: DemoGame): DemoGame & RoundPlan {
  const plan = getCyclicItem(ICE_OWLS_ROUNDS, game.roundIndex);
  return { ...game, ...plan, ...buildSlot(plan.dayOffset, game.roundIndex % 2 === 1 ? 0 : game.roundIndex) };
}

export async function seedDivision1(league: DemoLeague): Promise<void> {
  const seasonId = seasons.otherDivision;
  const games = buildWeeklyGames(seasonId, buildRoundRobin(DIVISION_1_TEAM_IDS, 2), -26);
  await scheduleSeason(league.operator, { seasonId, divisionName: '디비전 1', playoffTeamCount: 2, games });
  await playGames(league, games.filter(hasStarted));
}

export async function seedDivision2(league: DemoLeague): Promise<void> {
  const seasonId = seasons.current;
  const rounds = [...buildRoundRobin(DIVISION_2_TEAM_IDS, 2), ...buildRoundRobin(DIVISION_2_TEAM_IDS, 1)];
  const weeklyGames = buildWeeklyGames(seasonId, rounds, -66);
  const iceOwlsGames = weeklyGames.filter(isIceOwlsGame).map(applyRoundPlan);
  const otherGames = weeklyGames.filter((game) => !isIceOwlsGame(game));

  const games = [...iceOwlsGames, ...otherGames];
  await scheduleSeason(league.operator, { seasonId, divisionName: '디비전 2', playoffTeamCount: 4, games });
  await playGames(league, otherGames.filter(hasStarted));
  for (const game of iceOwlsGames) await game.advance?.(league, game);
}
