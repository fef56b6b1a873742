import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/features/auth';
import { useOwnTeamIds } from '@/features/membership';
import { combineQueries, type QueryState } from '@/lib/query-state';
import { useLiveQuery } from '@/lib/use-live-query';
import { buildSeasonRecords, type SeasonRecord, selectCurrentRecord } from '@domain/career/season-records';

import { fetchSeasons, watchActiveSeasons, watchSeasonStats } from './api';
import { playerKeys } from './query-keys';

/** Every season in which the user has played, newest first. */
export function useSeasonRecords(userId: string): QueryState<SeasonRecord[]> {
  const stats = useLiveQuery(playerKeys.careerStats(userId), watchSeasonStats(userId));
  const seasonIds = stats.data?.map(({ seasonId }) => seasonId);
  const seasons = useQuery({
    queryKey: playerKeys.careerSeasons(seasonIds),
    queryFn: () => fetchSeasons(seasonIds ?? []),
    enabled: seasonIds !== undefined,
  });
  const query = combineQueries({ stats, seasons });
  return { ...query, data: query.data && buildSeasonRecords(query.data.stats, query.data.seasons) };
}

/** Reads only the active seasons of the user's teams, so that its cost does not grow with the career. */
export function useOwnCurrentRecord(): SeasonRecord | undefined {
  const { userId } = useSession();
  const { teamIds } = useOwnTeamIds();
  const { data: seasons = [] } = useLiveQuery(
    playerKeys.activeSeasons(teamIds),
    teamIds.length > 0 ? watchActiveSeasons(teamIds) : null,
  );
  const seasonIds = seasons.map(({ id }) => id);
  const { data: stats = [] } = useLiveQuery(
    playerKeys.activeSeasonStats(seasonIds),
    seasonIds.length > 0 ? watchSeasonStats(userId, seasonIds) : null,
  );
  return selectCurrentRecord(buildSeasonRecords(stats, seasons));
}
