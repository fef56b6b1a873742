import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';

import { adminApp } from '../lib/firestore';

const auth = getAuth(adminApp);

function ignoreMissingAccount(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
  throw error;
}

export async function findUserIdByEmail(email: string): Promise<string | null> {
  const account = await auth.getUserByEmail(email).catch(ignoreMissingAccount);
  return account?.uid ?? null;
}

export async function setOperatorClaim(userId: string, isOperator: boolean): Promise<void> {
  await auth
    .setCustomUserClaims(userId, isOperator ? { is_operator: true } : null)
    .catch(ignoreMissingAccount);
}

export async function deleteAuthAccount(userId: string): Promise<void> {
  await auth.deleteUser(userId).catch(ignoreMissingAccount);
}
