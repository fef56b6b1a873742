import { createUserWithEmailAndPassword, getAuth, updateProfile } from 'firebase/auth';
import { serverTimestamp } from 'firebase/firestore';

import { getCurrentLanguage } from '@/i18n';
import { getCurrentUser } from '@/lib/firebase';
import { createDocumentIfMissing } from '@/lib/firestore';
import type { MediaStore } from '@/services/media-store';
import { CONSENT_VERSION } from '@domain/account/consent';
import type { Signup } from '@domain/account/schemas';

import { sendAuthRequest } from './auth-request';
import { saveProfile } from './profile-api';
import type { ProfileValues } from '../profile-form';

type PendingSignup = Pick<Signup, 'email' | 'displayName'>;

// Creating the Auth account signs it in, which opens Profile setup before the name and consent are stored.
let pendingSignup: PendingSignup | null = null;

/** The signup form, consent included, that was submitted for `email` since the app started. */
export function getPendingSignup(email: string | null): PendingSignup | null {
  return pendingSignup?.email === email ? pendingSignup : null;
}

/** Creates the user document unless it exists. Call it only after the user has accepted every consent item. */
export async function recordConsent(): Promise<void> {
  const user = getCurrentUser();
  // An account deleted on another device keeps a valid token here for up to an hour. Reloading signs it out.
  await sendAuthRequest(() => user.reload());
  await createDocumentIfMissing(`users/${user.uid}`, {
    email: user.email,
    language: getCurrentLanguage(),
    consent: { version: CONSENT_VERSION, isAtLeast14: true },
    blockedUserIds: [],
    isOperator: false,
    suspendedAt: null,
    createdAt: serverTimestamp(),
  });
}

async function createAccount({ displayName, email, password }: Signup): Promise<void> {
  pendingSignup = { email, displayName };
  try {
    const { user } = await createUserWithEmailAndPassword(getAuth(), email, password);
    // Neither failure undoes the signup: completeSignup stores the consent and the name again.
    await Promise.allSettled([recordConsent(), updateProfile(user, { displayName })]);
  } catch (error) {
    pendingSignup = null;
    throw error;
  }
}

export function signUp(signup: Signup): Promise<void> {
  return sendAuthRequest(() => createAccount(signup));
}

export async function completeSignup(values: ProfileValues, mediaStore: MediaStore): Promise<void> {
  if (getPendingSignup(getCurrentUser().email)) await recordConsent();
  await saveProfile(values, mediaStore);
  pendingSignup = null;
}
