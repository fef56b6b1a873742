import { buildDraft, createMemoryStorage } from '@tests/support/draft-builders';

import { createDraftStorage, type KeyValueStorage } from './draft-storage';
import { DraftStore } from './draft-store';
// Phones hold drafts in this form. The fixture never changes; a new format gets a fixture of its own.
import versionOneFixture from './fixtures/draft-version-1.json';

const DRAFT_ID = 'game_staff';
const STORAGE_KEY = 'draft:owner:game_staff';

const fileStore = { remove: jest.fn(async (_fileName: string) => undefined) };

async function loadStore(storage: KeyValueStorage, userId = 'owner'): Promise<DraftStore> {
  const store = new DraftStore(createDraftStorage(userId, storage), fileStore);
  await store.load();
  return store;
}

async function loadStoreWithDraft() {
  const storage = createMemoryStorage();
  const store = await loadStore(storage);
  const draft = buildDraft();
  await store.saveRecord({ draft, eventEntries: [] });
  return { storage, store, draft };
}

describe('format', () => {
  it('reads a half-finished version 1 draft', async () => {
    const { draft, eventEntries } = versionOneFixture;

    const store = await loadStore(createMemoryStorage({ [STORAGE_KEY]: JSON.stringify(versionOneFixture) }));

    expect(store.getState().recordsById).toEqual({ [DRAFT_ID]: { draft, eventEntries } });
  });

  it('reads a draft whose failure reason no longer exists', async () => {
    const text = JSON.stringify(versionOneFixture).replace('sheet_already_submitted', 'removed_reason');

    const store = await loadStore(createMemoryStorage({ [STORAGE_KEY]: text }));

    expect(store.getDraft(DRAFT_ID)).toEqual({ ...versionOneFixture.draft, failure: null });
  });
});

describe.each([
  ['truncated JSON', JSON.stringify(versionOneFixture).slice(0, 200)],
  ['a later version', JSON.stringify({ ...versionOneFixture, version: 2 })],
])('a draft with %s', (_description, text) => {
  it('is listed as unreadable', async () => {
    const store = await loadStore(createMemoryStorage({ [STORAGE_KEY]: text }));

    expect(store.getState()).toMatchObject({ loadStatus: 'loaded', unreadableDraftIds: [DRAFT_ID] });
  });

  it('is not overwritten', async () => {
    const storage = createMemoryStorage({ [STORAGE_KEY]: text });
    const store = await loadStore(storage);

    await expect(store.saveRecord({ draft: buildDraft(), eventEntries: [] })).rejects.toThrow('overwrite');

    expect(await storage.getItem(STORAGE_KEY)).toBe(text);
  });
});

describe('saving', () => {
  it('restores a saved draft after a restart', async () => {
    const { storage, draft } = await loadStoreWithDraft();

    const restartedStore = await loadStore(storage);

    expect(restartedStore.getDraft(DRAFT_ID)).toEqual(draft);
  });

  it('hides a draft from another account', async () => {
    const { storage } = await loadStoreWithDraft();

    const otherStore = await loadStore(storage, 'own');

    expect(otherStore.getState().recordsById).toEqual({});
  });

  it('keeps a change in memory and reports it when the write fails', async () => {
    const { storage, store } = await loadStoreWithDraft();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full.'));

    await store.updateDraft(DRAFT_ID, () => ({ correctionReason: 'Wrong scorer' }));

    expect(store.getDraft(DRAFT_ID)?.correctionReason).toBe('Wrong scorer');
    expect(store.getState().unsavedDraftIds).toEqual([DRAFT_ID]);
  });

  it('clears the report when a later write succeeds', async () => {
    const { storage, store } = await loadStoreWithDraft();
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full.'));
    await store.updateDraft(DRAFT_ID, (draft) => draft);

    await store.updateDraft(DRAFT_ID, (draft) => draft);

    expect(store.getState().unsavedDraftIds).toEqual([]);
  });

  it('keeps a removed photo’s file while the stored draft still lists it', async () => {
    const { storage, store } = await loadStoreWithDraft();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full.'));

    await store.updateDraft(DRAFT_ID, () => ({ photos: [] }));

    expect(fileStore.remove).not.toHaveBeenCalled();
  });
});
