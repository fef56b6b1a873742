import { listPairings } from './pairings';
import type { Bracket, BracketMatch } from './types';
import { buildScheduledGame } from '../game/scheduled-game';
import type { Game } from '../game/types';
import type { TeamSummary } from '../team/types';

/** Null until the game is final, and after a tie or a double forfeit. */
export function getWinnerTeamId({ homeTeamId, awayTeamId, homeScore, awayScore }: Game): string | null {
  if (homeScore === null || awayScore === null || homeScore === awayScore) return null;
  return homeScore > awayScore ? homeTeamId : awayTeamId;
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
      gameId: slot.gameId,
      startsAtMs: game?.startsAt ?? slot.startsAtMs,
      rink: game?.rink ?? slot.rink,
      teamIds: [teamIdBySeed.get(firstSeed) ?? null, teamIdBySeed.get(secondSeed) ?? null],
      winnerTeamId,
    });
    teamIdBySeed.set(firstSeed, winnerTeamId);
  }
  return matches;
}

/** The match's game, or null until both teams are known. `seededTeams` has the best seed, the home team, first. */
export function buildMatchGame(
  match: BracketMatch,
  seasonId: string,
  seededTeams: TeamSummary[],
): Game | null {
  const { gameId, teamIds, startsAtMs, rink } = match;
  const [homeTeam, awayTeam] = seededTeams.filter((team) => teamIds.includes(team.id));
  if (!homeTeam || !awayTeam) return null;
  return buildScheduledGame({ id: gameId, seasonId, homeTeam, awayTeam, startsAt: startsAtMs, rink });
}
