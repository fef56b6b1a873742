import { createHash } from 'node:crypto';

import { registerDeviceTokenCallable } from '@domain/alert/callables';
import { LIMITS } from '@domain/limits';

import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { readDocuments, readRequiredDocument } from '../lib/read-document';

/** Past the limit, the account's least recently registered tokens are deleted. */
export const registerDeviceToken = implementCallable(registerDeviceTokenCallable, (device, { uid: userId }) =>
  firestore.runTransaction(async (transaction) => {
    // The id depends on the token alone, so registering replaces any other account's document.
    const tokenId = createHash('sha256').update(device.token).digest('hex');
    // The ID token of a deleted account stays valid for up to an hour.
    await readRequiredDocument(transaction, collections.users.doc(userId));
    const ownTokens = await readDocuments(
      transaction,
      collections.deviceTokens.where('userId', '==', userId),
    );

    const evictedTokens = ownTokens
      .filter(({ id }) => id !== tokenId)
      .sort((first, second) => second.updatedAt - first.updatedAt)
      .slice(LIMITS.account.deviceTokenCount - 1);
    for (const { id } of evictedTokens) transaction.delete(collections.deviceTokens.doc(id));
    transaction.set(collections.deviceTokens.doc(tokenId), {
      ...device,
      id: tokenId,
      userId,
      updatedAt: Date.now(),
    });
    return { tokenId };
  }),
);
