import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import { type DraftRecord, parseDraftRecord, serializeDraftRecord } from './draft-format';

export type KeyValueStorage = Pick<AsyncStorageStatic, 'getAllKeys' | 'getItem' | 'setItem' | 'removeItem'>;

export type StoredDrafts = { recordsById: Record<string, DraftRecord>; unreadableDraftIds: string[] };

export type DraftStorage = {
  readAll(): Promise<StoredDrafts>;
  write(draftId: string, record: DraftRecord): Promise<void>;
  remove(draftId: string): Promise<void>;
};

/** One account's drafts, each under its own key so that a damaged one does not affect the others. */
export function createDraftStorage(userId: string, storage: KeyValueStorage): DraftStorage {
  const keyPrefix = `draft:${userId}:`;

  async function readAll(): Promise<StoredDrafts> {
    const storedDrafts: StoredDrafts = { recordsById: {}, unreadableDraftIds: [] };
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    for (const key of keys) {
      const draftId = key.slice(keyPrefix.length);
      try {
        storedDrafts.recordsById[draftId] = parseDraftRecord((await storage.getItem(key)) ?? '');
      } catch {
        storedDrafts.unreadableDraftIds.push(draftId);
      }
    }
    return storedDrafts;
  }

  return {
    readAll,
    write: (draftId, record) => storage.setItem(keyPrefix + draftId, serializeDraftRecord(record)),
    remove: (draftId) => storage.removeItem(keyPrefix + draftId),
  };
}
