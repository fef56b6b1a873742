import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FileStore } from '@/services/file-store';

import { createDraftStorage } from './draft-storage';
import { DraftStore } from './draft-store';

export function createAccountDraftStore(userId: string, fileStore: FileStore): DraftStore {
  return new DraftStore(createDraftStorage(userId, AsyncStorage), fileStore);
}

/** Removes a deleted account's drafts and their photo files from the device. Sign-out keeps them. */
export async function deleteAccountDrafts(userId: string, fileStore: FileStore): Promise<void> {
  const store = createAccountDraftStore(userId, fileStore);
  await store.load();
  const { recordsById, unreadableDraftIds } = store.getState();
  for (const draftId of [...Object.keys(recordsById), ...unreadableDraftIds])
    await store.removeDraft(draftId);
}
