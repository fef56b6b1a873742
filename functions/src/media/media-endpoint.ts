import { mediaKeySchema } from '@domain/schemas';
import type { Response } from 'express';
import { getAuth } from 'firebase-admin/auth';
import { onRequest, type Request } from 'firebase-functions/https';

import { removePhoto } from './remove-photo';
import { uploadPhoto } from './upload-photo';
import { adminApp } from '../lib/firestore';
import { FUNCTION_OPTIONS } from '../lib/function-options';
import { readMediaBytes } from '../lib/media-bytes';
import { RequestError } from '../lib/request-error';
import { requireAccount } from '../lib/require-account';

const PHOTO_HEADERS = {
  'Content-Type': 'image/jpeg',
  'X-Content-Type-Options': 'nosniff',
  'Cache-Control': 'private, max-age=31536000, immutable',
};

async function authenticateUser(request: Request): Promise<string> {
  const idToken = request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
  const claims = await getAuth(adminApp)
    .verifyIdToken(idToken)
    .catch(() => null);
  if (!claims) {
    throw new RequestError('unauthenticated', 'The Authorization header has no valid ID token.', {
      reason: 'sign_in_required',
    });
  }
  await requireAccount(claims.uid);
  return claims.uid;
}

function parseKey(request: Request): string {
  const key = mediaKeySchema.safeParse(request.path.slice(1)).data;
  if (!key)
    throw new RequestError('not-found', 'The request path is not a media key.', { reason: 'not_found' });
  return key;
}

async function routeRequest(request: Request, response: Response): Promise<void> {
  switch (request.method) {
    // The key is the credential: it is unguessable and appears only in documents that the reader may see.
    case 'GET': {
      const key = parseKey(request);
      const bytes = await readMediaBytes(key);
      if (!bytes)
        throw new RequestError('not-found', `Media ${key} does not exist.`, { reason: 'not_found' });
      response.set(PHOTO_HEADERS).send(bytes);
      return;
    }
    case 'POST': {
      const key = await uploadPhoto(await authenticateUser(request), request.rawBody ?? Buffer.alloc(0));
      response.status(201).json({ key });
      return;
    }
    case 'DELETE':
      await removePhoto(await authenticateUser(request), parseKey(request));
      response.sendStatus(204);
      return;
    default:
      response.set('Allow', 'GET, POST, DELETE').sendStatus(405);
  }
}

// A request holds several copies of a photo, so the default 80 concurrent requests would exceed 256 MiB.
const MEDIA_OPTIONS = { ...FUNCTION_OPTIONS, memory: '512MiB', concurrency: 20 } as const;

export const media = onRequest(MEDIA_OPTIONS, async (request, response) => {
  try {
    await routeRequest(request, response);
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
    response.status(error.httpErrorCode.status).json({ message: error.message, ...error.details });
  }
});
