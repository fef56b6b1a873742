import { FirebaseError } from 'firebase/app';
import { getAuth, onAuthStateChanged, signInWithEmailAndPassword } from 'firebase/auth';

import { AppError } from '@/lib/errors';
import { watchDocument } from '@/lib/firestore';
import { requestOnline } from '@/lib/network';
import type { LiveSource } from '@/lib/use-live-query';
import type { Credentials } from '@domain/account/schemas';
import type { Profile, User } from '@domain/account/types';
import type { ErrorReason } from '@domain/errors';

export type AuthAccount = { userId: string; email: string };

const REASON_BY_AUTH_CODE: Record<string, ErrorReason> = {
  'auth/invalid-credential': 'invalid_credentials',
  'auth/user-not-found': 'invalid_credentials',
  'auth/wrong-password': 'invalid_credentials',
};

async function sendAuthRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  try {
    return await requestOnline(sendRequest);
  } catch (error) {
    const reason = error instanceof FirebaseError && REASON_BY_AUTH_CODE[error.code];
    throw reason ? new AppError(String(error), { reason }) : error;
  }
}

export async function signIn({ email, password }: Credentials): Promise<void> {
  await sendAuthRequest(() => signInWithEmailAndPassword(getAuth(), email, password));
}

export function watchAuthAccount(onChange: (account: AuthAccount | null) => void): () => void {
  return onAuthStateChanged(getAuth(), (user) =>
    onChange(user && { userId: user.uid, email: user.email ?? '' }),
  );
}

export function isSignedInAs(userId: string): boolean {
  return getAuth().currentUser?.uid === userId;
}

export function watchUser(userId: string): LiveSource<User | null> {
  return watchDocument(`users/${userId}`);
}

export function watchProfile(userId: string): LiveSource<Profile | null> {
  return watchDocument(`profiles/${userId}`);
}

/** Refreshes the ID token if it lacks the operator claim, which a token issued before the grant does. */
export async function fetchOperatorClaim(): Promise<boolean> {
  const { currentUser } = getAuth();
  if ((await currentUser?.getIdTokenResult())?.claims.is_operator === true) return true;
  return (await currentUser?.getIdTokenResult(true))?.claims.is_operator === true;
}
