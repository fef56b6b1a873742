import { randomUUID } from 'node:crypto';

import type { z } from 'zod';

import { type Client, createClient, signInClient } from '@dev/emulator/client';
import type { Game } from '@domain/game/types';
import type { publishOperatorSheetCallable } from '@domain/sheet/callables';
import { buildGoal, buildSheetContent } from '@domain/sheet/test-builders';
import type { LineupEntry, SheetContent } from '@domain/sheet/types';
import type { Standings } from '@domain/standings/types';
import type { BoxScore, Leaderboard, PlayerSeasonStats } from '@domain/statistics/types';
import { collections } from '@functions/lib/collections';
import { insertGame, insertRosteredTeam, insertSeason, type RosteredTeam } from '@tests/support/fixtures';

export type Participants = { home: RosteredTeam; away: RosteredTeam; homeCoach: Client; operator: Client };

export async function insertParticipants(): Promise<Participants> {
  const home = await insertRosteredTeam();
  const away = await insertRosteredTeam({ name: 'Blizzard', shortName: 'BLZ' });
  const homeCoach = await signInClient(home.headCoach);
  return { home, away, homeCoach, operator: await createClient({ isOperator: true }) };
}

/** Inserts a game that has started, in a season of its own unless `overrides` names one. */
export async function insertStartedGame(
  { home, away }: Participants,
  overrides: Partial<Game> = {},
): Promise<Game> {
  const seasonId = overrides.seasonId ?? (await insertSeason([home.team, away.team])).id;
  return insertGame({
    seasonId,
    homeTeam: home.team,
    awayTeam: away.team,
    startsAt: Date.now(),
    ...overrides,
  });
}

export function buildLineup({ team, center, winger, defender, goalie }: RosteredTeam): LineupEntry[] {
  return [center, winger, defender, goalie].map(({ userId, profile: { jersey, position } }) => {
    return { teamId: team.id, playerId: userId, jersey, position };
  });
}

/** A sheet on which each team's center scores all of its goals. */
export function buildContent({ home, away }: Participants, homeScore = 2, awayScore = 1): SheetContent {
  const scoringTeams: RosteredTeam[] = [...Array(homeScore).fill(home), ...Array(awayScore).fill(away)];
  return buildSheetContent({
    lineup: [home, away].flatMap(buildLineup),
    goals: scoringTeams.map(({ team, center }) => buildGoal({ teamId: team.id, scorerId: center.userId })),
  });
}

type OperatorSheetInput = z.input<typeof publishOperatorSheetCallable.inputSchema>;

export function buildOperatorSheetInput(
  game: Game,
  content: SheetContent,
  reason: string | null = null,
): OperatorSheetInput {
  return {
    gameId: game.id,
    sheetId: randomUUID(),
    baseSheetId: game.sheetId,
    content,
    photoKeys: [],
    reason,
  };
}

export async function readGame(gameId: string): Promise<Game> {
  return (await collections.games.doc(gameId).get()).data()!;
}

export async function readHistoryActions(gameId: string): Promise<string[]> {
  return (await collections.history(gameId).orderBy('createdAt').get()).docs.map(
    (entry) => entry.data().action,
  );
}

export type Tables = {
  standings: Standings;
  leaderboard: Leaderboard;
  boxScores: BoxScore[];
  playerStats: PlayerSeasonStats[];
};

export async function readTables(seasonId: string): Promise<Tables> {
  const boxScores = await collections.boxScores.where('seasonId', '==', seasonId).get();
  const playerStats = await collections.playerSeasonStats.where('seasonId', '==', seasonId).get();
  return {
    standings: (await collections.standings.doc(seasonId).get()).data()!,
    leaderboard: (await collections.leaderboards.doc(seasonId).get()).data()!,
    boxScores: boxScores.docs.map((snapshot) => snapshot.data()),
    playerStats: playerStats.docs.map((snapshot) => snapshot.data()),
  };
}
