import { getAuth, onAuthStateChanged, signInWithEmailAndPassword } from 'firebase/auth';
import { updateDoc } from 'firebase/firestore';

import { getCurrentUser } from '@/lib/firebase';
import { getDocumentReference, watchDocument } from '@/lib/firestore';
import type { LiveSource } from '@/lib/use-live-query';
import type { Credentials } from '@domain/account/schemas';
import type { Language, User } from '@domain/account/types';

import { sendAuthRequest } from './auth-request';

export type AuthAccount = {
  userId: string;
  email: string;
  /** The name typed at signup, which prefills Profile setup after a restart. */
  signupName: string;
};

export async function signIn({ email, password }: Credentials): Promise<void> {
  await sendAuthRequest(() => signInWithEmailAndPassword(getAuth(), email, password));
}

export function signOut(): Promise<void> {
  return getAuth().signOut();
}

export function watchAuthAccount(onChange: (account: AuthAccount | null) => void): () => void {
  return onAuthStateChanged(getAuth(), (user) =>
    onChange(user && { userId: user.uid, email: user.email ?? '', signupName: user.displayName ?? '' }),
  );
}

export function isSignedInAs(userId: string): boolean {
  return getAuth().currentUser?.uid === userId;
}

export function watchUser(userId: string): LiveSource<User | null> {
  return watchDocument(`users/${userId}`);
}

/** Offline, the write waits for a connection. */
export function saveUserLanguage(userId: string, language: Language): Promise<void> {
  return updateDoc(getDocumentReference(`users/${userId}`), { language });
}

/** Refreshes the ID token if it lacks the operator claim, which a token issued before the grant does. */
export async function fetchOperatorClaim(): Promise<boolean> {
  await getAuth().authStateReady();
  const user = getCurrentUser();
  if ((await user.getIdTokenResult()).claims.is_operator === true) return true;
  return (await user.getIdTokenResult(true)).claims.is_operator === true;
}
