import { useGames } from '@/features/game';
import type { QueryState } from '@/lib/query-state';
import type { Game } from '@domain/game/types';

/** A bracket has fewer games than one page, and none of them can be cancelled. */
export function useBracketGames(seasonId: string): QueryState<Game[]> {
  return useGames({
    seasonId,
    statuses: ['scheduled', 'awaiting_review', 'returned', 'final'],
    order: 'asc',
  });
}
