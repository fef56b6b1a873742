import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

import { DAY_MS } from '@domain/time/seoul-time';

const STORAGE_KEY_PREFIX = 'query-cache:';
const MAX_AGE_MS = 30 * DAY_MS;

/** Change it when a cached query changes shape. The cache is then fetched again. */
const CACHE_VERSION = '1';

// Android cannot read an AsyncStorage value over 2 MB, and a Hangul character takes 3 bytes.
const MAX_CHARACTER_COUNT = 680_000;

/** Serializes the most recently updated queries that are younger than 30 days and fit the size limit. */
export function serializeQueryCache(client: PersistedClient): string {
  let characterCount = 0;
  const queries = client.clientState.queries
    .filter((query) => client.timestamp - query.state.dataUpdatedAt <= MAX_AGE_MS)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      const queryLength = JSON.stringify(query).length;
      if (characterCount + queryLength > MAX_CHARACTER_COUNT) return false;
      characterCount += queryLength;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** `isSignedIn` stops a throttled write from recreating the cache after sign-out has cleared it. */
export function createPersistOptions(
  userId: string,
  isSignedIn: () => boolean,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    maxAge: MAX_AGE_MS,
    buster: CACHE_VERSION,
    // A failed refetch sets the status to error, and the data from before it is still worth keeping.
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
    persister: createAsyncStoragePersister({
      key: STORAGE_KEY_PREFIX + userId,
      serialize: serializeQueryCache,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        setItem: (key, value) => (isSignedIn() ? AsyncStorage.setItem(key, value) : undefined),
        removeItem: (key) => AsyncStorage.removeItem(key),
      },
    }),
  };
}

export async function clearPersistedQueries(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(STORAGE_KEY_PREFIX)));
}
