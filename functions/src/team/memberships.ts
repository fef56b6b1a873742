import type { Profile } from '@domain/account/types';
import { buildUserSummary } from '@domain/account/user-summary';
import { buildMembershipId } from '@domain/team/membership';
import { buildTeamSummary } from '@domain/team/team-summary';
import type { Membership, TeamSummary } from '@domain/team/types';
import type { Transaction } from 'firebase-admin/firestore';

import { collections } from '../lib/collections';
import { RequestError } from '../lib/request-error';

type MembershipFields = Omit<Membership, 'updatedAt'>;

export function buildPendingMembership(team: TeamSummary, profile: Profile): MembershipFields {
  return {
    id: buildMembershipId(team.id, profile.id),
    teamId: team.id,
    userId: profile.id,
    team: buildTeamSummary(team),
    user: buildUserSummary(profile),
    role: 'player',
    status: 'pending',
    jersey: profile.jersey,
    position: profile.position,
    message: null,
    decidedBy: null,
    leftAt: null,
  };
}

export async function readMembership(
  transaction: Transaction,
  teamId: string,
  userId: string,
): Promise<Membership | undefined> {
  return (await transaction.get(collections.memberships.doc(buildMembershipId(teamId, userId)))).data();
}

export async function readApprovedMembership(
  transaction: Transaction,
  teamId: string,
  userId: string,
): Promise<Membership> {
  const membership = await readMembership(transaction, teamId, userId);
  if (membership?.status !== 'approved') {
    throw new RequestError('failed-precondition', `User ${userId} is not a member of team ${teamId}.`, {
      reason: 'member_not_found',
    });
  }
  return membership;
}

export function writeMembership(transaction: Transaction, membership: MembershipFields): void {
  transaction.set(collections.memberships.doc(membership.id), { ...membership, updatedAt: Date.now() });
}
