import { buildScheduledGame } from '@domain/game/scheduled-game';
import type { Game } from '@domain/game/types';
import { LIMITS } from '@domain/limits';
import { createGamesCallable } from '@domain/schedule/callables';
import type { NewGame } from '@domain/schedule/schemas';
import type { Season } from '@domain/season/types';
import type { Team } from '@domain/team/types';
import type { Transaction } from 'firebase-admin/firestore';

import { queueNewGamesAlert } from './schedule-alerts';
import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { requireOperator } from '../lib/permissions';
import { readRequiredDocument } from '../lib/read-document';
import { RequestError } from '../lib/request-error';
import { requireLeagueFormat, requireSeasonTeam } from '../season/preconditions';

const SCHEDULE_FIELDS = ['seasonId', 'homeTeamId', 'awayTeamId', 'startsAt', 'rink'] as const;

// Past dates and double bookings are accepted: imported seasons have both, and the app's preview flags them.
export const createGames = implementCallable(createGamesCallable, ({ seasonId, games }, caller) =>
  firestore.runTransaction(async (transaction) => {
    await requireOperator(transaction, caller);
    const season = await readRequiredDocument(transaction, collections.seasons.doc(seasonId));
    requireLeagueFormat(season);
    const unsavedGames = await filterUnsavedGames(transaction, await buildGames(transaction, season, games));
    await requireGameCapacity(transaction, seasonId, unsavedGames.length);

    for (const game of unsavedGames) transaction.create(collections.games.doc(game.id), game);
    queueNewGamesAlert(transaction, unsavedGames);
    return null;
  }),
);

async function buildGames(transaction: Transaction, season: Season, newGames: NewGame[]): Promise<Game[]> {
  const teamCache = new Map<string, Team>();

  async function readTeam(teamId: string): Promise<Team> {
    requireSeasonTeam(season, teamId);
    const team =
      teamCache.get(teamId) ?? (await readRequiredDocument(transaction, collections.teams.doc(teamId)));
    teamCache.set(teamId, team);
    return team;
  }

  const games: Game[] = [];
  for (const { homeTeamId, awayTeamId, ...fields } of newGames) {
    const homeTeam = await readTeam(homeTeamId);
    const awayTeam = await readTeam(awayTeamId);
    games.push(buildScheduledGame({ ...fields, seasonId: season.id, homeTeam, awayTeam }));
  }
  return games;
}

/** Omits the games that an earlier attempt saved, and refuses an id that is stored with other values. */
async function filterUnsavedGames(transaction: Transaction, games: Game[]): Promise<Game[]> {
  const snapshots = await transaction.getAll(...games.map((game) => collections.games.doc(game.id)));
  return games.filter((game, index) => {
    const storedGame = snapshots[index]?.data();
    if (!storedGame) return true;
    const changedField = SCHEDULE_FIELDS.find((field) => storedGame[field] !== game[field]);
    if (changedField) {
      throw new RequestError('already-exists', `Game ${game.id} exists with a different ${changedField}.`, {
        reason: 'game_already_saved',
      });
    }
    return false;
  });
}

async function requireGameCapacity(
  transaction: Transaction,
  seasonId: string,
  addedCount: number,
): Promise<void> {
  const limit = LIMITS.season.gameCount;
  const aggregate = await transaction.get(collections.games.where('seasonId', '==', seasonId).count());
  const storedCount = aggregate.data().count;
  if (storedCount + addedCount > limit) {
    throw new RequestError(
      'failed-precondition',
      `Season ${seasonId} has ${storedCount} games; ${addedCount} more exceed the limit of ${limit}.`,
      { reason: 'season_game_limit_exceeded', values: { limit, remainingCount: limit - storedCount } },
    );
  }
}
