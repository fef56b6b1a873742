import { useQuery } from '@tanstack/react-query';

import type { QueryState } from '@/lib/query-state';
import { useLiveQuery } from '@/lib/use-live-query';
import type { PlayerEntry, TeamEntry } from '@domain/search/types';
import { MINUTE_MS } from '@domain/time/seoul-time';

import { fetchPlayerDirectory, watchTeamDirectory } from './api';
import { searchKeys } from './query-keys';

/** Every active team, sorted by name, for one document read. */
export function useTeamDirectory(): QueryState<TeamEntry[]> {
  return useLiveQuery(searchKeys.teams, watchTeamDirectory());
}

export function usePlayerDirectory(): QueryState<PlayerEntry[]> {
  // Evicted soon after use, because it is large enough to displace schedules from the persisted cache.
  return useQuery({ queryKey: searchKeys.players, queryFn: fetchPlayerDirectory, gcTime: 5 * MINUTE_MS });
}
