import type { UserSummary } from '@domain/account/types';
import type { DocumentData, Query, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { readPages } from './read-pages';
import { collections } from '../lib/collections';
import { firestore, getCollectionGroup } from '../lib/firestore';

type SummaryReader = (transaction: Transaction) => UserSummary | Promise<UserSummary>;

/** One kind of document that carries a user's name or photo. */
type CopyLocation = {
  query: Query<unknown>;
  /** Narrows the matches to those with this field, where no index can. */
  requiredFieldPath?: string;
  buildUpdate(summary: UserSummary): DocumentData;
};

function buildAuthorUpdate(author: UserSummary): DocumentData {
  return author.displayName === null ? { author, authorId: null } : { author };
}

function buildPostUpdate(author: UserSummary): DocumentData {
  const update = buildAuthorUpdate(author);
  return author.displayName === null ? { ...update, photoKeys: [], thumbnailKey: null } : update;
}

function buildListingUpdate(seller: UserSummary): DocumentData {
  const update = buildPostUpdate(seller);
  return seller.displayName === null ? { ...update, saleStatus: 'sold' } : update;
}

function buildActorUpdate({ displayName: actorName }: UserSummary): DocumentData {
  return actorName === null ? { actorName, actorId: null } : { actorName };
}

function listCopyLocations(userId: string): CopyLocation[] {
  const ownPosts = collections.posts.where('authorId', '==', userId);
  const playerPath = `players.${userId}`;
  const buildPlayerUpdate = ({ displayName, photoKey }: UserSummary): DocumentData => ({
    [`${playerPath}.displayName`]: displayName,
    [`${playerPath}.photoKey`]: photoKey,
  });

  return [
    { query: collections.memberships.where('userId', '==', userId), buildUpdate: (user) => ({ user }) },
    { query: collections.leaderboards, requiredFieldPath: playerPath, buildUpdate: buildPlayerUpdate },
    {
      query: collections.boxScores.where('playerIds', 'array-contains', userId),
      buildUpdate: buildPlayerUpdate,
    },
    { query: ownPosts.where('board', 'in', ['global', 'team']), buildUpdate: buildPostUpdate },
    { query: ownPosts.where('board', '==', 'market'), buildUpdate: buildListingUpdate },
    { query: getCollectionGroup('comments').where('authorId', '==', userId), buildUpdate: buildAuthorUpdate },
    {
      query: getCollectionGroup('privateComments').where('authorId', '==', userId),
      buildUpdate: buildAuthorUpdate,
    },
    { query: collections.alerts.where('actorId', '==', userId), buildUpdate: buildActorUpdate },
  ];
}

async function updateCopies(
  copies: QueryDocumentSnapshot[],
  { buildUpdate }: CopyLocation,
  readSummary: SummaryReader,
): Promise<void> {
  if (copies.length === 0) return;
  await firestore.runTransaction(async (transaction) => {
    const update = buildUpdate(await readSummary(transaction));
    const snapshots = await transaction.getAll(...copies.map((copy) => copy.ref), { fieldMask: [] });
    for (const snapshot of snapshots) if (snapshot.exists) transaction.update(snapshot.ref, update);
  });
}

async function updateLocation(location: CopyLocation, readSummary: SummaryReader): Promise<void> {
  const fieldPaths = location.requiredFieldPath ? [location.requiredFieldPath] : [];
  for await (const page of readPages(location.query, ...fieldPaths)) {
    const copies = page.filter((snapshot) => fieldPaths.every((path) => snapshot.get(path) !== undefined));
    await updateCopies(copies, location, readSummary);
  }
}

/**
 * Writes the user's name and photo to every document that copies them. `readSummary` runs in each write's
 * transaction, so a slow run cannot overwrite a newer profile's copies.
 */
export async function updateSummaryCopies(userId: string, readSummary: SummaryReader): Promise<void> {
  await Promise.all(listCopyLocations(userId).map((location) => updateLocation(location, readSummary)));
}
