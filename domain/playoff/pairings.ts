import type { Pairing, PlayoffRound } from './types';
import { LIMITS } from '../limits';
import type { Season } from '../season/types';

export const MIN_PLAYOFF_TEAM_COUNT = 2;
const DEFAULT_PLAYOFF_TEAM_COUNT = 4;

/** The eight-team bracket, in order of play and from top to bottom. Smaller brackets are subsets of it. */
const PAIRINGS: Pairing[] = [
  { round: 'quarterfinal', seeds: [1, 8] },
  { round: 'quarterfinal', seeds: [4, 5] },
  { round: 'quarterfinal', seeds: [2, 7] },
  { round: 'quarterfinal', seeds: [3, 6] },
  { round: 'semifinal', seeds: [1, 4] },
  { round: 'semifinal', seeds: [2, 3] },
  { round: 'final', seeds: [1, 2] },
];

function getMaxTeamCount({ teamIds }: Season): number {
  return Math.min(teamIds.length, LIMITS.season.playoffTeamCount);
}

/** The bracket sizes that the season's teams can fill. */
export function listTeamCounts(season: Season): number[] {
  const sizeCount = getMaxTeamCount(season) - MIN_PLAYOFF_TEAM_COUNT + 1;
  return Array.from({ length: sizeCount }, (_, index) => MIN_PLAYOFF_TEAM_COUNT + index);
}

export function getDefaultTeamCount(season: Season): number {
  const { playoffTeamCount } = season.rules;
  const teamCount = playoffTeamCount < MIN_PLAYOFF_TEAM_COUNT ? DEFAULT_PLAYOFF_TEAM_COUNT : playoffTeamCount;
  return Math.min(teamCount, getMaxTeamCount(season));
}

/** The pairings that are played, in order of play. A seed without an opponent has a bye. */
export function listPairings(teamCount: number): Pairing[] {
  return PAIRINGS.filter(({ seeds }) => seeds[1] <= teamCount);
}

/** Each round that has a game, with all of its pairings, including byes. */
export function listRounds(teamCount: number): { round: PlayoffRound; pairings: Pairing[] }[] {
  const rounds = new Set(listPairings(teamCount).map((pairing) => pairing.round));
  return [...rounds].map((round) => ({
    round,
    pairings: PAIRINGS.filter((pairing) => pairing.round === round),
  }));
}

export function hasBye(seed: number, teamCount: number): boolean {
  const firstRoundPairings = listRounds(teamCount)[0]?.pairings ?? [];
  return firstRoundPairings.some(({ seeds }) => seeds[0] === seed && seeds[1] > teamCount);
}

/** The index of the pairing that the winner of `pairings[index]` plays next, or -1 after the final. */
export function findNextPairingIndex(pairings: Pairing[], index: number): number {
  const winnerSeed = pairings[index]?.seeds[0];
  return pairings.findIndex(
    ({ seeds }, otherIndex) => otherIndex > index && seeds.some((seed) => seed === winnerSeed),
  );
}
