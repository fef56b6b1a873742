import { saveSeasonCallable, type SaveSeasonInput } from '@domain/season/callables';
import { areTeamsLocked } from '@domain/season/rules';
import type { Season } from '@domain/season/types';
import type { Team } from '@domain/team/types';
import type { Transaction } from 'firebase-admin/firestore';

import { createSeasonDocuments, readTeams, replaceTableTeams } from './season-documents';
import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { requireOperator } from '../lib/permissions';
import { readDocuments, readRequiredDocument } from '../lib/read-document';
import { RequestError } from '../lib/request-error';

export const saveSeason = implementCallable(saveSeasonCallable, (input, caller) =>
  firestore.runTransaction(async (transaction) => {
    await requireOperator(transaction, caller);
    const storedSeason = (await transaction.get(collections.seasons.doc(input.seasonId))).data();
    const teams = await readTeams(transaction, input.teamIds);
    teams.filter((team) => !storedSeason?.teamIds.includes(team.id)).forEach(requireUnarchivedTeam);

    if (storedSeason) await updateSeason(transaction, storedSeason, input, teams);
    else await createSeason(transaction, input, teams);
    return null;
  }),
);

async function createSeason(
  transaction: Transaction,
  { seasonId, ...fields }: SaveSeasonInput,
  teams: Team[],
): Promise<void> {
  const league = await readRequiredDocument(transaction, collections.leagues.doc(fields.leagueId));
  const season: Season = {
    ...fields,
    id: seasonId,
    leagueName: league.name,
    format: 'league',
    pointAdjustments: [],
    playoffSeasonId: null,
    parentSeasonId: null,
    bracket: null,
    championTeamId: null,
    createdAt: Date.now(),
  };
  createSeasonDocuments(transaction, season, teams);
}

async function updateSeason(
  transaction: Transaction,
  season: Season,
  { seasonId, leagueId, ...fields }: SaveSeasonInput,
  teams: Team[],
): Promise<void> {
  if (leagueId !== season.leagueId) {
    throw new RequestError(
      'invalid-argument',
      `Season ${seasonId} belongs to league ${season.leagueId}; received leagueId ${leagueId}.`,
      { reason: 'invalid_input' },
    );
  }
  const { name, divisionName, active, teamIds } = fields;
  await requireAllowedTeamChange(transaction, season, teamIds);

  const pointAdjustments = season.pointAdjustments.filter(({ teamId }) => teamIds.includes(teamId));
  transaction.update(collections.seasons.doc(seasonId), { ...fields, pointAdjustments });
  replaceTableTeams(transaction, seasonId, teams);
  if (season.playoffSeasonId !== null) {
    const hasChampion = season.championTeamId !== null;
    transaction.update(collections.seasons.doc(season.playoffSeasonId), {
      name,
      divisionName,
      // Playoffs without a champion can continue after the regular season has ended.
      ...(hasChampion && !active && { active }),
    });
  }
}

function requireUnarchivedTeam({ id, name, archivedAt }: Team): void {
  if (archivedAt !== null) {
    throw new RequestError('failed-precondition', `Team ${id} is archived.`, {
      reason: 'season_team_archived',
      values: { name },
    });
  }
}

async function requireAllowedTeamChange(
  transaction: Transaction,
  season: Season,
  teamIds: string[],
): Promise<void> {
  const removedTeamIds = season.teamIds.filter((teamId) => !teamIds.includes(teamId));
  const isChanged = removedTeamIds.length > 0 || teamIds.length !== season.teamIds.length;
  if (isChanged && areTeamsLocked(season)) {
    throw new RequestError(
      'failed-precondition',
      `teamIds of season ${season.id} cannot change after its playoffs start.`,
      { reason: 'season_teams_locked' },
    );
  }
  for (const teamId of removedTeamIds) await requireNoGames(transaction, season.id, teamId);
}

async function requireNoGames(transaction: Transaction, seasonId: string, teamId: string): Promise<void> {
  const [game] = await readDocuments(
    transaction,
    collections.games.where('seasonId', '==', seasonId).where('teamIds', 'array-contains', teamId).limit(1),
  );
  if (game) {
    const { name } = game.homeTeamId === teamId ? game.homeTeam : game.awayTeam;
    throw new RequestError(
      'failed-precondition',
      `Team ${teamId} has game ${game.id} in season ${seasonId}.`,
      { reason: 'season_team_has_games', values: { name } },
    );
  }
}
