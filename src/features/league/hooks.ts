import type { PagedQueryState } from '@/lib/query-state';
import { PAGE_SIZE, useLiveList } from '@/lib/use-live-list';
import type { League, Season } from '@domain/season/types';

import { watchLeagues, watchLeagueSeasons } from './api';
import { leagueKeys } from './query-keys';

export function useLeagues(): PagedQueryState<League> {
  return useLiveList(leagueKeys.leagues, watchLeagues);
}

/** The league's regular seasons: active first, then newest first. Playoffs are reached by `playoffSeasonId`. */
export function useLeagueSeasons(leagueId: string, pageSize = PAGE_SIZE): PagedQueryState<Season> {
  return useLiveList(
    leagueKeys.seasons(leagueId, pageSize),
    (seasonLimit) => watchLeagueSeasons(leagueId, seasonLimit),
    pageSize,
  );
}
