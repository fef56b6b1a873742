import { limit, orderBy, query, where } from 'firebase/firestore';

import { getCollection, watchDocuments } from '@/lib/firestore';
import type { LiveSource } from '@/lib/use-live-query';
import type { Game } from '@domain/game/types';

export function watchReviewQueue(gameLimit: number): LiveSource<Game[]> {
  return watchDocuments(
    query(
      getCollection('games'),
      where('status', '==', 'awaiting_review'),
      orderBy('submittedAt'),
      limit(gameLimit),
    ),
  );
}
