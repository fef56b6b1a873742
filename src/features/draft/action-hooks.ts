import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { isSignedInAs, useSession } from '@/features/auth';
import { useServices } from '@/services/services';

import { publishOperatorSheet } from './api';
import { applyDraftEdit, dequeueDraft, type DraftEdit, enqueueDraft } from './draft-changes';
import { type Draft, type DraftContent, type DraftRecord, type EventEntry, getDraftId } from './draft-format';
import { removeUploadedPhotos, uploadDraftPhotos } from './draft-photos';
import { useDraftStore } from './state-hooks';

export type DraftActions = {
  /** Saves the draft unchanged, and returns it. */
  saveDraft(): Draft;
  editDraft(edit: DraftEdit): void;
  editContent(getChanges: (content: DraftContent) => Partial<DraftContent>): void;
  /** Copies the photos out of the picker's cache, which the system may clear. */
  addPhotos(uris: string[]): Promise<void>;
  removePhoto(photoIndex: number): void;
  getEventEntries(): EventEntry[];
  saveEventEntry(entry: EventEntry): void;
  removeEventEntry(rowId: string): void;
  enqueue(): void;
  dequeue(): void;
};

/** Each action changes the latest saved state of the draft. The first one saves `initialDraft` with its change. */
export function useDraftActions(initialDraft: Draft): DraftActions {
  const store = useDraftStore();
  const services = useServices();

  function getRecord(): DraftRecord {
    return (
      store.getState().recordsById[getDraftId(initialDraft)] ?? { draft: initialDraft, eventEntries: [] }
    );
  }

  function saveChanges(changes: Partial<DraftRecord>): void {
    void store.saveRecord({ ...getRecord(), ...changes });
  }

  function editDraft(edit: DraftEdit): void {
    saveChanges({ draft: applyDraftEdit(getRecord().draft, edit) });
  }

  function listOtherEntries(rowId: string): EventEntry[] {
    return getRecord().eventEntries.filter((entry) => entry.rowId !== rowId);
  }

  return {
    saveDraft: () => {
      saveChanges({});
      return getRecord().draft;
    },
    editDraft,
    editContent: (getChanges) => {
      const { content } = getRecord().draft;
      editDraft({ content: { ...content, ...getChanges(content) } });
    },
    addPhotos: async (uris) => {
      for (const uri of uris) {
        const fileName = `draft-${randomUUID()}.jpg`;
        await services.fileStore.save(uri, fileName);
        editDraft({ photos: [...getRecord().draft.photos, { fileName, key: null }] });
      }
    },
    removePhoto: (photoIndex) => {
      const photos = [...getRecord().draft.photos];
      const removedPhotos = photos.splice(photoIndex, 1);
      editDraft({ photos });
      void removeUploadedPhotos(removedPhotos, services);
    },
    getEventEntries: () => getRecord().eventEntries,
    saveEventEntry: (entry) => saveChanges({ eventEntries: [...listOtherEntries(entry.rowId), entry] }),
    removeEventEntry: (rowId) => {
      const eventEntries = listOtherEntries(rowId);
      if (eventEntries.length < getRecord().eventEntries.length) saveChanges({ eventEntries });
    },
    enqueue: () => saveChanges({ draft: enqueueDraft(getRecord().draft) }),
    dequeue: () => saveChanges({ draft: dequeueDraft(getRecord().draft) }),
  };
}

// These mutations take their callback here and not in `mutate`, because removing the draft unmounts the caller.

export function useDiscardDraft(onSuccess: () => void): UseMutationResult<void, Error, string> {
  const store = useDraftStore();
  const services = useServices();
  return useMutation({
    mutationFn: async (draftId) => {
      const photos = store.getDraft(draftId)?.photos ?? [];
      await store.removeDraft(draftId);
      void removeUploadedPhotos(photos, services);
    },
    onSuccess: () => onSuccess(),
  });
}

/** An operator's draft is never queued: published later, it could replace a result that nobody has checked. */
export function usePublishDraft(onSuccess: () => void): UseMutationResult<void, Error, Draft> {
  const store = useDraftStore();
  const services = useServices();
  const { userId } = useSession();
  return useMutation({
    mutationFn: async (draft) => {
      const isOwnerSignedIn = (): boolean => isSignedInAs(userId);
      const photoKeys = await uploadDraftPhotos(draft, { ...services, store, isOwnerSignedIn });
      await publishOperatorSheet(draft, photoKeys);
      await store.removeSentDraft(draft);
    },
    onSuccess: () => onSuccess(),
  });
}
