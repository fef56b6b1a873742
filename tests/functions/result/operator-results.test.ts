import { createAccount } from '@dev/emulator/accounts';
import type { Client } from '@dev/emulator/client';
import { submitSheet } from '@dev/season-file/submit-sheet';
import type { Game } from '@domain/game/types';
import { listPlayerRows } from '@domain/leaders/player-rows';
import { LIMITS } from '@domain/limits';
import {
  publishOperatorSheetCallable,
  rebuildSeasonStatsCallable,
  recordForfeitCallable,
} from '@domain/sheet/callables';
import type { SheetContent } from '@domain/sheet/types';
import { collections } from '@functions/lib/collections';
import { expectRefusal } from '@tests/support/expect-refusal';
import { insertMembership } from '@tests/support/fixtures';
import {
  buildContent,
  buildOperatorSheetInput,
  insertParticipants,
  insertStartedGame,
  type Participants,
  readGame,
  readHistoryActions,
  readTables,
} from '@tests/support/result-fixtures';

const REASON = 'Confirmed with the referee.';

let participants: Participants;
let operator: Client;
let game: Game;

beforeAll(async () => {
  participants = await insertParticipants();
  ({ operator } = participants);
});

beforeEach(async () => {
  game = await insertStartedGame(participants);
});

async function publishSheet(content: SheetContent, reason: string | null = null): Promise<void> {
  await operator.call(
    publishOperatorSheetCallable,
    buildOperatorSheetInput(await readGame(game.id), content, reason),
  );
}

function recordForfeit(forfeitedTeamIds: string[]): Promise<null> {
  return operator.call(recordForfeitCallable, { gameId: game.id, forfeitedTeamIds, reason: REASON });
}

describe('publishOperatorSheet', () => {
  it('publishes a result that nobody submitted, once when the call is repeated', async () => {
    const input = buildOperatorSheetInput(game, buildContent(participants));

    await operator.call(publishOperatorSheetCallable, input);
    await operator.call(publishOperatorSheetCallable, input);

    expect(await readGame(game.id)).toMatchObject({ status: 'final', sheetId: input.sheetId, homeScore: 2 });
    expect(await readHistoryActions(game.id)).toEqual(['published']);
  });

  it('refuses other content under a published sheetId', async () => {
    const input = buildOperatorSheetInput(game, buildContent(participants));
    await operator.call(publishOperatorSheetCallable, input);

    const call = operator.call(publishOperatorSheetCallable, {
      ...input,
      content: buildContent(participants, 5),
    });

    await expectRefusal(call, 'sheet_changed');
  });

  it('records the transcription of a photos-only sheet as an edit', async () => {
    const content = buildContent(participants, 0, 0);
    await submitSheet(participants.homeCoach, { gameId: game.id, content, photoKeys: ['photo'] });

    await publishSheet(buildContent(participants));

    expect(await readHistoryActions(game.id)).toEqual(['submitted', 'edited', 'published']);
  });

  it('replaces the totals of a corrected game', async () => {
    const { home, away } = participants;
    await publishSheet(buildContent(participants, 2, 1));

    await publishSheet(buildContent(participants, 0, 3), REASON);

    const { standings, leaderboard } = await readTables(game.seasonId);
    expect(standings.results[game.id]).toMatchObject({ homeScore: 0, awayScore: 3 });
    expect(leaderboard.players[home.center.userId]).toMatchObject({ gamesPlayed: 1, goals: 0 });
    expect(leaderboard.players[away.center.userId]).toMatchObject({ gamesPlayed: 1, goals: 3 });
  });

  it('refuses a correction without a reason', async () => {
    await publishSheet(buildContent(participants));

    await expectRefusal(publishSheet(buildContent(participants, 3)), 'correction_reason_required');
  });

  it('refuses a stale baseSheetId', async () => {
    const staleInput = buildOperatorSheetInput(game, buildContent(participants, 3), REASON);
    await publishSheet(buildContent(participants));

    await expectRefusal(operator.call(publishOperatorSheetCallable, staleInput), 'sheet_changed');
  });

  it('keeps a deleted account eligible and anonymous in a correction', async () => {
    const center = await createAccount();
    const membership = await insertMembership(participants.home.team, center);
    const content = buildContent({ ...participants, home: { ...participants.home, center } });
    await publishSheet(content);
    await collections.memberships.doc(membership.id).delete();
    await collections.profiles.doc(center.userId).delete();

    await publishSheet(content, REASON);

    const { leaderboard } = await readTables(game.seasonId);
    expect(leaderboard.players[center.userId]).toMatchObject({ displayName: null, goals: 2 });
  });

  it('refuses a lineup that exceeds the season’s player limit', async () => {
    const limit = LIMITS.season.playerCount;
    const entries = Array.from({ length: limit - 1 }, (_, index) => [
      `player-${index}`,
      { displayName: 'Kim' },
    ]);
    await collections.leaderboards.doc(game.seasonId).update('players', Object.fromEntries(entries));

    await expectRefusal(publishSheet(buildContent(participants)), 'season_player_limit_exceeded', { limit });
  });
});

describe('recordForfeit', () => {
  it('awards the forfeit score to the opponent, once when the call is repeated', async () => {
    await recordForfeit([game.homeTeamId]);
    await recordForfeit([game.homeTeamId]);

    const { standings } = await readTables(game.seasonId);
    expect(standings.results[game.id]).toMatchObject({ homeScore: 0, awayScore: 1, forfeitReason: REASON });
    expect(await readHistoryActions(game.id)).toEqual(['forfeited']);
  });

  it('removes the player statistics of a published game', async () => {
    await publishSheet(buildContent(participants));

    await recordForfeit(game.teamIds);

    const { leaderboard, boxScores } = await readTables(game.seasonId);
    expect(await readGame(game.id)).toMatchObject({ homeScore: 0, awayScore: 0, sheetId: null });
    expect(listPlayerRows(leaderboard)).toEqual([]);
    expect(boxScores).toEqual([]);
  });

  it('refuses a team that is not in the game', async () => {
    await expectRefusal(recordForfeit(['other']), 'sheet_team_unknown');
  });

  it('refuses a cancelled game', async () => {
    await collections.games.doc(game.id).update({ status: 'cancelled' });

    await expectRefusal(recordForfeit(game.teamIds), 'game_cancelled');
  });
});

describe('rebuildSeasonStats', () => {
  it('repairs every table from the published sheets', async () => {
    const { seasonId } = game;
    await publishSheet(buildContent(participants));
    const expected = await readTables(seasonId);
    await collections.standings.doc(seasonId).update('results', {});
    await collections.leaderboards.doc(seasonId).update('players', {});
    await collections.boxScores.doc(game.id).delete();
    await collections.playerSeasonStats.add({
      id: '',
      seasonId,
      userId: 'orphan',
      goals: 9,
      appearances: {},
    });

    await operator.call(rebuildSeasonStatsCallable, { seasonId });

    expect(await readTables(seasonId)).toMatchObject(expected);
  });
});
