import { type FetchQueryOptions, type QueryClient, useQuery } from '@tanstack/react-query';

import type { QueryState } from '@/lib/query-state';
import type { Game } from '@domain/game/types';
import type { GameEvent, LineupEntry } from '@domain/sheet/types';

import type { GamePlayers } from './game-players';
import { gameKeys } from './query-keys';
import { fetchProfiles, fetchSheetEvents, fetchSheetRevision, type SheetRevision } from './sheet-api';

type SheetSource = Pick<Game, 'id' | 'sheetId'>;

// A revision never changes, so it is never stale.
function buildSheetQueryOptions({ id, sheetId }: SheetSource): FetchQueryOptions<SheetRevision | null> {
  return {
    queryKey: gameKeys.sheet(id, sheetId),
    queryFn: () => (sheetId === null ? null : fetchSheetRevision(id, sheetId)),
    initialData: sheetId === null ? null : undefined,
    staleTime: Infinity,
  };
}

/** The game's accepted revision, or null without one. Only its teams' staff and operators can read it. */
export function useGameSheet(game: SheetSource): QueryState<SheetRevision | null> {
  return useQuery(buildSheetQueryOptions(game));
}

export function prefetchGameSheet(queryClient: QueryClient, game: SheetSource): Promise<void> {
  return queryClient.prefetchQuery(buildSheetQueryOptions(game));
}

/** One revision's events. Everyone can read those of a final game's accepted revision. */
export function useSheetEvents(gameId: string, sheetId: string): QueryState<GameEvent[]> {
  return useQuery({
    queryKey: gameKeys.events(gameId, sheetId),
    queryFn: () => fetchSheetEvents(gameId, sheetId),
    staleTime: Infinity,
  });
}

/** Display names by user id. A deleted account has no entry. */
export function useDisplayNames(userIds: string[]): QueryState<Record<string, string>> {
  const distinctIds = [...new Set(userIds)].sort();
  return useQuery({
    queryKey: gameKeys.displayNames(distinctIds),
    queryFn: async () =>
      Object.fromEntries(
        (await fetchProfiles(distinctIds)).map((profile) => [profile.id, profile.displayName]),
      ),
  });
}

export function useLineupPlayers(lineup: LineupEntry[]): QueryState<GamePlayers> {
  const { data: names, error, refetch } = useDisplayNames(lineup.map((entry) => entry.playerId));
  const data =
    names &&
    Object.fromEntries(
      lineup.map(({ playerId, jersey }) => [playerId, { displayName: names[playerId] ?? null, jersey }]),
    );
  return { data, error, refetch };
}
