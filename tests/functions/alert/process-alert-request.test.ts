import { randomUUID } from 'node:crypto';

import { error as logError } from 'firebase-functions/logger';

import type { User } from '@domain/account/types';
import type { AlertAudience, AlertContent } from '@domain/alert/types';
import type { Membership } from '@domain/team/types';
import type { QueuedAlertRequest } from '@functions/alert/create-alerts';
import { processAlertRequest } from '@functions/alert/process-alert-request';
import type { Push } from '@functions/alert/push-sender';
import { collections } from '@functions/lib/collections';
import { NEW_GAME_CONTENT } from '@tests/support/alert-builders';
import { readAlerts, readDeliveredAlerts } from '@tests/support/alert-fixtures';
import { buildMembership, buildProfile, buildTeam, buildUser } from '@tests/support/builders';

jest.mock('firebase-functions/logger');

const COMMENT_CONTENT: AlertContent = { type: 'new_comment', details: { postTitle: 'Skates' } };

/** Inserts a user with one device, whose token is the returned user id. */
async function insertRecipient(overrides: Partial<User> = {}): Promise<string> {
  const id = randomUUID();
  await collections.users.doc(id).create(buildUser({ id, email: `${id}@example.com`, ...overrides }));
  await collections.deviceTokens
    .doc(id)
    .create({ id, userId: id, token: id, platform: 'ios', updatedAt: Date.now() });
  return id;
}

async function insertMember(overrides: Partial<Membership>): Promise<string> {
  const membership = buildMembership({ userId: overrides.userId ?? (await insertRecipient()), ...overrides });
  await collections.memberships.doc(membership.id).create(membership);
  return membership.userId;
}

function buildRequest(audience: AlertAudience, content: AlertContent = NEW_GAME_CONTENT): QueuedAlertRequest {
  return { ...content, audience, id: randomUUID(), targetId: randomUUID(), createdAt: Date.now() };
}

/** Returns the pushes that were sent. */
async function processRequest(request: QueuedAlertRequest): Promise<Push[]> {
  const sentPushes: Push[] = [];
  await processAlertRequest(request, { send: async (pushes) => void sentPushes.push(...pushes) });
  return sentPushes;
}

async function readRecipientIds({ targetId }: QueuedAlertRequest): Promise<string[]> {
  return (await readDeliveredAlerts(targetId)).map((alert) => alert.userId).sort();
}

describe('recipients', () => {
  const [team, otherTeam] = [buildTeam(), buildTeam()];
  let captainId: string;
  let playerId: string;

  beforeAll(async () => {
    captainId = await insertMember({ team, role: 'captain' });
    playerId = await insertMember({ team });
    await insertMember({ team: otherTeam, userId: playerId });
    await insertMember({ team, status: 'pending' });
    await insertMember({ team, status: 'left', role: 'coach' });
  });

  it('alerts each approved member of 40 teams once', async () => {
    const teamIds = [otherTeam.id, ...Array.from({ length: 38 }, () => randomUUID()), team.id];
    const request = buildRequest({ kind: 'teamMembers', teamIds });

    await processRequest(request);

    expect(await readRecipientIds(request)).toEqual([captainId, playerId].sort());
  });

  it('alerts only current staff of a staff audience', async () => {
    const request = buildRequest({ kind: 'teamStaff', teamIds: [team.id] });

    await processRequest(request);

    expect(await readRecipientIds(request)).toEqual([captainId]);
  });

  it('alerts operators and no players', async () => {
    const operatorId = await insertRecipient({ isOperator: true });
    const request = buildRequest({ kind: 'operators' });

    await processRequest(request);

    const recipientIds = await readRecipientIds(request);
    expect(recipientIds).toContain(operatorId);
    expect(recipientIds).not.toContain(playerId);
  });

  it('creates no alert for a deleted account', async () => {
    const request = buildRequest({ kind: 'users', userIds: [randomUUID(), playerId] });

    await processRequest(request);

    expect(await readRecipientIds(request)).toEqual([playerId]);
  });

  it('accepts an empty audience', async () => {
    expect(await processRequest(buildRequest({ kind: 'teamStaff', teamIds: [otherTeam.id] }))).toEqual([]);
  });

  it('alerts neither the author of a comment nor a user who blocked the author', async () => {
    const blockerId = await insertRecipient({ blockedUserIds: [captainId] });
    const request = buildRequest(
      { kind: 'users', userIds: [captainId, blockerId, playerId] },
      COMMENT_CONTENT,
    );

    await processRequest({ ...request, actorId: captainId });

    expect(await readRecipientIds(request)).toEqual([playerId]);
  });
});

it('stores the name of the actor', async () => {
  const userId = await insertRecipient();
  const actor = buildProfile({ displayName: 'Junseo Lee' });
  await collections.profiles.doc(actor.id).create(actor);

  await processRequest({
    ...buildRequest({ kind: 'users', userIds: [userId] }, COMMENT_CONTENT),
    actorId: actor.id,
  });

  expect(await readAlerts(userId)).toMatchObject([
    { actorId: actor.id, actorName: 'Junseo Lee', read: false },
  ]);
});

it('pushes in the language of each recipient', async () => {
  const userIds = [await insertRecipient({ language: 'ko' }), await insertRecipient({ language: 'en' })];

  const pushes = await processRequest(buildRequest({ kind: 'users', userIds }));

  expect(pushes).toMatchObject([
    { token: userIds[0], message: { title: '새 경기가 잡혔어요' } },
    { token: userIds[1], message: { title: 'New game' } },
  ]);
});

it.each([
  ['new_game', 0],
  ['new_comment', 1],
])(
  'with %s turned off, creates a new_game alert and sends %i pushes',
  async (disabledType, expectedPushCount) => {
    const userId = await insertRecipient();
    await collections.alertPrefs.doc(userId).create({ id: userId, [disabledType]: false });

    const pushes = await processRequest(buildRequest({ kind: 'users', userIds: [userId] }));

    expect(pushes).toHaveLength(expectedPushCount);
    expect(await readAlerts(userId)).toHaveLength(1);
  },
);

it('neither resets read nor pushes again on a second run', async () => {
  const userId = await insertRecipient();
  const request = buildRequest({ kind: 'users', userIds: [userId] });
  await processRequest(request);
  await collections.alerts.doc(`${request.id}_${userId}`).update({ read: true });

  const pushes = await processRequest(request);

  expect(pushes).toEqual([]);
  expect(await readAlerts(userId)).toMatchObject([{ read: true }]);
});

it('pushes once when two runs overlap', async () => {
  const request = buildRequest({ kind: 'users', userIds: [await insertRecipient()] });

  const pushesByRun = await Promise.all([processRequest(request), processRequest(request)]);

  expect(pushesByRun.flat()).toHaveLength(1);
});

it('keeps the alert and logs the error when the relay fails', async () => {
  const userId = await insertRecipient();
  const relayError = new Error('The relay is unreachable.');

  await processAlertRequest(buildRequest({ kind: 'users', userIds: [userId] }), {
    send: () => Promise.reject(relayError),
  });

  expect(await readAlerts(userId)).toHaveLength(1);
  expect(logError).toHaveBeenCalledWith(expect.any(String), relayError);
});
