import type { Media } from '@domain/media/types';
import type { Transaction, WriteBatch } from 'firebase-admin/firestore';

import { type Collection, getCollection } from './firestore';

// The only module that knows where a photo's bytes are kept. Change it to use an object store.

// A Firestore document holds at most 1 MiB.
const CHUNK_BYTE_COUNT = 900_000;

function getChunks(key: string): Collection<{ bytes: Buffer }> {
  return getCollection(`media/${key}/chunks`);
}

function listChunkIndexes(byteCount: number): number[] {
  return Array.from({ length: Math.ceil(byteCount / CHUNK_BYTE_COUNT) }, (_, index) => index);
}

export function writeMediaBytes(batch: WriteBatch, key: string, bytes: Buffer): void {
  for (const index of listChunkIndexes(bytes.length)) {
    const offset = index * CHUNK_BYTE_COUNT;
    batch.create(getChunks(key).doc(String(index)), {
      bytes: bytes.subarray(offset, offset + CHUNK_BYTE_COUNT),
    });
  }
}

/** Returns null for an unknown key. */
export async function readMediaBytes(key: string): Promise<Buffer | null> {
  const chunks = await getChunks(key).get();
  return chunks.empty ? null : Buffer.concat(chunks.docs.map((chunk) => chunk.data().bytes));
}

export function deleteMediaBytes(transaction: Transaction, media: Media): void {
  for (const index of listChunkIndexes(media.byteCount))
    transaction.delete(getChunks(media.id).doc(String(index)));
}
