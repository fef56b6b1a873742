import * as fc from 'fast-check';

import { submitSheet } from '@dev/season-file/submit-sheet';
import type { Callable } from '@domain/callable';
import type { Game } from '@domain/game/types';
import { listPlayerRows } from '@domain/leaders/player-rows';
import {
  publishGameCallable,
  publishOperatorSheetCallable,
  rebuildSeasonStatsCallable,
  recordForfeitCallable,
} from '@domain/sheet/callables';
import { countOpponentGoals } from '@domain/sheet/score';
import { buildGoal, buildPenalty, buildSheetContent } from '@domain/sheet/test-builders';
import { type LineupEntry, PENALTY_MINUTES, type SheetContent } from '@domain/sheet/types';
import { fillCounters, hasStatistics } from '@domain/statistics/counters';
import {
  buildContent,
  buildLineup,
  buildOperatorSheetInput,
  insertParticipants,
  insertStartedGame,
  type Participants,
  readGame,
  readTables,
} from '@tests/support/result-fixtures';
import { runCallable } from '@tests/support/run-callable';

let participants: Participants;

beforeAll(async () => {
  participants = await insertParticipants();
});

function runAsOperator({ name }: Callable, input: unknown): Promise<unknown> {
  return runCallable(name, { uid: participants.operator.userId, token: { is_operator: true } }, input);
}

async function insertGames(gameCount: number): Promise<{ seasonId: string; games: Game[] }> {
  const firstGame = await insertStartedGame(participants);
  const { seasonId } = firstGame;
  const games = [firstGame];
  while (games.length < gameCount) games.push(await insertStartedGame(participants, { seasonId }));
  return { seasonId, games };
}

async function submitSheets(games: Game[]): Promise<{ gameId: string; sheetId: string }[]> {
  const revisions = [];
  for (const { id: gameId } of games) {
    const submission = { gameId, content: buildContent(participants), photoKeys: ['photo'] };
    revisions.push({ gameId, sheetId: await submitSheet(participants.homeCoach, submission) });
  }
  return revisions;
}

/** The tables as readers interpret them: an absent counter is 0, and a row of zeros is no row. */
async function readNormalizedTables(seasonId: string) {
  const { leaderboard, playerStats, ...tables } = await readTables(seasonId);
  return {
    ...tables,
    playerRows: new Map(listPlayerRows(leaderboard).map((row) => [row.playerId, row])),
    playerStats: playerStats.filter(hasStatistics).map((stats) => ({ ...stats, ...fillCounters(stats) })),
  };
}

async function expectEveryGameCounted(seasonId: string, gameCount: number): Promise<void> {
  const { standings, playerRows, playerStats } = await readNormalizedTables(seasonId);
  const scorerId = participants.home.center.userId;
  const expected = { gamesPlayed: gameCount, goals: 2 * gameCount };
  expect(Object.keys(standings.results)).toHaveLength(gameCount);
  expect(playerRows.get(scorerId)).toMatchObject(expected);
  expect(playerStats.find(({ userId }) => userId === scorerId)).toMatchObject(expected);
}

function buildEventsArbitrary(lineup: LineupEntry[]): fc.Arbitrary<SheetContent> {
  const entries = fc.shuffledSubarray(lineup, { minLength: 1 });
  const goal = entries.map(([scorer, ...others]) => {
    const { teamId, playerId } = scorer!;
    const [assist1Id = null, assist2Id = null] = others
      .filter((other) => other.teamId === teamId)
      .map((other) => other.playerId);
    return buildGoal({ teamId, scorerId: playerId, assist1Id, assist2Id });
  });
  const penalty = fc
    .tuple(fc.constantFrom(...lineup), fc.constantFrom(...PENALTY_MINUTES))
    .map(([{ teamId, playerId }, minutes]) => buildPenalty({ teamId, playerId, minutes }));

  return fc
    .tuple(
      fc.array(goal, { maxLength: 5 }),
      fc.array(penalty, { maxLength: 3 }),
      fc.subarray(lineup),
      fc.option(fc.nat(30)),
    )
    .map(([goals, penalties, goalies, saveCount]) => {
      const goalieLines = goalies.map(({ teamId, playerId }) => {
        const isStarter = goalies.find((goalie) => goalie.teamId === teamId)?.playerId === playerId;
        const goalsAgainst = isStarter ? countOpponentGoals(goals, teamId) : 0;
        return {
          teamId,
          playerId,
          goalsAgainst,
          shotsAgainst: saveCount === null ? null : saveCount + goalsAgainst,
        };
      });
      return buildSheetContent({ lineup, goals, penalties, goalieLines, isGoallessConfirmed: true });
    });
}

function buildContentArbitrary({ home, away }: Participants): fc.Arbitrary<SheetContent> {
  return fc
    .tuple(fc.subarray([home, away].flatMap(buildLineup), { minLength: 1 }), fc.option(fc.nat(2)))
    .chain(([lineup, jersey]) => buildEventsArbitrary(lineup.map((entry) => ({ ...entry, jersey }))));
}

it('counts each of 20 simultaneous publishes exactly once', async () => {
  const { seasonId, games } = await insertGames(20);
  const revisions = await submitSheets(games);

  await Promise.all(revisions.map((revision) => runAsOperator(publishGameCallable, revision)));

  await expectEveryGameCounted(seasonId, 20);
});

it('loses no publish that runs during a rebuild', async () => {
  const { seasonId, games } = await insertGames(3);
  const [firstRevision, ...otherRevisions] = await submitSheets(games);
  await runAsOperator(publishGameCallable, firstRevision);

  await Promise.all([
    runAsOperator(rebuildSeasonStatsCallable, { seasonId }),
    ...otherRevisions.map((revision) => runAsOperator(publishGameCallable, revision)),
  ]);

  await expectEveryGameCounted(seasonId, 3);
});

it('stores the same tables as a rebuild after any sequence of publishes, corrections and forfeits', async () => {
  const reason = 'Reviewed.';
  const forfeit = fc.subarray([participants.home.team.id, participants.away.team.id], { minLength: 1 });
  const result = fc.oneof({ arbitrary: buildContentArbitrary(participants), weight: 4 }, forfeit);
  const steps = fc.array(fc.record({ gameIndex: fc.nat(2), result }), { minLength: 4, maxLength: 8 });

  const property = fc.asyncProperty(steps, async (sequence) => {
    const { seasonId, games } = await insertGames(3);
    for (const step of sequence) {
      const game = await readGame(games[step.gameIndex]!.id);
      await (Array.isArray(step.result)
        ? runAsOperator(recordForfeitCallable, { gameId: game.id, forfeitedTeamIds: step.result, reason })
        : runAsOperator(publishOperatorSheetCallable, buildOperatorSheetInput(game, step.result, reason)));
    }
    const storedTables = await readNormalizedTables(seasonId);

    await runAsOperator(rebuildSeasonStatsCallable, { seasonId });

    expect(storedTables).toEqual(await readNormalizedTables(seasonId));
  });

  await fc.assert(property, { seed: 2027, numRuns: 10 });
});
