import type { FileStore } from '@/services/file-store';
import { createStore, del, entries, set } from 'idb-keyval';

/** Keeps files in IndexedDB and serves them as object URLs. */
export async function loadPreviewFileStore(): Promise<FileStore> {
  const database = createStore('bingpan-files', 'files');
  const storedFiles = await entries<string, Blob>(database);
  const urisByFileName = new Map(
    storedFiles.map(([fileName, blob]) => [fileName, URL.createObjectURL(blob)]),
  );

  return {
    save: async (sourceUri, fileName) => {
      const blob = await (await fetch(sourceUri)).blob();
      await set(fileName, blob, database);
      urisByFileName.set(fileName, URL.createObjectURL(blob));
    },
    getUri: (fileName) => urisByFileName.get(fileName) ?? '',
    remove: (fileName) => del(fileName, database),
    readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  };
}
