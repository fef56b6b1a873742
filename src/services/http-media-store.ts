import { z } from 'zod';

import { AppError, parseErrorDetails } from '@/lib/errors';
import { rejectAfterTimeout } from '@/lib/network';
import { mediaKeySchema } from '@domain/schemas';

import type { MediaStore } from './media-store';

const DEFAULT_TIMEOUT_MS = 60_000;

const uploadResponseSchema = z.object({ key: mediaKeySchema });

type Options = {
  /** The address of the `media` function. */
  baseUrl: string;
  getIdToken(): Promise<string>;
  readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  timeoutMs?: number;
};

async function buildResponseError(response: Response): Promise<AppError> {
  const message = `The media function answered with status ${response.status}.`;
  if (response.status >= 500) return new AppError(message, { reason: 'unreachable' });
  const body: unknown = await response.json().catch(() => null);
  return new AppError(message, parseErrorDetails(body) ?? { reason: 'unreachable' });
}

export function createHttpMediaStore({
  baseUrl,
  getIdToken,
  readBytes,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: Options): MediaStore {
  async function sendRequest(
    url: string,
    method: 'POST' | 'DELETE',
    body?: Uint8Array<ArrayBuffer>,
  ): Promise<Response> {
    const headers = {
      Authorization: `Bearer ${await getIdToken()}`,
      'Content-Type': 'application/octet-stream',
    };
    const controller = new AbortController();
    const request = fetch(url, { method, headers, body, signal: controller.signal }).catch(
      (error: unknown) => {
        throw new AppError(`${method} ${url} failed: ${String(error)}`, { reason: 'unreachable' });
      },
    );
    const response = await rejectAfterTimeout(request, timeoutMs).catch((error: unknown) => {
      controller.abort();
      throw error;
    });
    if (!response.ok) throw await buildResponseError(response);
    return response;
  }

  return {
    put: async (file) => {
      const response = await sendRequest(baseUrl, 'POST', await readBytes(file.uri));
      return uploadResponseSchema.parse(await response.json()).key;
    },
    urlFor: (key) => `${baseUrl}/${key}`,
    remove: async (key) => {
      await sendRequest(`${baseUrl}/${key}`, 'DELETE');
    },
  };
}
