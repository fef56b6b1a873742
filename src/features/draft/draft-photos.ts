import type { Services } from '@/services/services';

import { type Draft, type DraftPhoto, getDraftId } from './draft-format';
import type { DraftStore } from './draft-store';

type PhotoStores = Pick<Services, 'fileStore' | 'mediaStore'>;

export type UploadDependencies = PhotoStores & {
  store: DraftStore;
  /** False once the draft's owner has signed out. Nothing is sent or saved on their behalf after that. */
  isOwnerSignedIn(): boolean;
};

export function getDraftPhotoUri(photo: DraftPhoto, { fileStore, mediaStore }: PhotoStores): string {
  return photo.fileName === null ? mediaStore.urlFor(photo.key) : fileStore.getUri(photo.fileName);
}

async function uploadPhoto(
  draftId: string,
  photo: DraftPhoto,
  dependencies: UploadDependencies,
): Promise<string> {
  const key = await dependencies.mediaStore.put({ uri: getDraftPhotoUri(photo, dependencies) });
  if (!dependencies.isOwnerSignedIn()) throw new Error(`The owner of draft ${draftId} has signed out.`);
  await dependencies.store.updateDraft(draftId, ({ photos }) => ({
    photos: photos.map((other) => (other.fileName === photo.fileName ? { ...other, key } : other)),
  }));
  return key;
}

/** Returns the media key of every photo. Each new key is saved at once, so no later attempt uploads it again. */
export async function uploadDraftPhotos(draft: Draft, dependencies: UploadDependencies): Promise<string[]> {
  const photoKeys: string[] = [];
  for (const photo of draft.photos) {
    photoKeys.push(photo.key ?? (await uploadPhoto(getDraftId(draft), photo, dependencies)));
  }
  return photoKeys;
}

/** Frees what this device uploaded for `photos`. The server keeps any photo of an accepted sheet. */
export async function removeUploadedPhotos(photos: DraftPhoto[], { mediaStore }: PhotoStores): Promise<void> {
  const keys = photos.filter((photo) => photo.fileName !== null).flatMap((photo) => photo.key ?? []);
  await Promise.allSettled(keys.map((key) => mediaStore.remove(key)));
}
