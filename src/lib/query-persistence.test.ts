import { dehydrate } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { DAY_MS } from '@domain/time/seoul-time';

import { createQueryClient } from './query-client';
import { serializeQueryCache } from './query-persistence';

function listPersistedKeys(queries: { key: string; ageDays: number; length?: number }[]): unknown[] {
  const queryClient = createQueryClient();
  const timestamp = Date.now();
  for (const { key, ageDays, length = 1 } of queries) {
    queryClient.setQueryData([key], 'x'.repeat(length), { updatedAt: timestamp - ageDays * DAY_MS });
  }
  const persisted: PersistedClient = JSON.parse(
    serializeQueryCache({ timestamp, buster: '', clientState: dehydrate(queryClient) }),
  );
  return persisted.clientState.queries.map((query) => query.queryKey[0]);
}

it('keeps a query for 30 days', () => {
  expect(
    listPersistedKeys([
      { key: 'recent', ageDays: 30 },
      { key: 'expired', ageDays: 31 },
    ]),
  ).toEqual(['recent']);
});

it('drops the older of two queries that exceed the storage limit together', () => {
  const keys = listPersistedKeys([
    { key: 'older', ageDays: 2, length: 400_000 },
    { key: 'newer', ageDays: 1, length: 400_000 },
    { key: 'small', ageDays: 3 },
  ]);

  expect(keys).toEqual(['newer', 'small']);
});
