import { deleteAccountCallable } from '@domain/account/callables';
import { isRecentSignIn, MAX_SIGN_IN_AGE_MS } from '@domain/account/deletion';
import { DELETED_USER_SUMMARY } from '@domain/account/user-summary';
import { DAY_MS } from '@domain/time/seoul-time';
import { onDocumentDeleted } from 'firebase-functions/firestore';

import { deleteAuthAccount } from './auth-accounts';
import { deletePersonalData } from './personal-data';
import { releaseRoles } from './release-roles';
import { updateSummaryCopies } from './summary-copies';
import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { TRIGGER_OPTIONS } from '../lib/function-options';
import { type Caller, implementCallable } from '../lib/implement-callable';
import { RequestError } from '../lib/request-error';
import { syncPlayerEntry } from '../search/sync-search-index';

// finishAccountDeletion can be retried for a day, and the Auth account's last ID token is valid an hour longer.
const TOMBSTONE_TTL_MS = 2 * DAY_MS;

function requireRecentSignIn({ token }: Caller): void {
  if (!isRecentSignIn(token.auth_time, Date.now())) {
    throw new RequestError(
      'failed-precondition',
      `The token's auth_time ${token.auth_time} is more than ${MAX_SIGN_IN_AGE_MS} ms old.`,
      { reason: 'recent_sign_in_required' },
    );
  }
}

async function deleteAccountDocuments(userId: string): Promise<void> {
  await firestore
    .batch()
    .delete(collections.profilePrivate(userId).doc('measurements'))
    .delete(collections.profiles.doc(userId))
    .delete(collections.users.doc(userId))
    .set(collections.accountTombstones.doc(userId), { expiresAt: Date.now() + TOMBSTONE_TTL_MS })
    .commit();
}

/**
 * Every step is idempotent. The account's own documents and the Auth account go last, so that after a failure
 * the user can still open Settings and run it again.
 */
export const deleteAccount = implementCallable(
  deleteAccountCallable,
  async (_input, caller) => {
    const userId = caller.uid;
    requireRecentSignIn(caller);
    await firestore.runTransaction((transaction) => releaseRoles(transaction, userId));
    await updateSummaryCopies(userId, () => DELETED_USER_SUMMARY);
    await deletePersonalData(userId);
    await deleteAccountDocuments(userId);
    await syncPlayerEntry(userId);
    await deleteAuthAccount(userId);
    return null;
  },
  { isAccountRequired: false },
);

/** Deletes what arrived while deleteAccount ran, and completes a run that failed after Settings had closed. */
export const finishAccountDeletion = onDocumentDeleted(
  { ...TRIGGER_OPTIONS, document: 'users/{userId}' },
  async ({ params: { userId } }) => {
    await deleteAuthAccount(userId);
    await deletePersonalData(userId);
    await firestore.runTransaction((transaction) => releaseRoles(transaction, userId));
  },
);
