import type { UserSummary } from '@domain/account/types';
import { buildUserSummary, DELETED_USER_SUMMARY } from '@domain/account/user-summary';
import type { Transaction } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { updateSummaryCopies } from './summary-copies';
import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { TRIGGER_OPTIONS } from '../lib/function-options';
import { deleteUserPhoto } from '../lib/media-ownership';

const COPIED_FIELDS: (keyof UserSummary)[] = ['displayName', 'photoKey'];

async function readCurrentSummary(transaction: Transaction, userId: string): Promise<UserSummary> {
  const profile = (await transaction.get(collections.profiles.doc(userId))).data();
  return profile ? buildUserSummary(profile) : DELETED_USER_SUMMARY;
}

/** Uses the current profile rather than the event's, because events arrive in any order. */
export async function syncProfileCopies(userId: string, previousPhotoKey: string | null): Promise<void> {
  await updateSummaryCopies(userId, (transaction) => readCurrentSummary(transaction, userId));
  if (previousPhotoKey === null) return;
  await firestore.runTransaction(async (transaction) => {
    const { photoKey } = await readCurrentSummary(transaction, userId);
    if (photoKey !== previousPhotoKey) await deleteUserPhoto(transaction, userId, previousPhotoKey);
  });
}

/** Also runs for a deleted profile, which anonymizes the copies that were made while deleteAccount ran. */
export const propagateProfile = onDocumentWritten(
  { ...TRIGGER_OPTIONS, document: 'profiles/{userId}' },
  async ({ data: change, params }) => {
    if (!change?.before.exists) return;
    if (COPIED_FIELDS.every((field) => change.before.get(field) === change.after.get(field))) return;
    await syncProfileCopies(params.userId, change.before.get('photoKey'));
  },
);
