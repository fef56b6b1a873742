import { randomUUID } from 'node:crypto';

import { type Client, createClient } from '@dev/emulator/client';
import { readSentPushes } from '@dev/fakes/fake-push-sender';
import { registerDeviceTokenCallable } from '@domain/alert/callables';
import { replyToInquiryCallable } from '@domain/inquiry/callables';
import { LIMITS } from '@domain/limits';
import { collections } from '@functions/lib/collections';
import { insertInquiry, readAlerts, waitForAlertDelivery } from '@tests/support/alert-fixtures';
import { expectRefusal } from '@tests/support/expect-refusal';

const REPLY = 'We corrected the game.';

let operator: Client;
let author: Client;

beforeAll(async () => {
  [operator, author] = await Promise.all([createClient({ isOperator: true }), createClient()]);
});

async function readInquiry(inquiryId: string) {
  return (await collections.inquiries.doc(inquiryId).get()).data();
}

it('stores the trimmed reply and marks the inquiry as answered', async () => {
  const { id: inquiryId } = await insertInquiry({});

  await operator.call(replyToInquiryCallable, { inquiryId, reply: ` ${REPLY}\n` });

  expect(await readInquiry(inquiryId)).toMatchObject({
    reply: REPLY,
    status: 'answered',
    answeredAt: expect.any(Number),
  });
});

it('alerts the author through the trigger, which then deletes the request', async () => {
  const token = randomUUID();
  await author.call(registerDeviceTokenCallable, { token, platform: 'ios' });
  const { id: inquiryId } = await insertInquiry({ userId: author.userId });

  await operator.call(replyToInquiryCallable, { inquiryId, reply: REPLY });

  await waitForAlertDelivery(inquiryId);
  expect(await readAlerts(author.userId)).toMatchObject([{ type: 'inquiry_reply', targetId: inquiryId }]);
  expect(await readSentPushes(author.userId)).toMatchObject([
    { token, message: { payload: { targetKind: 'inquiry', targetId: inquiryId } } },
  ]);
});

it('accepts a retry of the same reply and changes nothing', async () => {
  const inquiry = await insertInquiry({ reply: REPLY });

  await operator.call(replyToInquiryCallable, { inquiryId: inquiry.id, reply: REPLY });

  expect(await readInquiry(inquiry.id)).toEqual(inquiry);
});

it('refuses a second, different reply', async () => {
  const { id: inquiryId } = await insertInquiry({ reply: 'An earlier reply.' });

  await expectRefusal(
    operator.call(replyToInquiryCallable, { inquiryId, reply: REPLY }),
    'inquiry_already_answered',
  );
});

it.each([
  ['a blank reply', ' ', 'invalid_input'],
  ['a reply past the length limit', 'a'.repeat(LIMITS.inquiry.bodyLength + 1), 'invalid_input'],
  ['an unknown inquiry', REPLY, 'not_found'],
] as const)('refuses %s', async (_description, reply, expectedReason) => {
  await expectRefusal(
    operator.call(replyToInquiryCallable, { inquiryId: randomUUID(), reply }),
    expectedReason,
  );
});
