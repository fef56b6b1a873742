import type { QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useSession } from '@/features/auth';
import type { QueryState } from '@/lib/query-state';
import { useLiveQuery } from '@/lib/use-live-query';
import { isStaffMembership } from '@domain/team/membership';
import type { Membership } from '@domain/team/types';

import { fetchRoster, watchRoster, watchUserMemberships } from './api';
import { membershipKeys } from './query-keys';

/** The team's approved members. */
export function useRoster(teamId: string): QueryState<Membership[]> {
  return useLiveQuery(membershipKeys.roster(teamId), watchRoster(teamId));
}

/** Fills the cache that useRoster reads, unless it is younger than `staleTime`. */
export function prefetchRoster(queryClient: QueryClient, teamId: string, staleTime: number): Promise<void> {
  return queryClient.prefetchQuery({
    queryKey: membershipKeys.roster(teamId),
    queryFn: () => fetchRoster(teamId),
    staleTime,
  });
}

/** Any user's approved memberships. Only the user can read their pending ones. */
export function useUserMemberships(
  userId: string,
  status: 'approved' | 'pending' = 'approved',
): QueryState<Membership[]> {
  return useLiveQuery(membershipKeys.byUser(userId, status), watchUserMemberships(userId, status));
}

export function useOwnMemberships(): QueryState<Membership[]> {
  return useUserMemberships(useSession().userId);
}

/** The signed-in user's teams, and those where they are staff. Both are empty while loading. */
export function useOwnTeamIds(): { teamIds: string[]; staffTeamIds: string[] } {
  const { data: memberships } = useOwnMemberships();
  return useMemo(
    () => ({
      teamIds: memberships?.map((membership) => membership.teamId) ?? [],
      staffTeamIds: memberships?.filter(isStaffMembership).map((membership) => membership.teamId) ?? [],
    }),
    [memberships],
  );
}

/** Whether the signed-in user is staff of any of `teamIds`. False while loading. */
export function useIsStaffOfAny(teamIds: string[]): boolean {
  return useOwnTeamIds().staffTeamIds.some((teamId) => teamIds.includes(teamId));
}
