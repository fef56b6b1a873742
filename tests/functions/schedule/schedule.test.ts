import { randomUUID } from 'node:crypto';

import { type Account, createAccount } from '@dev/emulator/accounts';
import { type Client, createClient } from '@dev/emulator/client';
import type { Game } from '@domain/game/types';
import { LIMITS } from '@domain/limits';
import { cancelGameCallable, createGamesCallable, moveGameCallable } from '@domain/schedule/callables';
import type { NewGame } from '@domain/schedule/schemas';
import type { Season } from '@domain/season/types';
import type { Team } from '@domain/team/types';
import { collections } from '@functions/lib/collections';
import { readDeliveredAlerts } from '@tests/support/alert-fixtures';
import { buildGameResult } from '@tests/support/builders';
import { expectRefusal } from '@tests/support/expect-refusal';
import { insertGame, insertMembership, insertSeason, insertTeam } from '@tests/support/fixtures';
import { readGame } from '@tests/support/result-fixtures';

const PAST_SLOT = { startsAt: Date.parse('2020-03-07T13:30Z'), rink: 'Anyang Ice Rink' };

let operator: Client;
/** Belongs to both teams. */
let member: Account;
let homeTeam: Team;
let awayTeam: Team;
let seasonId: string;

beforeAll(async () => {
  operator = await createClient({ isOperator: true });
  member = await createAccount();
  homeTeam = await insertTeam({ name: 'Owls' });
  awayTeam = await insertTeam({ name: 'Bears' });
  await insertMembership(homeTeam, member, { role: 'head_coach' });
  await insertMembership(awayTeam, member);
});

beforeEach(async () => {
  seasonId = (await insertSeason([homeTeam, awayTeam])).id;
});

function buildNewGame(overrides: Partial<NewGame> = {}): NewGame {
  return { id: randomUUID(), homeTeamId: homeTeam.id, awayTeamId: awayTeam.id, ...PAST_SLOT, ...overrides };
}

function createGames(games: NewGame[]): Promise<null> {
  return operator.call(createGamesCallable, { seasonId, games });
}

function insertSeasonGame(overrides: Partial<Game> = {}): Promise<Game> {
  return insertGame({ seasonId, homeTeam, awayTeam, ...overrides });
}

async function setSeasonFormat(format: Season['format']): Promise<void> {
  await collections.seasons.doc(seasonId).update({ format });
}

async function countGames(): Promise<number> {
  return (await collections.games.where('seasonId', '==', seasonId).count().get()).data().count;
}

describe('createGames', () => {
  it('schedules a game in the past', async () => {
    const game = buildNewGame();

    await createGames([game]);

    expect(await readGame(game.id)).toMatchObject({
      ...game,
      status: 'scheduled',
      homeTeam: { name: 'Owls' },
    });
  });

  it('targets the game in the alert for a single game', async () => {
    const game = buildNewGame();

    await createGames([game]);

    expect(await readDeliveredAlerts(game.id)).toMatchObject([{ type: 'new_game', userId: member.userId }]);
  });

  it('saves a batch once and alerts a member once when the call is repeated', async () => {
    const games = [buildNewGame({ startsAt: Date.now() }), buildNewGame()];

    await createGames(games);
    await createGames(games);

    expect(await countGames()).toBe(2);
    expect(await readDeliveredAlerts(seasonId)).toMatchObject([
      { userId: member.userId, details: { gameCount: 2, startsAtMs: PAST_SLOT.startsAt } },
    ]);
  });

  it('saves nothing when one game has a team from outside the season', async () => {
    const call = createGames([buildNewGame(), buildNewGame({ awayTeamId: 'other-team' })]);

    await expectRefusal(call, 'team_not_in_season');
    expect(await countGames()).toBe(0);
  });

  it('refuses a team playing itself', async () => {
    await expectRefusal(createGames([buildNewGame({ awayTeamId: homeTeam.id })]), 'invalid_input');
  });

  it('refuses an id that occurs twice in the batch', async () => {
    const game = buildNewGame();

    await expectRefusal(createGames([game, game]), 'invalid_input');
  });

  it('does not overwrite another game that has the id', async () => {
    const game = await insertSeasonGame({ status: 'final' });

    await expectRefusal(createGames([buildNewGame({ id: game.id })]), 'game_already_saved');
    expect(await readGame(game.id)).toEqual(game);
  });

  it('refuses a knockout season', async () => {
    await setSeasonFormat('knockout');

    await expectRefusal(createGames([buildNewGame()]), 'league_season_required');
  });

  it('saves 1,600 games at once and refuses one more', async () => {
    const limit = LIMITS.season.gameCount;

    await createGames(Array.from({ length: limit }, () => buildNewGame()));

    await expectRefusal(createGames([buildNewGame()]), 'season_game_limit_exceeded', {
      limit,
      remainingCount: 0,
    });
    expect(await countGames()).toBe(limit);
  });
});

describe('moveGame', () => {
  it('changes only the time and rink', async () => {
    const game = await insertSeasonGame({ status: 'returned' });

    await operator.call(moveGameCallable, { gameId: game.id, ...PAST_SLOT });

    expect(await readGame(game.id)).toEqual({ ...game, ...PAST_SLOT });
  });

  it('alerts once when the call is repeated', async () => {
    const game = await insertSeasonGame({ status: 'returned' });

    await operator.call(moveGameCallable, { gameId: game.id, ...PAST_SLOT });
    await operator.call(moveGameCallable, { gameId: game.id, ...PAST_SLOT });

    expect(await readDeliveredAlerts(game.id)).toMatchObject([
      { type: 'game_changed', details: { rink: PAST_SLOT.rink, isCancelled: false } },
    ]);
  });

  it('moves the result of a final game in the standings', async () => {
    const game = await insertSeasonGame({ status: 'final' });
    const result = buildGameResult();
    await collections.standings.doc(seasonId).update('results', { [game.id]: result });

    await operator.call(moveGameCallable, { gameId: game.id, ...PAST_SLOT });

    const standings = (await collections.standings.doc(seasonId).get()).data();
    expect(standings?.results).toEqual({ [game.id]: { ...result, startsAtMs: PAST_SLOT.startsAt } });
  });

  it('refuses a cancelled game', async () => {
    const { id: gameId } = await insertSeasonGame({ status: 'cancelled' });

    await expectRefusal(operator.call(moveGameCallable, { gameId, ...PAST_SLOT }), 'game_not_movable');
  });
});

describe('cancelGame', () => {
  it('cancels a scheduled game', async () => {
    const { id: gameId } = await insertSeasonGame();

    await operator.call(cancelGameCallable, { gameId });

    expect((await readGame(gameId)).status).toBe('cancelled');
  });

  it('alerts once when the call is repeated', async () => {
    const { id: gameId } = await insertSeasonGame();

    await operator.call(cancelGameCallable, { gameId });
    await operator.call(cancelGameCallable, { gameId });

    expect(await readDeliveredAlerts(gameId)).toMatchObject([
      { type: 'game_changed', details: { isCancelled: true } },
    ]);
  });

  it.each(['awaiting_review', 'returned', 'final'] as const)(
    'refuses a game with status %s',
    async (status) => {
      const { id: gameId } = await insertSeasonGame({ status });

      await expectRefusal(operator.call(cancelGameCallable, { gameId }), 'game_not_cancellable');
    },
  );

  it('refuses a playoff game', async () => {
    await setSeasonFormat('knockout');
    const { id: gameId } = await insertSeasonGame();

    await expectRefusal(operator.call(cancelGameCallable, { gameId }), 'playoff_game_not_cancellable');
  });
});
