import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { PagedQueryState, QueryState } from '@/lib/query-state';
import { PAGE_SIZE, useLiveList } from '@/lib/use-live-list';
import { mapLiveSource, useLiveQuery } from '@/lib/use-live-query';
import { useNow } from '@/lib/use-now';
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
  return useLiveList(
    gameKeys.list(filter, pageSize),
    (gameLimit) =>
      mapLiveSource(watchGames(filter, gameLimit), (games) => {
        for (const game of games) queryClient.setQueryData(gameKeys.game(game.id), game);
        return games;
      }),
    pageSize,
  );
}

/** The games that have not started, earliest first. */
export function useUpcomingGames(
  filter: Pick<GameFilter, 'seasonId' | 'teamIds' | 'statuses'>,
  pageSize = PAGE_SIZE,
): PagedQueryState<Game> {
  const now = useNow();
  const query = useGames({ ...filter, startsAfter: now, order: 'asc' }, pageSize);

  // The listener keeps the time bound that it started with, so it restarts once a game has begun.
  const hasStartedGame = query.data?.some((game) => game.startsAt <= now);
  const restartListener = useEffectEvent(query.refetch);
  useEffect(() => {
    if (hasStartedGame) restartListener();
  }, [hasStartedGame]);

  return query;
}
