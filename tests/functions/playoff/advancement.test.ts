import { Timestamp } from 'firebase-admin/firestore';

import { type Client, createClient } from '@dev/emulator/client';
import { recordForfeitCallable, returnGameSheetCallable } from '@domain/sheet/callables';
import { collections } from '@functions/lib/collections';
import { expectRefusal } from '@tests/support/expect-refusal';
import {
  FOUR_TEAM_NAMES,
  getBracketGameId,
  insertUnplayedSeason,
  publishScore,
  readSeason,
  readSeasonGames,
  startPlayoffs,
} from '@tests/support/playoff-fixtures';
import { readGame, readTables } from '@tests/support/result-fixtures';

let operator: Client;

beforeAll(async () => {
  operator = await createClient({ isOperator: true });
});

/** Bears host Tigers in the semifinal, and Owls have a bye. */
async function startThreeTeamPlayoffs() {
  const season = await insertUnplayedSeason(FOUR_TEAM_NAMES.slice(0, 3));
  const playoffSeason = await startPlayoffs(operator, season);
  return {
    season,
    playoffSeason,
    semifinalId: getBracketGameId(playoffSeason, 0),
    finalId: getBracketGameId(playoffSeason, 1),
  };
}

it('creates the final when both semifinals are published simultaneously', async () => {
  const playoffSeason = await startPlayoffs(operator, await insertUnplayedSeason());

  await Promise.all([
    publishScore(operator, getBracketGameId(playoffSeason, 0), 1, 2),
    publishScore(operator, getBracketGameId(playoffSeason, 1), 2, 1),
  ]);

  expect(await readGame(getBracketGameId(playoffSeason, 2))).toMatchObject({
    status: 'scheduled',
    homeTeam: { name: 'Bears' },
    awayTeam: { name: 'Wolves' },
  });
});

it('replaces a team of a moved next game when a correction changes the winner', async () => {
  const { semifinalId, finalId } = await startThreeTeamPlayoffs();
  await publishScore(operator, semifinalId, 2, 1);
  await collections.games.doc(finalId).update({ rink: 'Other rink' });

  await publishScore(operator, semifinalId, 1, 2);

  expect(await readGame(finalId)).toMatchObject({ awayTeam: { name: 'Tigers' }, rink: 'Other rink' });
});

describe('while the next game has a sheet under review', () => {
  let semifinalId: string;
  let finalId: string;

  beforeEach(async () => {
    ({ semifinalId, finalId } = await startThreeTeamPlayoffs());
    await publishScore(operator, semifinalId, 2, 1);
    await collections.games
      .doc(finalId)
      .update({ status: 'awaiting_review', sheetId: 'sheet', submittedAt: Timestamp.now() });
  });

  it('refuses a changed winner', async () => {
    await expectRefusal(publishScore(operator, semifinalId, 1, 2), 'next_playoff_game_has_sheet');
  });

  it('resets that game for a changed winner once the sheet is returned', async () => {
    await operator.call(returnGameSheetCallable, { gameId: finalId, sheetId: 'sheet', note: 'Wrong team' });

    await publishScore(operator, semifinalId, 1, 2);

    expect(await readGame(finalId)).toMatchObject({
      awayTeam: { name: 'Tigers' },
      status: 'scheduled',
      sheetId: null,
      submittedAt: null,
      reviewNote: null,
    });
  });
});

it('advances the opponent of a team that forfeits', async () => {
  const { semifinalId, finalId } = await startThreeTeamPlayoffs();
  const forfeitedTeamIds = [(await readGame(semifinalId)).homeTeamId];

  await operator.call(recordForfeitCallable, {
    gameId: semifinalId,
    forfeitedTeamIds,
    reason: 'No goalie',
  });

  expect((await readGame(finalId)).awayTeam.name).toBe('Tigers');
});

it('refuses a double forfeit', async () => {
  const { semifinalId } = await startThreeTeamPlayoffs();
  const forfeitedTeamIds = (await readGame(semifinalId)).teamIds;

  await expectRefusal(
    operator.call(recordForfeitCallable, { gameId: semifinalId, forfeitedTeamIds, reason: 'Snow' }),
    'playoff_winner_required',
  );
});

describe('after the final', () => {
  let playoffs: Awaited<ReturnType<typeof startThreeTeamPlayoffs>>;

  beforeAll(async () => {
    playoffs = await startThreeTeamPlayoffs();
    await publishScore(operator, playoffs.semifinalId, 2, 1);
    await publishScore(operator, playoffs.finalId, 0, 1);
  });

  it('names the champion on both seasons', async () => {
    const championTeamId = playoffs.season.teamIds[1];

    expect(await readSeason(playoffs.season.id)).toMatchObject({ championTeamId });
    expect(await readSeason(playoffs.playoffSeason.id)).toMatchObject({ championTeamId });
  });

  it('keeps playoff results out of the regular-season table', async () => {
    expect((await readTables(playoffs.season.id)).standings.results).toEqual({});
  });

  it('refuses a correction that changes the winner of a semifinal', async () => {
    await expectRefusal(publishScore(operator, playoffs.semifinalId, 1, 2), 'next_playoff_game_final');
  });

  it('accepts a correction that keeps the winner of a semifinal', async () => {
    await publishScore(operator, playoffs.semifinalId, 3, 1);

    expect(await readSeasonGames(playoffs.playoffSeason.id)).toMatchObject([
      { homeScore: 3 },
      { status: 'final' },
    ]);
  });
});
