import { createHash } from 'node:crypto';

import { registerDeviceTokenCallable } from '@domain/alert/callables';
import { LIMITS } from '@domain/limits';

import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { readDocuments } from '../lib/read-document';

/** Past the limit, the account's least recently registered tokens are deleted. */
export const registerDeviceToken = implementCallable(
  registerDeviceTokenCallable,
  ({ previousTokenId, ...device }, { uid: userId }) =>
    firestore.runTransaction(async (transaction) => {
      // The id depends on the token alone, so registering replaces any other account's document.
      const tokenId = createHash('sha256').update(device.token).digest('hex');
      const ownTokens = await readDocuments(
        transaction,
        collections.deviceTokens.where('userId', '==', userId),
      );

      const otherTokens = ownTokens.filter(({ id }) => id !== tokenId);
      const retainedTokens = otherTokens
        .filter(({ id }) => id !== previousTokenId)
        .sort((first, second) => second.updatedAt - first.updatedAt)
        .slice(0, LIMITS.account.deviceTokenCount - 1);
      for (const token of otherTokens) {
        if (!retainedTokens.includes(token)) transaction.delete(collections.deviceTokens.doc(token.id));
      }
      transaction.set(collections.deviceTokens.doc(tokenId), {
        ...device,
        id: tokenId,
        userId,
        updatedAt: Date.now(),
      });
      return { tokenId };
    }),
);
