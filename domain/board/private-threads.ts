import type { PrivateComment } from './types';

export type PrivateThread = { buyerId: string; latestComment: PrivateComment };

/** Groups `comments`, which are sorted newest first, into one thread for each buyer who is not blocked. */
export function listPrivateThreads(comments: PrivateComment[], blockedUserIds: string[]): PrivateThread[] {
  const threadsByBuyerId = new Map<string, PrivateThread>();
  for (const comment of comments) {
    const [, buyerId] = comment.readerIds;
    if (!buyerId || threadsByBuyerId.has(buyerId) || blockedUserIds.includes(buyerId)) continue;
    threadsByBuyerId.set(buyerId, { buyerId, latestComment: comment });
  }
  return [...threadsByBuyerId.values()];
}
