import { type Client, signInClient } from '@dev/emulator/client';
import { type SheetSubmission, storeSheet, submitSheet } from '@dev/season-file/submit-sheet';
import type { Game } from '@domain/game/types';
import {
  publishGameCallable,
  returnGameSheetCallable,
  submitGameSheetCallable,
} from '@domain/sheet/callables';
import { buildPenalty } from '@domain/sheet/test-builders';
import type { SheetContent } from '@domain/sheet/types';
import { collections } from '@functions/lib/collections';
import { readDeliveredAlerts } from '@tests/support/alert-fixtures';
import { expectRefusal } from '@tests/support/expect-refusal';
import { insertPhoto } from '@tests/support/media-fixtures';
import {
  buildContent,
  insertParticipants,
  insertStartedGame,
  type Participants,
  readGame,
  readHistoryActions,
  readTables,
} from '@tests/support/result-fixtures';

const NOTE = 'The second photo is blurred.';

let participants: Participants;
let homeCoach: Client;
let awayCoach: Client;
let operator: Client;
let game: Game;

beforeAll(async () => {
  participants = await insertParticipants();
  ({ homeCoach, operator } = participants);
  awayCoach = await signInClient(participants.away.headCoach);
});

beforeEach(async () => {
  game = await insertStartedGame(participants);
});

function buildSubmission(overrides: Partial<SheetContent> = {}): SheetSubmission {
  return { gameId: game.id, content: { ...buildContent(participants), ...overrides }, photoKeys: ['photo'] };
}

async function submitRevision(overrides: Partial<SheetContent> = {}, staff = homeCoach) {
  return { gameId: game.id, sheetId: await submitSheet(staff, buildSubmission(overrides)) };
}

async function readAlertTypes({ userId }: Client): Promise<string[]> {
  const alerts = (await readDeliveredAlerts(game.id)).filter((alert) => alert.userId === userId);
  return alerts.map((alert) => alert.type).sort();
}

describe('submitGameSheet', () => {
  it('moves the game to awaiting_review without revealing the score', async () => {
    const { sheetId } = await submitRevision();

    expect(await readGame(game.id)).toMatchObject({ status: 'awaiting_review', sheetId, homeScore: null });
  });

  it('refuses a player', async () => {
    const player = await signInClient(participants.home.center);

    await expect(
      player.call(submitGameSheetCallable, { gameId: game.id, sheetId: 'sheet' }),
    ).rejects.toMatchObject({
      code: 'functions/permission-denied',
    });
  });

  it('refuses a revision that another user stored', async () => {
    const sheetId = await storeSheet(homeCoach, buildSubmission());

    await expectRefusal(
      awayCoach.call(submitGameSheetCallable, { gameId: game.id, sheetId }),
      'permission_denied',
    );
  });

  it('refuses a penalty at 15:01 and names the row', async () => {
    const penalties = [buildPenalty({ teamId: game.homeTeamId, playerId: null, timeSec: 901 })];

    await expect(submitRevision({ penalties })).rejects.toHaveProperty('details', {
      reason: 'penalty_time_out_of_range',
      values: { row: 1, minutes: 15 },
      list: 'penalties',
      rowIndex: 0,
    });
  });

  it.each([
    ['stranger', 'lineup_player_ineligible'],
    ['not/an/id', 'invalid_input'],
  ])('refuses the lineup player %s as %s', async (playerId, reason) => {
    const lineup = [{ teamId: game.homeTeamId, playerId, jersey: 9, position: null }];

    await expect(submitRevision({ lineup })).rejects.toMatchObject({ details: { reason } });
  });

  it('transfers only the submitter’s own photos to the game', async () => {
    const photoKeys = [await insertPhoto(homeCoach.userId), await insertPhoto(awayCoach.userId)];

    await submitSheet(homeCoach, { ...buildSubmission(), photoKeys });

    const gamePhotos = await collections.media.where('ownerId', '==', game.id).get();
    expect(gamePhotos.docs.map((photo) => photo.id)).toEqual([photoKeys[0]]);
  });

  it('accepts one of two simultaneous sheets', async () => {
    await Promise.allSettled([submitRevision(), submitRevision({}, awayCoach)]);

    expect(await readHistoryActions(game.id)).toEqual(['submitted']);
  });

  it('tells the other team who submitted', async () => {
    await submitRevision();

    const call = awayCoach.call(submitGameSheetCallable, { gameId: game.id, sheetId: 'refused-batch' });

    await expectRefusal(call, 'sheet_already_submitted', { teamName: 'Ice Owls' });
  });
});

