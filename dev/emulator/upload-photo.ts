import { mediaKeySchema } from '@domain/schemas';

import type { Client } from './client';
import { getEmulatorFunctionUrl } from './settings';

/** Stores a photo through the media function, as the app does, and returns its key. */
export async function uploadPhoto(client: Client, jpegBytes: Buffer): Promise<string> {
  const response = await fetch(getEmulatorFunctionUrl('media'), {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${await client.getIdToken()}`,
      'Content-Type': 'application/octet-stream',
    },
    body: new Uint8Array(jpegBytes),
  });
  if (!response.ok)
    throw new Error(`The upload failed with status ${response.status}: ${await response.text()}`);
  return mediaKeySchema.parse((await response.json()).key);
}
