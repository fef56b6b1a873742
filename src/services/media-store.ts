/** Photo storage. `put` and `remove` reject with an AppError: `timeout`, `unreachable` or the server's reason. */
export type MediaStore = {
  /** Stores a resized photo and returns its key. */
  put(file: { uri: string }): Promise<string>;
  urlFor(key: string): string;
  remove(key: string): Promise<void>;
};
