import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useGames } from '@/features/game';
import { useSeason, useStandings } from '@/features/season';
import { combineQueries, type QueryState } from '@/lib/query-state';
import { getConflictRange, type SavedGame } from '@domain/schedule/check-schedule';
import type { ScheduleRow } from '@domain/schedule/types';
import type { Season } from '@domain/season/types';
import type { TeamSummary } from '@domain/team/types';

import { fetchSavedGames } from './api';
import { scheduleKeys } from './query-keys';

const MAX_RECENT_RINK_COUNT = 4;

export type SeasonWithTeams = { season: Season; teams: TeamSummary[] };

/** The teams come from the standings document, which costs one read for all of them. */
export function useSeasonWithTeams(seasonId: string): QueryState<SeasonWithTeams | null> {
  const query = combineQueries({ season: useSeason(seasonId), standings: useStandings(seasonId) });
  if (!query.data) return { ...query, data: undefined };
  const { season, standings } = query.data;
  return {
    ...query,
    data: season && { season, teams: season.teamIds.flatMap((teamId) => standings?.teams[teamId] ?? []) },
  };
}

export function useRecentRinks(seasonId: string): string[] {
  const games = useGames({ seasonId, statuses: ['scheduled', 'final'], order: 'desc' }).data ?? [];
  return [...new Set(games.map((game) => game.rink))].slice(0, MAX_RECENT_RINK_COUNT);
}

/** The saved games that `rows` can conflict with. Never cached, because a stale list would hide a conflict. */
export function useSavedGames(rows: ScheduleRow[]): QueryState<SavedGame[]> {
  const range = useMemo(() => getConflictRange(rows), [rows]);
  return useQuery({
    queryKey: scheduleKeys.savedGames(range),
    queryFn: () => (range ? fetchSavedGames(range) : []),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
