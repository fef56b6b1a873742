import { getAuth } from 'firebase-admin/auth';
import { Timestamp } from 'firebase-admin/firestore';

import { createAccount } from '@dev/emulator/accounts';
import { type Client, createClient } from '@dev/emulator/client';
import { submitSheet } from '@dev/season-file/submit-sheet';
import { deleteAccountCallable } from '@domain/account/callables';
import { MAX_SIGN_IN_AGE_MS } from '@domain/account/deletion';
import { DELETED_USER_SUMMARY } from '@domain/account/user-summary';
import { registerDeviceTokenCallable } from '@domain/alert/callables';
import type { Post, SaleStatus } from '@domain/board/types';
import { publishGameCallable } from '@domain/sheet/callables';
import type { Membership } from '@domain/team/types';
import { HOUR_MS } from '@domain/time/seoul-time';
import { findUserIdByEmail } from '@functions/account/auth-accounts';
import { collections } from '@functions/lib/collections';
import { adminApp, firestore } from '@functions/lib/firestore';
import { insertAlert, readAlerts, readDeliveredAlerts } from '@tests/support/alert-fixtures';
import { LISTING_FIELDS } from '@tests/support/board-builders';
import { insertPost, readPost } from '@tests/support/board-fixtures';
import { expectRefusal } from '@tests/support/expect-refusal';
import { insertMembership, insertTeam } from '@tests/support/fixtures';
import { insertPhoto } from '@tests/support/media-fixtures';
import {
  insertParticipants,
  insertStartedGame,
  type Participants,
  readTables,
  type Tables,
} from '@tests/support/result-fixtures';
import { runCallable } from '@tests/support/run-callable';
import { waitUntil } from '@tests/support/wait-until';

import { type ActiveUser, insertActiveUser } from './active-user';
import { findCollectionsContaining } from './scan-database';

let participants: Participants;

beforeAll(async () => {
  participants = await insertParticipants();
});

afterEach(() => jest.restoreAllMocks());

function listIdentifyingTexts({ client: { email, profile }, photoKey, postPhotoKey }: ActiveUser): string[] {
  return [profile.displayName, profile.searchName, email, photoKey, postPhotoKey, `${profile.id}/private/`];
}

/** Runs the handler in the test's process, where a spy can reach it. */
async function runDeletionHandler(client: Client): Promise<unknown> {
  const token = await getAuth(adminApp).verifyIdToken(await client.getIdToken());
  return runCallable(deleteAccountCallable.name, { uid: token.uid, token }, {});
}

async function readMemberCount(teamId: string): Promise<number> {
  return (await collections.teams.doc(teamId).get()).get('memberCount');
}

describe('after an active user deletes their account', () => {
  let user: ActiveUser;
  let collectionsBefore: string[];
  let tablesBefore: Tables;
  let memberCountBefore: number;
  let revisionUnderReview: { gameId: string; sheetId: string };

  beforeAll(async () => {
    const { home, homeCoach, operator } = participants;
    user = await insertActiveUser(participants);
    await collections.users.doc(operator.userId).update({ blockedUserIds: [user.client.userId] });
    const { id: gameId } = await insertStartedGame(participants);
    const photoKeys = [await insertPhoto(homeCoach.userId)];
    revisionUnderReview = {
      gameId,
      sheetId: await submitSheet(homeCoach, { gameId, photoKeys, content: user.content }),
    };
    collectionsBefore = await findCollectionsContaining(listIdentifyingTexts(user));
    tablesBefore = await readTables(user.finalGame.seasonId);
    memberCountBefore = await readMemberCount(home.team.id);

    await user.client.call(deleteAccountCallable, {});
  });

  it('has their name, email, measurements and photos in no collection', async () => {
    expect(collectionsBefore).toEqual(
      expect.arrayContaining(['users', 'private', 'chunks', 'leaderboards', 'comments']),
    );
    expect(await findCollectionsContaining(listIdentifyingTexts(user))).toEqual([]);
  });

  it('has their id only in a tombstone, game records and the reader list of a private comment', async () => {
    await waitUntil(async () => {
      expect(await findCollectionsContaining([user.client.userId])).toEqual([
        'accountTombstones',
        'boxScores',
        'events',
        'leaderboards',
        'playerSeasonStats',
        'privateComments',
        'sheets',
      ]);
    });
  });

  it('stores only an expiry in the tombstone, later than that of their ID token', async () => {
    const tombstone = await firestore.doc(`accountTombstones/${user.client.userId}`).get();

    expect(tombstone.data()).toEqual({ expiresAt: expect.any(Timestamp) });
    expect(tombstone.get('expiresAt').toMillis()).toBeGreaterThan(Date.now() + HOUR_MS);
  });

  it('refuses a call with their ID token', async () => {
    const call = user.client.call(registerDeviceTokenCallable, { token: 'token', platform: 'ios' });

    await expectRefusal(call, 'sign_in_required');
  });

  it('has no Auth account', async () => {
    expect(await findUserIdByEmail(user.client.email)).toBeNull();
  });

  it('leaves the standings unchanged', async () => {
    expect((await readTables(user.finalGame.seasonId)).standings).toEqual(tablesBefore.standings);
  });

  it('keeps their goals under a deleted user', async () => {
    const { leaderboard } = await readTables(user.finalGame.seasonId);

    expect(leaderboard.players[user.client.userId]).toMatchObject({ ...DELETED_USER_SUMMARY, goals: 2 });
  });

  it('keeps the text of their post without an author', async () => {
    const post = (await collections.posts.doc(user.documentId).get()).data();

    expect(post).toMatchObject({ body: 'Size 265', authorId: null, author: DELETED_USER_SUMMARY });
  });

  it('counts one member fewer in their team', async () => {
    expect(await readMemberCount(participants.home.team.id)).toBe(memberCountBefore - 1);
  });

  it('still publishes a sheet under review that lists them', async () => {
    await participants.operator.call(publishGameCallable, revisionUnderReview);

    const boxScore = (await collections.boxScores.doc(revisionUnderReview.gameId).get()).data();
    expect(boxScore?.players[user.client.userId]).toMatchObject({ ...DELETED_USER_SUMMARY, goals: 2 });
  });
});

