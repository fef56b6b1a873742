import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { prefetchTeamAttendance } from '@/features/attendance';
import { prefetchGameSheet, useGames } from '@/features/game';
import { prefetchRoster } from '@/features/membership';
import { prefetchSeason } from '@/features/season';
import { useIsOnline } from '@/lib/network';
import { useNow } from '@/lib/use-now';
import type { Game } from '@domain/game/types';
import { DAY_MS, HOUR_MS } from '@domain/time/seoul-time';

const GAME_PAGE_SIZE = 4;
const MAX_GAME_COUNT = 20;
const LOOKAHEAD_MS = 7 * DAY_MS;
// Long enough for the first screen to finish its own reads.
const PREFETCH_DELAY_MS = 4000;
const PREFETCH_STALE_TIME_MS = 6 * HOUR_MS;

/** The teams' games that accept a sheet, oldest first, reaching at least a week ahead. */
export function useUnreportedGames(teamIds: string[]): Game[] | undefined {
  const now = useNow();
  const { data: games, loadMore } = useGames(
    { teamIds, statuses: ['scheduled', 'returned'], order: 'asc' },
    GAME_PAGE_SIZE,
  );
  const gameCount = games?.length ?? 0;
  const needsMoreGames =
    gameCount < MAX_GAME_COUNT && games?.every((game) => game.startsAt < now + LOOKAHEAD_MS);
  const loadNextPage = useEffectEvent(loadMore);

  useEffect(() => {
    if (needsMoreGames) loadNextPage();
  }, [needsMoreGames, gameCount]);

  return games;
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
    if (!games || !isOnline) return undefined;
    const timer = setTimeout(() => {
      for (const game of games) prefetchEditorData(queryClient, game, staffTeamIds);
    }, PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [queryClient, games, staffTeamIds, isOnline, currentHour]);
}
