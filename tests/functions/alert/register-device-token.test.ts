import { randomUUID } from 'node:crypto';

import { type Client, createClient } from '@dev/emulator/client';
import { registerDeviceTokenCallable } from '@domain/alert/callables';
import { LIMITS } from '@domain/limits';
import { readDeviceTokens } from '@tests/support/alert-fixtures';
import { expectRefusal } from '@tests/support/expect-refusal';

function registerToken(client: Client, token: string, previousTokenId?: string) {
  return client.call(registerDeviceTokenCallable, { token, platform: 'android', previousTokenId });
}

it('moves a token to the account that registers it last', async () => {
  const [previousOwner, nextOwner] = await Promise.all([createClient(), createClient()]);
  const token = `${randomUUID()}:APA91b_x`;
  await registerToken(previousOwner, token);

  await registerToken(nextOwner, token);

  expect(await readDeviceTokens(previousOwner.userId)).toEqual([]);
  expect(await readDeviceTokens(nextOwner.userId)).toEqual([token]);
});

it('replaces the previous token of a device after a rotation', async () => {
  const client = await createClient();
  const { tokenId } = await registerToken(client, randomUUID());
  const rotatedToken = randomUUID();

  await registerToken(client, rotatedToken, tokenId);

  expect(await readDeviceTokens(client.userId)).toEqual([rotatedToken]);
});

it('deletes the oldest token past the limit', async () => {
  const client = await createClient();
  const tokens = Array.from({ length: LIMITS.account.deviceTokenCount + 1 }, () => randomUUID());

  for (const token of tokens) await registerToken(client, token);

  expect((await readDeviceTokens(client.userId)).sort()).toEqual(tokens.slice(1).sort());
});

it('refuses a token of more than 1,024 characters', async () => {
  await expectRefusal(registerToken(await createClient(), 'a'.repeat(1025)), 'invalid_input');
});
