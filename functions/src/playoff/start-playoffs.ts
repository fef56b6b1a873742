import { buildMatchGame, resolveBracket } from '@domain/playoff/bracket';
import { startPlayoffsCallable, type StartPlayoffsInput } from '@domain/playoff/callables';
import { buildPlayoffSeason } from '@domain/playoff/playoff-season';
import { isSeedingValid } from '@domain/playoff/seeding';
import type { Season } from '@domain/season/types';
import { calculateStandings } from '@domain/standings/calculate-standings';
import type { Team } from '@domain/team/types';
import type { Transaction } from 'firebase-admin/firestore';

import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { requireOperator } from '../lib/permissions';
import { readRequiredDocument } from '../lib/read-document';
import { RequestError } from '../lib/request-error';
import { queueNewGamesAlert } from '../schedule/schedule-alerts';
import { requireLeagueFormat } from '../season/preconditions';
import { createSeasonDocuments, readTeams } from '../season/season-documents';

export const startPlayoffs = implementCallable(startPlayoffsCallable, (input, caller) =>
  firestore.runTransaction(async (transaction) => {
    await requireOperator(transaction, caller);
    const season = await readRequiredDocument(transaction, collections.seasons.doc(input.seasonId));
    if (season.playoffSeasonId === input.playoffSeasonId) return null;

    requireLeagueFormat(season);
    requireNoPlayoffs(season);
    await requireUnusedSeasonId(transaction, input.playoffSeasonId);
    await requireValidSeeding(transaction, season, input.seededTeamIds);
    const seededTeams = await readTeams(transaction, input.seededTeamIds);

    createPlayoffs(transaction, season, input, seededTeams);
    updateParentSeason(transaction, season, input);
    return null;
  }),
);

function requireNoPlayoffs({ id, playoffSeasonId }: Season): void {
  if (playoffSeasonId !== null) {
    throw new RequestError('failed-precondition', `Season ${id} has playoffSeasonId ${playoffSeasonId}.`, {
      reason: 'playoffs_already_started',
    });
  }
}

async function requireUnusedSeasonId(transaction: Transaction, seasonId: string): Promise<void> {
  if ((await transaction.get(collections.seasons.doc(seasonId))).exists) {
    throw new RequestError('already-exists', `Season ${seasonId} already exists.`, {
      reason: 'invalid_input',
    });
  }
}

async function requireValidSeeding(
  transaction: Transaction,
  season: Season,
  seededTeamIds: string[],
): Promise<void> {
  const { results } = await readRequiredDocument(transaction, collections.standings.doc(season.id));
  if (!isSeedingValid(seededTeamIds, calculateStandings(Object.values(results), season))) {
    throw new RequestError(
      'failed-precondition',
      `seededTeamIds ${seededTeamIds.join(', ')} do not follow the standings of season ${season.id}.`,
      { reason: 'playoff_seeds_outdated' },
    );
  }
}

function createPlayoffs(
  transaction: Transaction,
  parentSeason: Season,
  { playoffSeasonId, seededTeamIds, slots }: StartPlayoffsInput,
  seededTeams: Team[],
): void {
  const bracket = {
    seededTeamIds,
    slots: slots.map((slot) => ({ ...slot, gameId: collections.games.doc().id })),
  };
  const playoffSeason = buildPlayoffSeason(parentSeason, playoffSeasonId, bracket, Date.now());
  const games = resolveBracket(bracket, []).flatMap(
    (match) => buildMatchGame(match, playoffSeasonId, seededTeams) ?? [],
  );

  createSeasonDocuments(transaction, playoffSeason, seededTeams);
  for (const game of games) transaction.create(collections.games.doc(game.id), game);
  queueNewGamesAlert(transaction, games);
}

function updateParentSeason(
  transaction: Transaction,
  season: Season,
  { playoffSeasonId, seededTeamIds }: StartPlayoffsInput,
): void {
  transaction.update(collections.seasons.doc(season.id), {
    playoffSeasonId,
    'rules.playoffTeamCount': seededTeamIds.length,
    // The table lists teams of one rank in this order, which keeps every seed above the playoff line.
    teamIds: [...new Set([...seededTeamIds, ...season.teamIds])],
  });
}
