import { createHttpMediaStore } from './http-media-store';

const PHOTO = { uri: 'file:///photo.jpg' };
const PHOTO_BYTES = new Uint8Array([1, 2, 3]);

const fetchMock = jest.fn();
global.fetch = fetchMock;

const mediaStore = createHttpMediaStore({
  baseUrl: 'https://functions.example/media',
  getIdToken: async () => 'id-token',
  readBytes: async () => PHOTO_BYTES,
  timeoutMs: 50,
});

function mockResponse(status: number, body: unknown): void {
  fetchMock.mockResolvedValue({ status, ok: status < 300, json: async () => body });
}

it('posts the bytes with the ID token and returns the key', async () => {
  mockResponse(201, { key: 'new-key' });

  expect(await mediaStore.put(PHOTO)).toBe('new-key');
  expect(fetchMock.mock.lastCall[1]).toMatchObject({
    method: 'POST',
    body: PHOTO_BYTES,
    headers: { Authorization: 'Bearer id-token' },
  });
});

it('fails with reason timeout when the server is slow', async () => {
  fetchMock.mockReturnValue(new Promise(() => undefined));

  await expect(mediaStore.put(PHOTO)).rejects.toMatchObject({ details: { reason: 'timeout' } });
});

it('fails with reason unreachable when the connection fails', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  await expect(mediaStore.put(PHOTO)).rejects.toMatchObject({ details: { reason: 'unreachable' } });
});

it('fails with the server’s reason when it refuses', async () => {
  mockResponse(429, { reason: 'rate_limit_exceeded', values: { limit: 200 } });

  await expect(mediaStore.put(PHOTO)).rejects.toMatchObject({
    details: { reason: 'rate_limit_exceeded', values: { limit: 200 } },
  });
});