describe('returnGameSheet', () => {
  beforeEach(async () => {
    await operator.call(returnGameSheetCallable, { ...(await submitRevision()), note: NOTE });
  });

  it('stores the note on the returned game', async () => {
    expect(await readGame(game.id)).toMatchObject({ status: 'returned', reviewNote: NOTE });
  });

  it('lets the other team resubmit', async () => {
    const { sheetId } = await submitRevision({}, awayCoach);

    expect(await readGame(game.id)).toMatchObject({ status: 'awaiting_review', sheetId, reviewNote: null });
  });
});

describe('publishGame', () => {
  it('makes the game final and updates every table', async () => {
    const scorerId = participants.home.center.userId;

    await operator.call(publishGameCallable, await submitRevision());

    expect(await readGame(game.id)).toMatchObject({ status: 'final', homeScore: 2, awayScore: 1 });
    expect(await readTables(game.seasonId)).toMatchObject({
      standings: { results: { [game.id]: { homeScore: 2, awayScore: 1, decidedIn: 'reg' } } },
      leaderboard: { players: { [scorerId]: { displayName: 'OWL Center', gamesPlayed: 1, goals: 2 } } },
      boxScores: [{ players: { [scorerId]: { goals: 2 } } }],
      playerStats: expect.arrayContaining([expect.objectContaining({ userId: scorerId, goals: 2 })]),
    });
  });

  it('refuses a photos-only sheet', async () => {
    await expectRefusal(
      operator.call(publishGameCallable, await submitRevision({ goals: [] })),
      'sheet_photos_only',
    );
  });

  it('publishes a confirmed goalless game as 0–0', async () => {
    await operator.call(publishGameCallable, await submitRevision({ goals: [], isGoallessConfirmed: true }));

    expect(await readGame(game.id)).toMatchObject({ status: 'final', homeScore: 0, awayScore: 0 });
  });
});

describe('after a return and a resubmission', () => {
  let returnedRevision: { gameId: string; sheetId: string };
  let currentRevision: { gameId: string; sheetId: string };

  beforeEach(async () => {
    returnedRevision = await submitRevision();
    await operator.call(returnGameSheetCallable, { ...returnedRevision, note: NOTE });
    currentRevision = await submitRevision(buildContent(participants, 3, 0));
  });

  it('refuses to publish the replaced revision', async () => {
    await expectRefusal(operator.call(publishGameCallable, returnedRevision), 'sheet_changed');
  });

  it('counts three goals once when every call is repeated', async () => {
    await operator.call(publishGameCallable, currentRevision);

    await homeCoach.call(submitGameSheetCallable, returnedRevision);
    await operator.call(returnGameSheetCallable, { ...returnedRevision, note: NOTE });
    await homeCoach.call(submitGameSheetCallable, currentRevision);
    await operator.call(publishGameCallable, currentRevision);

    const { leaderboard } = await readTables(game.seasonId);
    expect(leaderboard.players[participants.home.center.userId]?.goals).toBe(3);
    expect(await readHistoryActions(game.id)).toEqual(['submitted', 'returned', 'submitted', 'published']);
  });

  it('alerts operators of each sheet', async () => {
    expect(await readAlertTypes(operator)).toEqual(['sheet_submitted', 'sheet_submitted']);
  });

  it('alerts the other team’s staff of each review decision', async () => {
    await operator.call(publishGameCallable, currentRevision);

    expect(await readAlertTypes(awayCoach)).toEqual(['game_result', 'sheet_returned']);
  });
});
