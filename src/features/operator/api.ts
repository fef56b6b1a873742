import { limit, query, where } from 'firebase/firestore';

import { fetchCount, getCollection } from '@/lib/firestore';

/** A larger queue shows as "99+". */
export const MAX_QUEUE_COUNT = 99;

export type QueueCounts = { sheets: number; inquiries: number; reports: number };

function fetchStatusCount(collectionPath: string, status: string): Promise<number> {
  return fetchCount(
    query(getCollection(collectionPath), where('status', '==', status), limit(MAX_QUEUE_COUNT + 1)),
  );
}

export async function fetchQueueCounts(): Promise<QueueCounts> {
  const [sheets, inquiries, reports] = await Promise.all([
    fetchStatusCount('games', 'awaiting_review'),
    fetchStatusCount('inquiries', 'open'),
    fetchStatusCount('reports', 'open'),
  ]);
  return { sheets, inquiries, reports };
}
