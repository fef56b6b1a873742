import { doc, runTransaction } from 'firebase/firestore';

import { type Draft, getDraftId } from '@/features/draft/draft-format';
import { createDraftStorage, type KeyValueStorage } from '@/features/draft/draft-storage';
import { DraftStore } from '@/features/draft/draft-store';
import { type SendDependencies, sendDraft, type SendResult } from '@/features/draft/send-draft';
import { addSheetWrites } from '@/features/draft/sheet-writes';
import type { FileStore } from '@/services/file-store';
import { createHttpMediaStore } from '@/services/http-media-store';
import { drawPlainPhoto } from '@dev/browser/app-page';
import type { Client } from '@dev/emulator/client';
import { getEmulatorFunctionUrl } from '@dev/emulator/settings';
import { submitGameSheetCallable } from '@domain/sheet/callables';
import { createMemoryStorage } from '@tests/support/draft-builders';

/** The queue's dependencies on one phone that holds one draft, connected to the emulators. */
export type Device = SendDependencies & { client: Client; storage: KeyValueStorage; draftId: string };

const fileStore: FileStore = {
  save: async () => undefined,
  remove: async () => undefined,
  getUri: (fileName) => fileName,
  readBytes: async () => new Uint8Array(await drawPlainPhoto()),
};

async function startDevice(client: Client, storage: KeyValueStorage, draftId: string): Promise<Device> {
  const { userId, firestore, getIdToken } = client;
  const store = new DraftStore(createDraftStorage(userId, storage), fileStore);
  await store.load();
  return {
    client,
    storage,
    draftId,
    userId,
    store,
    fileStore,
    mediaStore: createHttpMediaStore({
      baseUrl: getEmulatorFunctionUrl('media'),
      getIdToken,
      readBytes: fileStore.readBytes,
    }),
    isOwnerSignedIn: () => true,
    writeSheet: ({ gameId, sheetId }, documents) =>
      runTransaction(firestore, async (transaction) =>
        addSheetWrites(transaction, doc(firestore, 'games', gameId), sheetId, documents),
      ),
    submitSheet: (ids) => client.call(submitGameSheetCallable, ids),
  };
}

export async function createDevice(client: Client, draft: Draft): Promise<Device> {
  const device = await startDevice(client, createMemoryStorage(), getDraftId(draft));
  await device.store.saveRecord({ draft, eventEntries: [] });
  return device;
}

/** Keeps only what `device` has written to its storage. */
export function restartDevice({ client, storage, draftId }: Device): Promise<Device> {
  return startDevice(client, storage, draftId);
}

export function sendStoredDraft(device: Device): Promise<SendResult> {
  return sendDraft(device.store.getDraft(device.draftId)!, device);
}
