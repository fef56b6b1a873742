import type { Language, User } from '@domain/account/types';
import type { Alert, AlertRequest } from '@domain/alert/types';
import type { EpochMs } from '@domain/document';
import { GrpcStatus, type Transaction } from 'firebase-admin/firestore';

import { readAudienceUserIds } from './read-audience';
import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { readExistingDocuments } from '../lib/read-document';

export type QueuedAlertRequest = AlertRequest & { id: string; createdAt: EpochMs };

/** `language` is the recipient's. */
export type CreatedAlert = { alert: Alert; language: Language };

function isRecipient(user: User, { type, actorId }: AlertRequest): boolean {
  if (actorId === undefined) return true;
  const isBlockedComment = type === 'new_comment' && user.blockedUserIds.includes(actorId);
  return user.id !== actorId && !isBlockedComment;
}

// The users and the actor are read in the transaction, so no alert refers to a concurrently deleted account.
async function writeAlerts(
  transaction: Transaction,
  request: QueuedAlertRequest,
  userIds: string[],
): Promise<CreatedAlert[]> {
  const { id: requestId, audience, actorId, ...content } = request;
  const userReferences = userIds.map((userId) => collections.users.doc(userId));
  const users = await readExistingDocuments(transaction, userReferences);
  const actor = actorId ? (await transaction.get(collections.profiles.doc(actorId))).data() : undefined;

  const createdAlerts = users
    .filter((user) => isRecipient(user, request))
    .map((user) => ({
      language: user.language,
      alert: {
        ...content,
        id: `${requestId}_${user.id}`,
        userId: user.id,
        actorId: actor?.id ?? null,
        actorName: actor?.displayName ?? null,
        read: false,
      },
    }));
  for (const { alert } of createdAlerts) transaction.create(collections.alerts.doc(alert.id), alert);
  return createdAlerts;
}

function isAlreadyExistsError(error: unknown): boolean {
  return (
    typeof error === 'object' && error !== null && 'code' in error && error.code === GrpcStatus.ALREADY_EXISTS
  );
}

/** Creates all of the request's alerts in one commit. Returns none if an earlier run has created them. */
export async function createAlerts(request: QueuedAlertRequest): Promise<CreatedAlert[]> {
  const userIds = [...new Set(await readAudienceUserIds(request.audience))];
  if (userIds.length === 0) return [];
  try {
    return await firestore.runTransaction((transaction) => writeAlerts(transaction, request, userIds));
  } catch (error) {
    if (isAlreadyExistsError(error)) return [];
    throw error;
  }
}
