import type { QueryClient } from '@tanstack/react-query';

import type { QueryState } from '@/lib/query-state';
import { useLiveQuery } from '@/lib/use-live-query';
import type { Season } from '@domain/season/types';
import type { Standings } from '@domain/standings/types';
import type { Leaderboard } from '@domain/statistics/types';

import { fetchSeason, watchLeaderboard, watchSeason, watchStandings } from './api';
import { seasonKeys } from './query-keys';

export function useSeason(seasonId: string): QueryState<Season | null> {
  return useLiveQuery(seasonKeys.season(seasonId), watchSeason(seasonId));
}

/** Fills the cache that useSeason reads, unless it is younger than `staleTime`. */
export function prefetchSeason(queryClient: QueryClient, seasonId: string, staleTime: number): Promise<void> {
  return queryClient.prefetchQuery({
    queryKey: seasonKeys.season(seasonId),
    queryFn: () => fetchSeason(seasonId),
    staleTime,
  });
}

export function useStandings(seasonId: string): QueryState<Standings | null> {
  return useLiveQuery(seasonKeys.standings(seasonId), watchStandings(seasonId));
}

export function useLeaderboard(seasonId: string): QueryState<Leaderboard | null> {
  return useLiveQuery(seasonKeys.leaderboard(seasonId), watchLeaderboard(seasonId));
}
