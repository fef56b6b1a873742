import { listPairings } from './pairings';
import type { Bracket, BracketMatch } from './types';
import type { Game } from '../game/types';

/** Null until the game is final, and after a tie or a double forfeit. */
export function getWinnerTeamId({ homeTeamId, awayTeamId, homeScore, awayScore }: Game): string | null {
  if (homeScore === null || awayScore === null || homeScore === awayScore) return null;
  return homeScore > awayScore ? homeTeamId : awayTeamId;
}

export function isBracketGame(bracket: Bracket | null, gameId: string): boolean {
  return bracket !== null && bracket.slots.some((slot) => slot.gameId === gameId);
}

/** Advances the winners of `games` through the bracket. The matches are in order of play. */
export function resolveBracket({ seededTeamIds, slots }: Bracket, games: Game[]): BracketMatch[] {
  const teamIdBySeed = new Map<number, string | null>(
    seededTeamIds.map((teamId, index) => [index + 1, teamId]),
  );
  const matches: BracketMatch[] = [];

  for (const [index, pairing] of listPairings(seededTeamIds.length).entries()) {
    const slot = slots[index];
    if (!slot) throw new Error(`Bracket of ${seededTeamIds.length} teams has no slot at index ${index}.`);
    const [firstSeed, secondSeed] = pairing.seeds;
    const game = games.find(({ id }) => id === slot.gameId);
    const winnerTeamId = game ? getWinnerTeamId(game) : null;
    matches.push({
      ...pairing,
      ...slot,
      teamIds: [teamIdBySeed.get(firstSeed) ?? null, teamIdBySeed.get(secondSeed) ?? null],
      winnerTeamId,
    });
    teamIdBySeed.set(firstSeed, winnerTeamId);
  }
  return matches;
}

/** The better seed is the home team. Null until both teams are known. */
export function getMatchSides(
  { seededTeamIds }: Bracket,
  match: BracketMatch,
): Pick<Game, 'homeTeamId' | 'awayTeamId'> | null {
  const [homeTeamId, awayTeamId] = seededTeamIds.filter((teamId) => match.teamIds.includes(teamId));
  return homeTeamId && awayTeamId ? { homeTeamId, awayTeamId } : null;
}
