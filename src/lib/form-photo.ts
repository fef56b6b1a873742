import { z } from 'zod';

import type { MediaStore } from '@/services/media-store';

/** A photo in a form: one that is already stored, or one that was just picked. */
export const formPhotoSchema = z.union([z.object({ key: z.string() }), z.object({ uri: z.string() })]);
export type FormPhoto = z.infer<typeof formPhotoSchema>;

export function getFormPhotoUri(photo: FormPhoto, mediaStore: MediaStore): string {
  return 'key' in photo ? mediaStore.urlFor(photo.key) : photo.uri;
}

// A form that is submitted again after a refusal must not upload the same photo twice.
const uploadedKeysByUri = new Map<string, string>();

/** Returns the photo's media key, uploading the photo if it is new. */
export async function storeFormPhoto(photo: FormPhoto, mediaStore: MediaStore): Promise<string> {
  if ('key' in photo) return photo.key;
  const key = uploadedKeysByUri.get(photo.uri) ?? (await mediaStore.put(photo));
  uploadedKeysByUri.set(photo.uri, key);
  return key;
}
