import { collections } from './collections';
import { RequestError } from './request-error';

/** An ID token stays valid for up to an hour after its account is deleted, so the user document decides. */
export async function requireAccount(userId: string): Promise<void> {
  if (!(await collections.users.doc(userId).get()).exists) {
    throw new RequestError('unauthenticated', `User ${userId} has no user document.`, {
      reason: 'sign_in_required',
    });
  }
}
