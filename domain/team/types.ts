import type { Position, UserSummary } from '../account/types';
import type { EpochMs } from '../document';

export const STAFF_ROLES = ['head_coach', 'coach', 'manager', 'captain'] as const;
export const ROLES = [...STAFF_ROLES, 'player'] as const;
export type Role = (typeof ROLES)[number];

type MembershipStatus = 'pending' | 'approved' | 'rejected' | 'left';

/** The copy of a team that other documents carry. */
export type TeamSummary = { id: string; name: string; shortName: string; logoKey: string | null };

/** `teams/{teamId}` */
export type Team = TeamSummary & {
  searchName: string;
  memberCount: number;
  createdBy: string;
  createdAt: EpochMs;
  archivedAt: EpochMs | null;
};

/** `memberships/{teamId}_{userId}` */
export type Membership = {
  id: string;
  teamId: string;
  userId: string;
  team: TeamSummary;
  user: UserSummary;
  role: Role;
  status: MembershipStatus;
  jersey: number | null;
  position: Position | null;
  message: string | null;
  decidedBy: string | null;
  /** When the user last left. A new join request preserves it, because it decides eligibility for past games. */
  leftAt: EpochMs | null;
  updatedAt: EpochMs;
};
