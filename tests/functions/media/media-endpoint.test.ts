import { randomBytes, randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';
import sharp from 'sharp';

import { drawPlainPhoto } from '@dev/browser/app-page';
import { TEST_PASSWORD } from '@dev/emulator/accounts';
import { type Client, createClient, signInClient } from '@dev/emulator/client';
import { getEmulatorFunctionUrl } from '@dev/emulator/settings';
import { LIMITS } from '@domain/limits';
import { collections } from '@functions/lib/collections';
import { adminApp } from '@functions/lib/firestore';
import { buildProfile } from '@tests/support/builders';
import { exhaustRateLimit } from '@tests/support/fixtures';

const MEDIA_URL = getEmulatorFunctionUrl('media');

let owner: Client;

beforeAll(async () => {
  owner = await createClient();
});

async function sendRequest(
  client: Client | null,
  method: string,
  path: string,
  bytes?: Buffer,
): Promise<Response> {
  const headers = {
    'Content-Type': 'application/octet-stream',
    ...(client && { Authorization: `Bearer ${await client.getIdToken()}` }),
  };
  return fetch(`${MEDIA_URL}/${path}`, { method, headers, body: bytes && new Uint8Array(bytes) });
}

async function uploadPhoto(bytes?: Buffer): Promise<string> {
  const response = await sendRequest(owner, 'POST', '', bytes ?? (await drawPlainPhoto()));
  return (await response.json()).key;
}

it('returns the same bytes for a photo that spans several chunks', async () => {
  const noise = sharp(randomBytes(1500 * 1500 * 3), { raw: { width: 1500, height: 1500, channels: 3 } });
  const photo = await noise.jpeg({ quality: 95 }).toBuffer();

  const response = await sendRequest(null, 'GET', await uploadPhoto(photo));

  expect(photo.length).toBeGreaterThan(2_000_000);
  expect(photo.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

it('serves a photo with a fixed type and private caching', async () => {
  const response = await sendRequest(null, 'GET', await uploadPhoto());

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'x-content-type-options': 'nosniff',
    'cache-control': 'private, max-age=31536000, immutable',
  });
});

it('refuses an upload without an ID token', async () => {
  expect((await sendRequest(null, 'POST', '', await drawPlainPhoto())).status).toBe(401);
});

// The Auth account must exist, because only on the emulator does verifyIdToken itself refuse a deleted one.
it('refuses an upload with a valid ID token but no user document', async () => {
  const credentials = { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD };
  const { uid: userId } = await getAuth(adminApp).createUser(credentials);
  const client = await signInClient({ ...credentials, userId, profile: buildProfile({ id: userId }) });

  expect((await sendRequest(client, 'POST', '', await drawPlainPhoto())).status).toBe(401);
});

it.each([
  ['markup', async () => Buffer.from('<svg></svg>'), 'photo_unreadable'],
  ['an empty body', async () => Buffer.alloc(0), 'photo_unreadable'],
  ['a truncated JPEG', async () => (await drawPlainPhoto()).subarray(0, 30), 'photo_unreadable'],
  ['an edge over 2000 px', () => drawPlainPhoto(2001, 10), 'photo_too_large'],
  ['more than 4 MB', async () => Buffer.alloc(LIMITS.photo.byteCount + 1), 'photo_too_large'],
])('refuses %s', async (_description, buildBytes, reason) => {
  const response = await sendRequest(owner, 'POST', '', await buildBytes());

  expect({ status: response.status, ...(await response.json()) }).toMatchObject({ status: 400, reason });
});

it('refuses an upload past the hourly limit', async () => {
  const client = await createClient();
  await exhaustRateLimit(client.userId, 'uploadMedia');

  expect((await sendRequest(client, 'POST', '', await drawPlainPhoto())).status).toBe(429);
});

it('no longer serves a photo that its owner removed', async () => {
  const key = await uploadPhoto();

  await sendRequest(owner, 'DELETE', key);

  expect((await sendRequest(null, 'GET', key)).status).toBe(404);
});

it.each([
  ['a signed-out user', async () => null, 401],
  ['another user', () => createClient(), 403],
  ['an operator', () => createClient({ isOperator: true }), 403],
])('refuses removal by %s', async (_description, createCaller, expectedStatus) => {
  const key = await uploadPhoto();

  expect((await sendRequest(await createCaller(), 'DELETE', key)).status).toBe(expectedStatus);
});

it('refuses removal by the uploader once the photo belongs to a game', async () => {
  const key = await uploadPhoto();
  await collections.media.doc(key).update({ ownerType: 'game', ownerId: 'game' });

  expect((await sendRequest(owner, 'DELETE', key)).status).toBe(403);
});
