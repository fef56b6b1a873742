import { useSession } from '@/features/auth';
import { useIsStaffOfAny } from '@/features/membership';
import type { QueryState } from '@/lib/query-state';
import { useLiveQuery } from '@/lib/use-live-query';
import type { Game, GameHistoryEntry } from '@domain/game/types';
import type { BoxScore } from '@domain/statistics/types';

import { watchBoxScore, watchGameHistory } from './api';
import { gameDetailKeys } from './query-keys';

export function useBoxScore(gameId: string): QueryState<BoxScore | null> {
  return useLiveQuery(gameDetailKeys.boxScore(gameId), watchBoxScore(gameId));
}

/** Newest first. */
export function useGameHistory(gameId: string): QueryState<GameHistoryEntry[]> {
  return useLiveQuery(gameDetailKeys.history(gameId), watchGameHistory(gameId));
}

export function useCanReadSheet(game: Game): boolean {
  const { isOperator } = useSession();
  const isStaff = useIsStaffOfAny(game.teamIds);
  return isOperator || isStaff;
}
