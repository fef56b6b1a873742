import type { Membership } from './types';

export function buildMembershipId(teamId: string, userId: string): string {
  return `${teamId}_${userId}`;
}

export function isStaffMembership(membership: Pick<Membership, 'role' | 'status'>): boolean {
  return membership.status === 'approved' && membership.role !== 'player';
}
