import { File, Paths } from 'expo-file-system';

/** Files that outlast a restart. Callers store the name, because iOS moves the directory at an app update. */
export type FileStore = {
  save(sourceUri: string, fileName: string): Promise<void>;
  getUri(fileName: string): string;
  /** Does nothing when the file does not exist. */
  remove(fileName: string): Promise<void>;
  readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>>;
};

export const deviceFileStore: FileStore = {
  save: (sourceUri, fileName) => new File(sourceUri).copy(new File(Paths.document, fileName)),
  getUri: (fileName) => new File(Paths.document, fileName).uri,
  remove: async (fileName) => {
    const file = new File(Paths.document, fileName);
    if (file.exists) file.delete();
  },
  readBytes: (uri) => new File(uri).bytes(),
};
