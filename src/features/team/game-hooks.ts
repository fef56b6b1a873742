import { type GameFilter, useGames } from '@/features/game';
import type { PagedQueryState } from '@/lib/query-state';
import { PAGE_SIZE } from '@/lib/use-live-list';
import { useNow } from '@/lib/use-now';
import { getRecentForm, type Outcome, RECENT_FORM_GAME_COUNT } from '@domain/game/outcome';
import type { Game, GameStatus } from '@domain/game/types';
import { buildStandingsResult } from '@domain/statistics/standings-result';

export const TIME_RANGES = ['upcoming', 'past'] as const;
export type TimeRange = (typeof TIME_RANGES)[number];

const ALL_STATUSES: GameStatus[] = ['scheduled', 'awaiting_review', 'returned', 'final', 'cancelled'];

// The calendar export needs every upcoming game. The largest season gives a team 78.
const UPCOMING_PAGE_SIZE = 200;

export function useTeamGames(teamId: string, timeRange: TimeRange): PagedQueryState<Game> {
  const now = useNow();
  const isUpcoming = timeRange === 'upcoming';
  const bounds: Omit<GameFilter, 'statuses'> = isUpcoming
    ? { startsAfter: now, order: 'asc' }
    : { startsUntil: now, order: 'desc' };
  return useGames(
    { ...bounds, teamIds: [teamId], statuses: ALL_STATUSES },
    isUpcoming ? UPCOMING_PAGE_SIZE : PAGE_SIZE,
  );
}

/** The team's latest outcomes across all seasons. Empty while loading. */
export function useRecentForm(teamId: string): Outcome[] {
  const { data: games = [] } = useGames(
    { teamIds: [teamId], statuses: ['final'], order: 'desc' },
    RECENT_FORM_GAME_COUNT,
  );
  return getRecentForm(games.map(buildStandingsResult), teamId);
}
