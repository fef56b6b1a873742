import { randomUUID } from 'node:crypto';

import { type Callable, FUNCTIONS_REGION } from '@domain/callable';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import type { z } from 'zod';

import { type Account, type AccountOptions, createAccount } from './accounts';
import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from './settings';

/** A signed-in user of the client SDK, subject to the same rules and callables as the app. */
export type Client = Account & {
  firestore: Firestore;
  getIdToken(): Promise<string>;
  call<Input extends z.ZodType, Output extends z.ZodType>(
    callable: Callable<Input, Output>,
    input: z.input<Input>,
  ): Promise<z.output<Output>>;
};

export async function signInClient(account: Account): Promise<Client> {
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, randomUUID());
  connectEmulators(app);
  const { user } = await signInWithEmailAndPassword(getAuth(app), account.email, account.password);

  return {
    ...account,
    firestore: getFirestore(app),
    getIdToken: () => user.getIdToken(),
    call: async ({ name, outputSchema }, input) => {
      const { data } = await httpsCallable(getFunctions(app, FUNCTIONS_REGION), name)(input);
      return outputSchema.parse(data);
    },
  };
}

export async function createClient(options: AccountOptions = {}): Promise<Client> {
  return signInClient(await createAccount(options));
}

/** Closes every client's connections, which otherwise keep the process alive. */
export async function closeClients(): Promise<void> {
  await Promise.all(getApps().map(deleteApp));
}
