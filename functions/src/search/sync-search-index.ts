import { LIMITS } from '@domain/limits';
import { getPlayerShardId, TEAM_SHARD_ID } from '@domain/search/shards';
import type { PlayerEntry, TeamEntry } from '@domain/search/types';
import { buildTeamSummary } from '@domain/team/team-summary';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { readDocuments } from '../lib/read-document';

async function readPlayerEntry(transaction: Transaction, userId: string): Promise<PlayerEntry | null> {
  const profile = (await transaction.get(collections.profiles.doc(userId))).data();
  if (!profile) return null;
  const memberships = await readDocuments(
    transaction,
    collections.memberships
      .where('userId', '==', userId)
      .where('status', '==', 'approved')
      .limit(LIMITS.membership.teamCountPerUser),
  );
  return {
    id: userId,
    displayName: profile.displayName,
    photoKey: profile.photoKey,
    position: profile.position,
    jersey: profile.jersey,
    uniforms: memberships.map(({ teamId, jersey }) => ({ teamId, jersey })),
  };
}

async function readTeamEntry(transaction: Transaction, teamId: string): Promise<TeamEntry | null> {
  const team = (await transaction.get(collections.teams.doc(teamId))).data();
  if (!team || team.archivedAt !== null) return null;
  return { ...buildTeamSummary(team), memberCount: team.memberCount };
}

/** Writes the user's current profile and teams to the index, or removes the entry of a deleted profile. */
export async function syncPlayerEntry(userId: string): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const entry = (await readPlayerEntry(transaction, userId)) ?? FieldValue.delete();
    const shardReference = collections.searchIndex.doc(getPlayerShardId(userId));
    transaction.set(shardReference, { players: { [userId]: entry } }, { merge: true });
  });
}

/** Writes the current team to the index, or removes the entry of an archived team. */
export async function syncTeamEntry(teamId: string): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const entry = (await readTeamEntry(transaction, teamId)) ?? FieldValue.delete();
    const shardReference = collections.searchIndex.doc(TEAM_SHARD_ID);
    transaction.set(shardReference, { teams: { [teamId]: entry } }, { merge: true });
  });
}
