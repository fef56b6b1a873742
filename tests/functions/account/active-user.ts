import { randomUUID } from 'node:crypto';

import { createAccount } from '@dev/emulator/accounts';
import { type Client, signInClient } from '@dev/emulator/client';
import { buildUserSummary } from '@domain/account/user-summary';
import type { Game } from '@domain/game/types';
import { publishOperatorSheetCallable } from '@domain/sheet/callables';
import type { SheetContent } from '@domain/sheet/types';
import { firestore, getCollection } from '@functions/lib/firestore';
import { readDeliveredAlerts, waitForAlertDelivery } from '@tests/support/alert-fixtures';
import { insertMembership } from '@tests/support/fixtures';
import { insertPhoto } from '@tests/support/media-fixtures';
import {
  buildContent,
  buildOperatorSheetInput,
  insertStartedGame,
  type Participants,
} from '@tests/support/result-fixtures';
import { waitUntil } from '@tests/support/wait-until';

export type ActiveUser = {
  client: Client;
  photoKey: string;
  postPhotoKey: string;
  finalGame: Game;
  /** A sheet on which the user scores. */
  content: SheetContent;
  /** The id of each of the user's post, comment, private comment and the alert that names them. */
  documentId: string;
};

async function insertActivity(
  { client, documentId, finalGame, postPhotoKey }: ActiveUser,
  otherUserId: string,
) {
  const { userId, profile } = client;
  const createdAt = Date.now();
  const text = {
    authorId: userId,
    author: buildUserSummary(profile),
    body: 'Size 265',
    createdAt,
    editedAt: null,
  };
  const post = {
    ...text,
    board: 'market',
    teamId: null,
    title: 'Skates',
    likeCount: 0,
    commentCount: 0,
    deleted: false,
  };
  const documents: [collectionPath: string, id: string, fields: object][] = [
    [`profiles/${userId}/private`, 'measurements', { heightCm: 181, weightKg: 79 }],
    ['posts', documentId, { ...post, photoKeys: [postPhotoKey], thumbnailKey: postPhotoKey }],
    [`posts/${documentId}/comments`, documentId, text],
    [`posts/${documentId}/privateComments`, documentId, { ...text, readerIds: [userId, otherUserId] }],
    [`posts/${documentId}/likes`, userId, { userId, createdAt }],
    [`games/${finalGame.id}/attendance`, `${finalGame.homeTeamId}_${userId}`, { userId, answer: 'going' }],
    [
      'alerts',
      documentId,
      { userId: otherUserId, actorId: userId, actorName: profile.displayName, createdAt },
    ],
    ['alerts', randomUUID(), { userId, actorId: null, actorName: null, createdAt }],
    ['alertPrefs', userId, { new_game: false }],
    ['deviceTokens', documentId, { userId, token: documentId, platform: 'ios' }],
    ['inquiries', documentId, { userId, body: `Reply to ${client.email}`, status: 'open', createdAt }],
    ['reports', documentId, { reporterId: userId, postId: documentId, status: 'open', createdAt }],
  ];
  const batch = firestore.batch();
  for (const [collectionPath, id, fields] of documents)
    batch.create(getCollection<object>(collectionPath).doc(id), fields);
  await batch.commit();
}

/** Inserts a member of the home team with a unique name, a published game and data of every other kind. */
export async function insertActiveUser(participants: Participants): Promise<ActiveUser> {
  const { home, homeCoach, operator } = participants;
  const userId = randomUUID();
  const photoKey = await insertPhoto(userId);
  const displayName = `Name ${randomUUID().slice(0, 18)}`;
  const account = await createAccount({ userId, photoKey, displayName, jersey: 88, position: 'F' });
  await insertMembership(home.team, account);

  const finalGame = await insertStartedGame(participants);
  const content = buildContent({ ...participants, home: { ...home, center: account } });
  await operator.call(publishOperatorSheetCallable, buildOperatorSheetInput(finalGame, content));
  // Delivered before the user has a device token, or the fake push sender would keep a record with their id.
  await waitForAlertDelivery(finalGame.id);

  const client = await signInClient(account);
  const activeUser = {
    client,
    photoKey,
    finalGame,
    content,
    postPhotoKey: await insertPhoto(userId),
    documentId: randomUUID(),
  };
  await insertActivity(activeUser, homeCoach.userId);
  // The private comment's alert names the user, so it must exist before a test looks for their name.
  await waitUntil(async () => expect(await readDeliveredAlerts(activeUser.documentId)).toHaveLength(1));
  return activeUser;
}
