import type { PagedQueryState } from '@/lib/query-state';
import { useLiveList } from '@/lib/use-live-list';
import type { League, Season } from '@domain/season/types';

import { watchLeagues, watchLeagueSeasons } from './api';
import { leagueKeys } from './query-keys';

// A league's section reads its seasons and fills about half a screen.
const LEAGUE_PAGE_SIZE = 3;

/** For a List of leagues. At the default threshold, the second page would load before the user has scrolled. */
export const LEAGUE_END_THRESHOLD = 0;

export function useLeagues(): PagedQueryState<League> {
  return useLiveList(leagueKeys.leagues, watchLeagues, LEAGUE_PAGE_SIZE);
}

/** The league's regular seasons: active first, then newest first. Playoffs are reached by `playoffSeasonId`. */
export function useLeagueSeasons(leagueId: string): PagedQueryState<Season> {
  return useLiveList(leagueKeys.seasons(leagueId), (seasonLimit) =>
    watchLeagueSeasons(leagueId, seasonLimit),
  );
}
