import { concatGames, type GameFilter, useGames, useUpcomingGames } from '@/features/game';
import { combineQueries, type PagedQueryState } from '@/lib/query-state';
import { useNow } from '@/lib/use-now';
import type { Game, GameStatus } from '@domain/game/types';

export const SCHEDULE_SECTIONS = ['upcoming', 'awaiting', 'final'] as const;
export type ScheduleSection = (typeof SCHEDULE_SECTIONS)[number];
export type ResultSection = Exclude<ScheduleSection, 'upcoming'>;

export type ScheduleScope = Pick<GameFilter, 'seasonId' | 'teamIds'>;

// A game can get a sheet, or be forfeited, before its start time.
const FUTURE_STATUSES: Record<ScheduleSection, GameStatus[]> = {
  upcoming: ['scheduled', 'cancelled'],
  awaiting: ['awaiting_review', 'returned'],
  final: ['final'],
};
const PAST_STATUSES: Record<ResultSection, GameStatus[]> = {
  awaiting: ['scheduled', 'awaiting_review', 'returned'],
  final: ['final', 'cancelled'],
};

/** Earliest first. */
export function useUpcomingSchedule(scope: ScheduleScope): PagedQueryState<Game> {
  return useUpcomingGames({ ...scope, statuses: FUTURE_STATUSES.upcoming });
}

/** Latest first. */
export function useResultSchedule(scope: ScheduleScope, section: ResultSection): PagedQueryState<Game> {
  const now = useNow();
  const future = useGames({ ...scope, statuses: FUTURE_STATUSES[section], startsAfter: now, order: 'desc' });
  const past = useGames({ ...scope, statuses: PAST_STATUSES[section], startsUntil: now, order: 'desc' });
  const { data, error, refetch } = combineQueries({ future, past });
  if (future.hasMore) return future;
  return { ...past, data: data && concatGames(data.future, data.past), error, refetch };
}
