import { randomUUID } from 'node:crypto';

import { CONSENT_VERSION } from '@domain/account/consent';
import type { Language, Profile } from '@domain/account/types';
import { buildSearchName } from '@domain/search/name-search';
import { collections } from '@functions/lib/collections';
import { adminApp, firestore } from '@functions/lib/firestore';
import { getAuth } from 'firebase-admin/auth';

export const TEST_PASSWORD = 'bingpan-dev';

export type Account = { userId: string; email: string; password: string; profile: Profile };

export type AccountOptions = Partial<Omit<Profile, 'id' | 'searchName'>> & {
  userId?: string;
  email?: string;
  language?: Language;
  isOperator?: boolean;
};

/** Creates an emulator account that has finished signup and profile setup. */
export async function createAccount({
  userId = randomUUID(),
  email = `${randomUUID()}@example.com`,
  displayName = 'Test Player',
  language = 'en',
  isOperator = false,
  ...profileFields
}: AccountOptions = {}): Promise<Account> {
  const auth = getAuth(adminApp);
  await auth.createUser({ uid: userId, email, password: TEST_PASSWORD });
  if (isOperator) await auth.setCustomUserClaims(userId, { is_operator: true });

  const profile: Profile = {
    id: userId,
    displayName,
    searchName: buildSearchName(displayName),
    position: null,
    hand: null,
    jersey: null,
    photoKey: null,
    ...profileFields,
  };
  await firestore
    .batch()
    .create(collections.profiles.doc(userId), profile)
    .create(collections.users.doc(userId), {
      id: userId,
      email,
      language,
      consent: { version: CONSENT_VERSION, isAtLeast14: true },
      blockedUserIds: [],
      isOperator,
      suspendedAt: null,
      createdAt: Date.now(),
    })
    .commit();
  return { userId, email, password: TEST_PASSWORD, profile };
}
