import { useQueryClient } from '@tanstack/react-query';

import type { PagedQueryState, QueryState } from '@/lib/query-state';
import { PAGE_SIZE, useLiveList } from '@/lib/use-live-list';
import { useLiveQuery } from '@/lib/use-live-query';
import type { Game } from '@domain/game/types';

import { type GameFilter, watchGame, watchGames } from './api';
import { gameKeys } from './query-keys';

export function useGame(gameId: string): QueryState<Game | null> {
  return useLiveQuery(gameKeys.game(gameId), watchGame(gameId));
}

/**
 * A live list of games. The time bounds apply as they were when the listener started. Each game is also cached
 * for useGame, so it opens at once and offline.
 */
export function useGames(filter: GameFilter, pageSize = PAGE_SIZE): PagedQueryState<Game> {
  const queryClient = useQueryClient();
  return useLiveList<Game>(
    gameKeys.list(filter, pageSize),
    (gameLimit) => (onData, onError) =>
      watchGames(filter, gameLimit)((games) => {
        for (const game of games) queryClient.setQueryData(gameKeys.game(game.id), game);
        onData(games);
      }, onError),
    pageSize,
  );
}
