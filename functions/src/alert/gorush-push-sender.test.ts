import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { createConfiguredPushSender } from './configured-push-sender';
import { createGorushPushSender } from './gorush-push-sender';
import type { Push } from './push-sender';

const PAYLOAD = { alertId: 'alert', userId: 'user', targetKind: 'game', targetId: 'game' } as const;
const IOS_PUSH: Push = {
  token: 'token-1',
  platform: 'ios',
  message: { title: '새 경기', body: 'Ice Owls vs Blizzard', payload: PAYLOAD },
};
const EXPECTED_COMMON_FIELDS = {
  tokens: ['token-1'],
  title: '새 경기',
  message: 'Ice Owls vs Blizzard',
  data: PAYLOAD,
  priority: 'high',
  sound: 'default',
};

let server: Server | undefined;

/** With a null `statusCode`, the relay never answers. */
async function startRelay(statusCode: number | null = 200) {
  const requests: { route: string; notifications: unknown[] }[] = [];
  server = createServer(async (request, response) => {
    if (statusCode === null) return;
    requests.push({ route: `${request.method} ${request.url}`, ...JSON.parse(await text(request)) });
    response.writeHead(statusCode).end('{}');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { requests, relayUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/` };
}

afterEach(() => {
  server?.close().closeAllConnections();
  server = undefined;
});

it('posts an iOS push with the bundle identifier as its topic', async () => {
  const { relayUrl, requests } = await startRelay();

  await createConfiguredPushSender({ PUSH_RELAY_URL: relayUrl }).send([IOS_PUSH]);

  expect(requests).toEqual([
    {
      route: 'POST /api/push',
      notifications: [
        { ...EXPECTED_COMMON_FIELDS, platform: 1, topic: 'kr.bingpan.app', push_type: 'alert' },
      ],
    },
  ]);
});

it('posts an Android push with the channel and without a topic', async () => {
  const { relayUrl, requests } = await startRelay();

  await createConfiguredPushSender({ PUSH_RELAY_URL: relayUrl }).send([{ ...IOS_PUSH, platform: 'android' }]);

  expect(requests[0]?.notifications).toEqual([
    { ...EXPECTED_COMMON_FIELDS, platform: 2, android: { notification: { channel_id: 'alerts' } } },
  ]);
});

it('posts at most 100 notifications in one request', async () => {
  const { relayUrl, requests } = await startRelay();

  await createConfiguredPushSender({ PUSH_RELAY_URL: relayUrl }).send(Array(201).fill(IOS_PUSH));

  expect(requests.map(({ notifications }) => notifications.length).sort()).toEqual([1, 100, 100]);
});

it('rejects with the status of a refusal', async () => {
  const { relayUrl } = await startRelay(400);

  await expect(createConfiguredPushSender({ PUSH_RELAY_URL: relayUrl }).send([IOS_PUSH])).rejects.toThrow(
    'status 400',
  );
});

it('rejects when the relay does not answer within the timeout', async () => {
  const { relayUrl } = await startRelay(null);
  const sender = createGorushPushSender({ relayUrl, iosTopic: 'topic', timeoutMs: 50 });

  await expect(sender.send([IOS_PUSH])).rejects.toMatchObject({ name: 'TimeoutError' });
});

it('succeeds without PUSH_RELAY_URL', async () => {
  await expect(createConfiguredPushSender({ PUSH_RELAY_URL: '' }).send([IOS_PUSH])).resolves.toBeUndefined();
});
