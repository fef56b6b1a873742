import type { FileStore } from '@/services/file-store';
import type { MediaStore } from '@/services/media-store';
import { randomUUID } from 'expo-crypto';

function getFileName(key: string): string {
  return `media-${key}.jpg`;
}

/** Keeps photos in the device's document directory and returns file URLs, so no other device sees them. */
export function createFakeMediaStore(fileStore: FileStore): MediaStore {
  return {
    put: async (file) => {
      const key = randomUUID();
      await fileStore.save(file.uri, getFileName(key));
      return key;
    },
    urlFor: (key) => fileStore.getUri(getFileName(key)),
    remove: (key) => fileStore.remove(getFileName(key)),
  };
}
