import type { Season } from '@domain/season/types';
import { buildTeamSummary } from '@domain/team/team-summary';
import type { Team, TeamSummary } from '@domain/team/types';
import type { Transaction } from 'firebase-admin/firestore';

import { collections } from '../lib/collections';
import { readRequiredDocument } from '../lib/read-document';

export function readTeams(transaction: Transaction, teamIds: string[]): Promise<Team[]> {
  return Promise.all(
    teamIds.map((teamId) => readRequiredDocument(transaction, collections.teams.doc(teamId))),
  );
}

function buildTeamsById(teams: TeamSummary[]): Record<string, TeamSummary> {
  return Object.fromEntries(teams.map((team) => [team.id, buildTeamSummary(team)]));
}

/** Creates `season` with its empty standings and leaderboard. `teams` are those of `season.teamIds`. */
export function createSeasonDocuments(transaction: Transaction, season: Season, teams: TeamSummary[]): void {
  const { id } = season;
  const teamsById = buildTeamsById(teams);
  transaction.create(collections.seasons.doc(id), season);
  transaction.create(collections.standings.doc(id), { id, teams: teamsById, results: {} });
  transaction.create(collections.leaderboards.doc(id), { id, teams: teamsById, players: {} });
}

export function replaceTableTeams(transaction: Transaction, seasonId: string, teams: TeamSummary[]): void {
  const teamsById = buildTeamsById(teams);
  transaction.update(collections.standings.doc(seasonId), 'teams', teamsById);
  transaction.update(collections.leaderboards.doc(seasonId), 'teams', teamsById);
}
