import { doc, updateDoc } from 'firebase/firestore';

import { createAccount } from '@dev/emulator/accounts';
import { syncProfileCopies } from '@functions/account/propagate-profile';
import { PAGE_SIZE } from '@functions/account/read-pages';
import { collections } from '@functions/lib/collections';
import { firestore } from '@functions/lib/firestore';
import { readMediaBytes } from '@functions/lib/media-bytes';
import { LISTING_FIELDS } from '@tests/support/board-builders';
import { insertPost, readPost } from '@tests/support/board-fixtures';
import { insertSeason } from '@tests/support/fixtures';
import { insertPhoto } from '@tests/support/media-fixtures';
import { insertParticipants } from '@tests/support/result-fixtures';
import { waitUntil } from '@tests/support/wait-until';

import { insertActiveUser } from './active-user';
import { findCollectionsContaining } from './scan-database';

it('replaces a changed name and photo in every collection', async () => {
  const { client, photoKey: previousPhotoKey } = await insertActiveUser(await insertParticipants());
  const photoKey = await insertPhoto(client.userId);
  const displayName = client.profile.displayName.replace('Name', 'Changed');

  await updateDoc(doc(client.firestore, 'profiles', client.userId), { displayName, photoKey });

  await waitUntil(async () => expect(await readMediaBytes(previousPhotoKey)).toBeNull());
  await waitUntil(async () => {
    expect(await findCollectionsContaining([client.profile.displayName, previousPhotoKey])).toEqual([]);
  });
  const copies = [
    'boxScores',
    'comments',
    'leaderboards',
    'memberships',
    'posts',
    'privateComments',
    'profiles',
    'searchIndex',
  ];
  expect(await findCollectionsContaining([displayName])).toEqual(['alerts', ...copies]);
  expect(await findCollectionsContaining([photoKey])).toEqual(expect.arrayContaining(copies));
});

it('reaches copies past the first page', async () => {
  const { userId, profile } = await createAccount();
  const batch = firestore.batch();
  for (let index = 0; index <= PAGE_SIZE; index += 1) {
    batch.create(firestore.collection('alerts').doc(), { actorId: userId, actorName: 'Previous Name' });
  }
  await batch.commit();

  await syncProfileCopies(userId, null);

  const alerts = await collections.alerts.where('actorId', '==', userId).get();
  expect(alerts.docs.map((alert) => alert.data().actorName)).toEqual(
    Array(PAGE_SIZE + 1).fill(profile.displayName),
  );
});

it('keeps the sale status of a listing whose seller still has a profile', async () => {
  const seller = await createAccount();
  const listing = await insertPost(seller, LISTING_FIELDS);

  await syncProfileCopies(seller.userId, null);

  expect(await readPost(listing.id)).toMatchObject({ saleStatus: 'selling' });
});

it('adds no entry to the leaderboard of a season in which the user has not played', async () => {
  const [{ userId }, season] = await Promise.all([createAccount(), insertSeason([])]);

  await syncProfileCopies(userId, null);

  expect((await collections.leaderboards.doc(season.id).get()).data()?.players).toEqual({});
});

it('keeps the current photo when a late event names it as the previous one', async () => {
  const { userId } = await createAccount();
  const photoKey = await insertPhoto(userId);
  await collections.profiles.doc(userId).update({ photoKey });

  await syncProfileCopies(userId, photoKey);

  expect(await readMediaBytes(photoKey)).not.toBeNull();
});

it('keeps a replaced photo that another user owns', async () => {
  const [account, owner] = await Promise.all([createAccount(), createAccount()]);
  const photoKey = await insertPhoto(owner.userId);

  await syncProfileCopies(account.userId, photoKey);

  expect(await readMediaBytes(photoKey)).not.toBeNull();
});
