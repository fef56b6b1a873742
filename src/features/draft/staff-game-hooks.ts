import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { prefetchTeamAttendance } from '@/features/attendance';
import { concatGames, type GameFilter, prefetchGameSheet, useGames } from '@/features/game';
import { prefetchRoster } from '@/features/membership';
import { prefetchSeason } from '@/features/season';
import { useIsOnline } from '@/lib/network';
import { combineQueries } from '@/lib/query-state';
import { useNow } from '@/lib/use-now';
import type { Game } from '@domain/game/types';
import { DAY_MS, HOUR_MS } from '@domain/time/seoul-time';

const UPCOMING_GAME_COUNT = 3;
const LOOKAHEAD_MS = 7 * DAY_MS;
// Long enough for the first screen to finish its own reads.
const PREFETCH_DELAY_MS = 4000;
const PREFETCH_STALE_TIME_MS = 6 * HOUR_MS;

/** The teams' next games and their latest 20 started games that accept a sheet, latest first. */
export function useUnreportedGames(teamIds: string[]): Game[] {
  // Rounded to the hour, so that Firestore serves every caller from the same listeners.
  const timeBound = Math.floor(useNow() / HOUR_MS) * HOUR_MS;
  const filter: Omit<GameFilter, 'order'> = { teamIds, statuses: ['scheduled', 'returned'] };
  const upcoming = useGames({ ...filter, startsAfter: timeBound, order: 'asc' }, UPCOMING_GAME_COUNT);
  const started = useGames({ ...filter, startsUntil: timeBound, order: 'desc' });

  // The listeners keep the bound that they started with, so they restart once a game has crossed it.
  const isBoundStale = upcoming.data?.some((game) => game.startsAt <= timeBound);
  const restartListeners = useEffectEvent(combineQueries({ upcoming, started }).refetch);
  useEffect(() => {
    if (isBoundStale) restartListeners();
  }, [isBoundStale, timeBound]);

  return useMemo(
    () => concatGames([...(upcoming.data ?? [])].reverse(), started.data ?? []),
    [upcoming.data, started.data],
  );
}

function prefetchEditorData(queryClient: QueryClient, game: Game, staffTeamIds: string[]): void {
  // Later games are refreshed only weekly, because each costs a roster of reads.
  const staleTime = game.startsAt < Date.now() + LOOKAHEAD_MS ? PREFETCH_STALE_TIME_MS : LOOKAHEAD_MS;
  void prefetchSeason(queryClient, game.seasonId, staleTime);
  void prefetchGameSheet(queryClient, game);
  for (const teamId of game.teamIds) {
    void prefetchRoster(queryClient, teamId, staleTime);
    if (staffTeamIds.includes(teamId)) void prefetchTeamAttendance(queryClient, game, teamId, staleTime);
  }
}

/** Keeps everything that the sheet editor reads in the persisted cache, for rinks with no signal. */
export function usePrefetchEditorData(staffTeamIds: string[]): void {
  const queryClient = useQueryClient();
  const games = useUnreportedGames(staffTeamIds);
  const isOnline = useIsOnline();
  // The app can stay in memory for days, so staleness is checked again each hour.
  const currentHour = Math.floor(useNow() / HOUR_MS);

  useEffect(() => {
    if (!isOnline) return undefined;
    const timer = setTimeout(() => {
      for (const game of games) prefetchEditorData(queryClient, game, staffTeamIds);
    }, PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [queryClient, games, staffTeamIds, isOnline, currentHour]);
}