it.each<[string, Partial<Post>, SaleStatus | null]>([
  ['a selling listing', LISTING_FIELDS, 'sold'],
  ['a reserved listing', { ...LISTING_FIELDS, saleStatus: 'reserved' }, 'sold'],
  ['a global post', { board: 'global' }, null],
  ['a team post', { board: 'team', teamId: 'team' }, null],
])('anonymizes %s and leaves nothing for sale', async (_description, fields, expectedStatus) => {
  const author = await createClient();
  const post = await insertPost(author, fields);

  await author.call(deleteAccountCallable, {});

  expect(await readPost(post.id)).toMatchObject({ authorId: null, saleStatus: expectedStatus });
});

it('completes on a second run after a failure half-way', async () => {
  const teamId = participants.home.team.id;
  const memberCountBefore = await readMemberCount(teamId);
  const user = await insertActiveUser(participants);
  jest.spyOn(collections.inquiries, 'where').mockImplementationOnce(() => {
    throw new Error('Firestore is unavailable.');
  });
  await expect(runDeletionHandler(user.client)).rejects.toThrow('Firestore is unavailable.');

  await user.client.call(deleteAccountCallable, {});

  expect(await findCollectionsContaining(listIdentifyingTexts(user))).toEqual([]);
  expect(await readMemberCount(teamId)).toBe(memberCountBefore);
});

it('deletes the Auth account by trigger when a run stops after the user document', async () => {
  const { userId, email } = await createAccount();

  await collections.users.doc(userId).delete();

  await waitUntil(async () => expect(await findUserIdByEmail(email)).toBeNull());
});

it('deletes by trigger a join request that arrived while the account was being deleted', async () => {
  const [team, account] = await Promise.all([insertTeam(), createAccount()]);
  const { id } = await insertMembership(team, account, { status: 'pending' });

  await collections.users.doc(account.userId).delete();

  await waitUntil(async () => expect((await collections.memberships.doc(id).get()).exists).toBe(false));
});

it('anonymizes by trigger an alert that arrived while the account was being deleted', async () => {
  const { userId: actorId, profile } = await createAccount();
  const { userId } = await insertAlert(
    { type: 'new_comment', details: { postTitle: 'Skates' } },
    { actorId, actorName: profile.displayName },
  );

  await collections.profiles.doc(actorId).delete();

  await waitUntil(async () => {
    expect(await readAlerts(userId)).toMatchObject([{ actorId: null, actorName: null }]);
  });
});

it('succeeds when repeated after a complete run', async () => {
  const client = await createClient();
  await client.call(deleteAccountCallable, {});

  await expect(client.call(deleteAccountCallable, {})).resolves.toBeNull();
});

it('refuses a sign-in that is no longer recent', async () => {
  const client = await createClient();
  const laterTime = Date.now() + MAX_SIGN_IN_AGE_MS + 1000;
  jest.spyOn(Date, 'now').mockReturnValue(laterTime);

  await expectRefusal(runDeletionHandler(client), 'recent_sign_in_required');
});

it('refuses a head coach whose team has other members, and changes nothing', async () => {
  const { homeCoach, home } = participants;
  const otherMembership = await insertMembership(await insertTeam(), homeCoach);

  await expectRefusal(homeCoach.call(deleteAccountCallable, {}), 'deletion_requires_handover', {
    teamName: home.team.name,
  });

  expect((await collections.memberships.doc(otherMembership.id).get()).data()).toEqual(otherMembership);
});

describe('after the only member of a team deletes their account', () => {
  let joinRequest: Membership;

  beforeAll(async () => {
    const [team, headCoach, requester] = await Promise.all([insertTeam(), createClient(), createAccount()]);
    await insertMembership(team, headCoach, { role: 'head_coach' });
    joinRequest = await insertMembership(team, requester, { status: 'pending' });

    await headCoach.call(deleteAccountCallable, {});
  });

  it('archives the team', async () => {
    expect((await collections.teams.doc(joinRequest.teamId).get()).data()).toMatchObject({
      memberCount: 0,
      archivedAt: expect.any(Number),
    });
  });

  it('rejects a pending join request', async () => {
    expect((await collections.memberships.doc(joinRequest.id).get()).get('status')).toBe('rejected');
  });

  it('alerts the requester', async () => {
    expect(await readDeliveredAlerts(joinRequest.teamId)).toMatchObject([
      { type: 'join_decision', userId: joinRequest.userId, details: { isApproved: false } },
    ]);
  });
});

it('keeps the member count of a team whose join request it deletes', async () => {
  const [team, requester] = await Promise.all([insertTeam({ memberCount: 3 }), createClient()]);
  await insertMembership(team, requester, { status: 'pending' });

  await requester.call(deleteAccountCallable, {});

  expect(await readMemberCount(team.id)).toBe(3);
});
