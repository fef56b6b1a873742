import { randomUUID } from 'node:crypto';

import type { Client } from '@dev/emulator/client';
import type { Game } from '@domain/game/types';
import { startPlayoffsCallable, type StartPlayoffsInput } from '@domain/playoff/callables';
import type { Season } from '@domain/season/types';
import { publishOperatorSheetCallable } from '@domain/sheet/callables';
import { buildGoal, buildSheetContent } from '@domain/sheet/test-builders';
import { DAY_MS } from '@domain/time/seoul-time';
import { collections } from '@functions/lib/collections';
import { buildGameResult } from '@tests/support/builders';
import { insertSeason, insertTeam } from '@tests/support/fixtures';

import { buildOperatorSheetInput, readGame } from './result-fixtures';

export const FOUR_TEAM_NAMES = ['Owls', 'Bears', 'Tigers', 'Wolves'];

/** Inserts a season without results, in which every team shares the first rank. */
export async function insertUnplayedSeason(
  teamNames = FOUR_TEAM_NAMES,
  overrides: Partial<Season> = {},
): Promise<Season> {
  const teams = await Promise.all(
    teamNames.map((name) => insertTeam({ name, shortName: name.slice(0, 3).toUpperCase() })),
  );
  return insertSeason(teams, overrides);
}

/** Inserts a season in which each team has beaten every later team 1–0. */
export async function insertRankedSeason(
  teamNames = FOUR_TEAM_NAMES,
  overrides: Partial<Season> = {},
): Promise<Season> {
  const season = await insertUnplayedSeason(teamNames, overrides);
  const results = season.teamIds.flatMap((homeTeamId, index) =>
    season.teamIds
      .slice(index + 1)
      .map((awayTeamId) => [randomUUID(), buildGameResult({ homeTeamId, awayTeamId })]),
  );
  await collections.standings.doc(season.id).update('results', Object.fromEntries(results));
  return season;
}

export function buildStartInput(season: Season, teamCount = season.teamIds.length): StartPlayoffsInput {
  return {
    seasonId: season.id,
    playoffSeasonId: randomUUID(),
    seededTeamIds: season.teamIds.slice(0, teamCount),
    slots: Array.from({ length: teamCount - 1 }, (_, index) => ({
      startsAtMs: Date.now() + (index + 1) * DAY_MS,
      rink: `Rink ${index + 1}`,
    })),
  };
}

export async function readSeason(seasonId: string): Promise<Season> {
  return (await collections.seasons.doc(seasonId).get()).data()!;
}

/** Earliest first. */
export async function readSeasonGames(seasonId: string): Promise<Game[]> {
  const { docs } = await collections.games.where('seasonId', '==', seasonId).get();
  return docs.map((snapshot) => snapshot.data()).sort((first, second) => first.startsAt - second.startsAt);
}

/** Starts playoffs of all the season's teams and returns the knockout season. */
export async function startPlayoffs(operator: Client, season: Season): Promise<Season> {
  const input = buildStartInput(season);
  await operator.call(startPlayoffsCallable, input);
  return readSeason(input.playoffSeasonId);
}

/** Publishes a result of unattributed goals, or corrects a final game to it. */
export async function publishScore(
  operator: Client,
  gameId: string,
  homeScore: number,
  awayScore: number,
): Promise<void> {
  const game = await readGame(gameId);
  const scoringTeamIds: string[] = [
    ...Array(homeScore).fill(game.homeTeamId),
    ...Array(awayScore).fill(game.awayTeamId),
  ];
  const content = buildSheetContent({
    lineup: [],
    goals: scoringTeamIds.map((teamId) => buildGoal({ teamId, scorerId: null })),
  });
  const reason = game.status === 'final' ? 'Score corrected' : null;
  await operator.call(publishOperatorSheetCallable, buildOperatorSheetInput(game, content, reason));
}

export function getBracketGameId(playoffSeason: Season, slotIndex: number): string {
  return playoffSeason.bracket!.slots[slotIndex]!.gameId;
}
