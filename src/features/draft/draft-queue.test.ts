import { focusManager, onlineManager } from '@tanstack/react-query';

import { AppError } from '@/lib/errors';
import type { ErrorReason } from '@domain/errors';
import { buildDraft, createMemoryStorage } from '@tests/support/draft-builders';
import { createMemoryFileStore } from '@tests/support/test-services';

import { applyDraftEdit, dequeueDraft, enqueueDraft } from './draft-changes';
import { startDraftQueue } from './draft-queue';
import { createDraftStorage } from './draft-storage';
import { DraftStore } from './draft-store';

const DRAFT_ID = 'game_staff';
const TEN_MINUTES_MS = 600_000;

let stopQueue: () => void;

function buildError(reason: ErrorReason): AppError {
  return new AppError(`Injected failure: ${reason}.`, { reason });
}

async function startQueue() {
  const fileStore = createMemoryFileStore();
  const store = new DraftStore(createDraftStorage('owner', createMemoryStorage()), fileStore);
  const dependencies = {
    userId: 'owner',
    store,
    fileStore,
    mediaStore: { put: jest.fn().mockResolvedValue('key'), urlFor: jest.fn(), remove: jest.fn() },
    writeSheet: jest.fn().mockResolvedValue(undefined),
    submitSheet: jest.fn().mockResolvedValue(null),
    isOwnerSignedIn: jest.fn(() => true),
    onResult: jest.fn(),
  };
  await store.load();
  await store.saveRecord({ draft: buildDraft(), eventEntries: [] });
  stopQueue = startDraftQueue(dependencies);
  await jest.advanceTimersByTimeAsync(0);
  return dependencies;
}

async function enqueueAndAdvance(store: DraftStore, durationMs = 0): Promise<void> {
  await store.updateDraft(DRAFT_ID, enqueueDraft);
  await jest.advanceTimersByTimeAsync(durationMs);
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));

afterEach(() => {
  stopQueue();
  jest.useRealTimers();
});

it('sends nothing until the draft is queued', async () => {
  const { mediaStore } = await startQueue();

  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

  expect(mediaStore.put).not.toHaveBeenCalled();
});

it('holds a draft while offline and sends it on reconnect', async () => {
  const { store, mediaStore, submitSheet } = await startQueue();
  onlineManager.setOnline(false);
  await enqueueAndAdvance(store, TEN_MINUTES_MS);
  expect(mediaStore.put).not.toHaveBeenCalled();

  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(submitSheet).toHaveBeenCalledTimes(1);
  expect(store.getDraft(DRAFT_ID)).toBeUndefined();
});

it('retries at once when the app returns to the foreground', async () => {
  const { store, submitSheet } = await startQueue();
  submitSheet.mockRejectedValueOnce(buildError('timeout'));
  await enqueueAndAdvance(store);

  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(submitSheet).toHaveBeenCalledTimes(2);
});

it('retries until the owner’s sign-in is restored', async () => {
  const { store, submitSheet, isOwnerSignedIn } = await startQueue();
  isOwnerSignedIn.mockReturnValue(false);
  await enqueueAndAdvance(store);

  isOwnerSignedIn.mockReturnValue(true);
  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

  expect(submitSheet).toHaveBeenCalledTimes(1);
});

it('doubles the retry delay up to two minutes', async () => {
  const { store, submitSheet } = await startQueue();
  const attemptTimesSec: number[] = [];
  submitSheet.mockImplementation(async () => {
    attemptTimesSec.push(Date.now() / 1000);
    throw buildError('unreachable');
  });

  await enqueueAndAdvance(store, 400_000);

  expect(attemptTimesSec).toEqual([0, 2, 6, 14, 30, 62, 126, 246, 366]);
});

it('keeps a refused draft with its reason and does not retry it', async () => {
  const { store, submitSheet } = await startQueue();
  submitSheet.mockRejectedValue(buildError('game_cancelled'));

  await enqueueAndAdvance(store, TEN_MINUTES_MS);

  expect(store.getDraft(DRAFT_ID)).toMatchObject({
    status: 'refused',
    failure: { reason: 'game_cancelled' },
  });
  expect(submitSheet).toHaveBeenCalledTimes(1);
});

it('stops after the current photo when the account changes', async () => {
  const { store, mediaStore, writeSheet, isOwnerSignedIn } = await startQueue();
  mediaStore.put.mockImplementation(async () => {
    isOwnerSignedIn.mockReturnValue(false);
    return 'key';
  });

  await enqueueAndAdvance(store, TEN_MINUTES_MS);

  expect(mediaStore.put).toHaveBeenCalledTimes(1);
  expect(writeSheet).not.toHaveBeenCalled();
});

it('leaves the draft queued when the account changes during the batch', async () => {
  const { store, writeSheet, submitSheet, isOwnerSignedIn } = await startQueue();
  writeSheet.mockImplementation(async () => {
    isOwnerSignedIn.mockReturnValue(false);
    throw buildError('permission_denied');
  });

  await enqueueAndAdvance(store, TEN_MINUTES_MS);

  expect(submitSheet).not.toHaveBeenCalled();
  expect(store.getDraft(DRAFT_ID)).toMatchObject({ status: 'queued', failure: null });
});

it('does not submit a draft that was dequeued during the batch', async () => {
  const { store, writeSheet, submitSheet } = await startQueue();
  writeSheet.mockImplementation(() => store.updateDraft(DRAFT_ID, dequeueDraft));

  await enqueueAndAdvance(store, TEN_MINUTES_MS);

  expect(submitSheet).not.toHaveBeenCalled();
});

it('keeps an edit that was made while the callable ran', async () => {
  const { store, submitSheet } = await startQueue();
  submitSheet.mockImplementation(() =>
    store.updateDraft(DRAFT_ID, (draft) => applyDraftEdit(draft, { photos: [] })),
  );

  await enqueueAndAdvance(store);

  expect(store.getDraft(DRAFT_ID)).toMatchObject({ status: 'editing', photos: [] });
});
