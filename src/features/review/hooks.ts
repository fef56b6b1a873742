import type { PagedQueryState } from '@/lib/query-state';
import { useLiveList } from '@/lib/use-live-list';
import type { Game } from '@domain/game/types';

import { watchReviewQueue } from './api';
import { reviewKeys } from './query-keys';

/** Games under review, oldest submission first. */
export function useReviewQueue(): PagedQueryState<Game> {
  return useLiveList(reviewKeys.queue, watchReviewQueue);
}
