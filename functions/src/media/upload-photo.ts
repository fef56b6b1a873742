import { randomUUID } from 'node:crypto';

import { LIMITS } from '@domain/limits';
import { JPG } from 'image-size/types/jpg';

import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { writeMediaBytes } from '../lib/media-bytes';
import { enforceRateLimit } from '../lib/rate-limit';
import { RequestError } from '../lib/request-error';

function readJpegSize(bytes: Buffer): { width: number; height: number } | null {
  try {
    return JPG.validate(bytes) ? JPG.calculate(bytes) : null;
  } catch {
    return null;
  }
}

/** The app encodes every photo as JPEG, so no other format is accepted. */
function validatePhoto(bytes: Buffer): void {
  const { edgePx, byteCount } = LIMITS.photo;
  const sizeDetails = {
    reason: 'photo_too_large',
    values: { edgePx, megabytes: byteCount / 2 ** 20 },
  } as const;
  if (bytes.length > byteCount) {
    throw new RequestError(
      'invalid-argument',
      `The photo has ${bytes.length} bytes; the limit is ${byteCount}.`,
      sizeDetails,
    );
  }
  const size = readJpegSize(bytes);
  if (!size)
    throw new RequestError('invalid-argument', 'The request body is not a JPEG image.', {
      reason: 'photo_unreadable',
    });
  if (Math.max(size.width, size.height) > edgePx) {
    throw new RequestError(
      'invalid-argument',
      `The photo is ${size.width}x${size.height} px; the limit is ${edgePx}.`,
      sizeDetails,
    );
  }
}

/** Stores the photo under a new unguessable key, which it returns. */
export async function uploadPhoto(userId: string, bytes: Buffer): Promise<string> {
  validatePhoto(bytes);
  await enforceRateLimit(userId, 'uploadMedia');

  const key = randomUUID();
  const batch = firestore.batch();
  writeMediaBytes(batch, key, bytes);
  batch.create(collections.media.doc(key), {
    id: key,
    ownerType: 'user',
    ownerId: userId,
    byteCount: bytes.length,
    createdAt: Date.now(),
  });
  await batch.commit();
  return key;
}
