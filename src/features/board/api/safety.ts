import { arrayRemove, arrayUnion, serverTimestamp } from 'firebase/firestore';

import { callFunction } from '@/lib/call-function';
import { AppError } from '@/lib/errors';
import { commitWrites, createDocumentIfMissing, getDocumentReference } from '@/lib/firestore';
import type { User } from '@domain/account/types';
import { removeBoardContentCallable } from '@domain/board/callables';
import type { ContentTarget, Report } from '@domain/board/types';
import { LIMITS } from '@domain/limits';

export function createReport({ id, ...fields }: Omit<Report, 'status' | 'createdAt'>): Promise<void> {
  return createDocumentIfMissing(`reports/${id}`, {
    ...fields,
    status: 'open',
    createdAt: serverTimestamp(),
  });
}

export async function setUserBlocked(user: User, blockedUserId: string, isBlocked: boolean): Promise<void> {
  const limit = LIMITS.account.blockedUserCount;
  if (isBlocked && user.blockedUserIds.length >= limit) {
    throw new AppError(`User ${user.id} already blocks ${limit} users.`, {
      reason: 'block_limit_exceeded',
      values: { limit },
    });
  }
  const blockedUserIds = isBlocked ? arrayUnion(blockedUserId) : arrayRemove(blockedUserId);
  await commitWrites((transaction) =>
    transaction.update(getDocumentReference(`users/${user.id}`), { blockedUserIds }),
  );
}

export async function removeContentAsOperator(target: ContentTarget): Promise<void> {
  await callFunction(removeBoardContentCallable, target);
}
