import type { Membership } from './types';

type RoleAndStatus = Pick<Membership, 'role' | 'status'>;

export function buildMembershipId(teamId: string, userId: string): string {
  return `${teamId}_${userId}`;
}

export function isStaffMembership(membership: RoleAndStatus): boolean {
  return membership.status === 'approved' && membership.role !== 'player';
}

export function isHeadCoachMembership(membership: RoleAndStatus): boolean {
  return membership.status === 'approved' && membership.role === 'head_coach';
}

export function canChangeRole(actor: RoleAndStatus, member: RoleAndStatus): boolean {
  return isHeadCoachMembership(actor) && !isHeadCoachMembership(member);
}

/** Staff remove players, only the head coach removes staff, and nobody removes the head coach. */
export function canRemoveMember(actor: RoleAndStatus, member: RoleAndStatus): boolean {
  if (isHeadCoachMembership(member)) return false;
  return isStaffMembership(member) ? isHeadCoachMembership(actor) : isStaffMembership(actor);
}
