import { buildTeamSummary } from '@domain/team/team-summary';
import type { TeamSummary } from '@domain/team/types';
import type { Transaction } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/firestore';

import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { TRIGGER_OPTIONS } from '../lib/function-options';
import { readDocuments } from '../lib/read-document';

const COPIED_FIELDS: (keyof TeamSummary)[] = ['name', 'shortName', 'logoKey'];

/** Copies the current team rather than the event's, because events arrive in any order. */
async function updateTeamCopies(transaction: Transaction, teamId: string): Promise<void> {
  const storedTeam = (await transaction.get(collections.teams.doc(teamId))).data();
  if (!storedTeam) return;
  const team = buildTeamSummary(storedTeam);
  const [memberships, games, seasons] = await Promise.all([
    readDocuments(transaction, collections.memberships.where('teamId', '==', teamId)),
    readDocuments(transaction, collections.games.where('teamIds', 'array-contains', teamId)),
    readDocuments(transaction, collections.seasons.where('teamIds', 'array-contains', teamId)),
  ]);

  for (const { id } of memberships) transaction.update(collections.memberships.doc(id), { team });
  for (const { id, homeTeamId } of games) {
    transaction.update(collections.games.doc(id), homeTeamId === teamId ? 'homeTeam' : 'awayTeam', team);
  }
  for (const { id } of seasons) {
    transaction.set(collections.standings.doc(id), { teams: { [teamId]: team } }, { merge: true });
    transaction.set(collections.leaderboards.doc(id), { teams: { [teamId]: team } }, { merge: true });
  }
}

export const propagateTeamSummary = onDocumentUpdated(
  { ...TRIGGER_OPTIONS, document: 'teams/{teamId}' },
  async ({ data, params }) => {
    if (COPIED_FIELDS.every((field) => data?.before.get(field) === data?.after.get(field))) return;
    await firestore.runTransaction((transaction) => updateTeamCopies(transaction, params.teamId));
  },
);
