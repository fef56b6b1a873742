import { LIMITS } from '@domain/limits';
import { isHeadCoachMembership } from '@domain/team/membership';
import type { Membership, Team } from '@domain/team/types';
import type { Transaction } from 'firebase-admin/firestore';

import { collections } from '../lib/collections';
import { readDocuments } from '../lib/read-document';
import { RequestError } from '../lib/request-error';

export function requireHeadCoach(membership: Membership): void {
  if (!isHeadCoachMembership(membership)) {
    throw new RequestError(
      'permission-denied',
      `User ${membership.userId} has role ${membership.role} in team ${membership.teamId}; expected head_coach.`,
      { reason: 'head_coach_required' },
    );
  }
}

/** A team always has exactly one head coach, so only a handover takes the role away. */
export function requireNotHeadCoach(membership: Membership): void {
  if (isHeadCoachMembership(membership)) {
    throw new RequestError(
      'failed-precondition',
      `User ${membership.userId} is the head coach of team ${membership.teamId} and must hand over first.`,
      { reason: 'handover_required' },
    );
  }
}

export function requireActiveTeam(team: Team): void {
  if (team.archivedAt !== null) {
    throw new RequestError('failed-precondition', `Team ${team.id} is archived.`, {
      reason: 'team_archived',
    });
  }
}

export function enforceMemberLimit(team: Team): void {
  const limit = LIMITS.team.memberCount;
  if (team.memberCount >= limit) {
    throw new RequestError(
      'failed-precondition',
      `Team ${team.id} has ${team.memberCount} members; the limit is ${limit}.`,
      { reason: 'member_limit_exceeded', values: { limit } },
    );
  }
}

/** Pending requests count, so that no approval can take a user past the limit. */
export async function enforceMembershipLimit(transaction: Transaction, userId: string): Promise<void> {
  const limit = LIMITS.membership.teamCountPerUser;
  const memberships = await transaction.get(
    collections.memberships
      .where('userId', '==', userId)
      .where('status', 'in', ['approved', 'pending'])
      .limit(limit),
  );
  if (memberships.size >= limit) {
    throw new RequestError(
      'failed-precondition',
      `User ${userId} has reached the limit of ${limit} approved and pending memberships.`,
      { reason: 'membership_limit_exceeded', values: { limit } },
    );
  }
}

export async function requireAvailableJersey(
  transaction: Transaction,
  { teamId, userId, jersey }: Pick<Membership, 'teamId' | 'userId' | 'jersey'>,
): Promise<void> {
  if (jersey === null) return;
  const [holder] = await readDocuments(
    transaction,
    collections.memberships
      .where('teamId', '==', teamId)
      .where('status', '==', 'approved')
      .where('jersey', '==', jersey)
      .limit(1),
  );
  if (holder && holder.userId !== userId) {
    throw new RequestError(
      'already-exists',
      `User ${holder.userId} has jersey ${jersey} in team ${teamId}.`,
      { reason: 'jersey_taken', values: { jersey } },
    );
  }
}
