import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  getFirestore,
  setLogLevel,
  terminate,
  writeBatch,
} from 'firebase/firestore';

import { STORED_DOCUMENTS } from './stored-documents';

/** Each role is also its user's id. "home" is the team that pending, player, departed and staff refer to. */
export const ROLES = [
  'signedOut',
  'stranger',
  'pending',
  'player',
  'departed',
  'staff',
  'opponentStaff',
  'otherStaff',
  'operator',
  'revokedOperator',
  'deletedUser',
] as const;
export type Role = (typeof ROLES)[number];

const PROJECT_ID = 'demo-bingpan-rules';

// The emulator exempts the token "owner" from the rules. withSecurityRulesDisabled would reconnect at each use.
const ownerClient = getFirestore(initializeApp({ projectId: PROJECT_ID }));

let environment: RulesTestEnvironment;
const clientsByRole = new Map<Role, Firestore>();

function createClient(role: Role): Firestore {
  const claims = {
    email: `${role}@example.com`,
    is_operator: role === 'operator' || role === 'revokedOperator',
  };
  const context =
    role === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(role, claims);
  // The test context is typed for the compat API. A reference exposes the modular instance behind it.
  return doc(context.firestore(), 'users', role).firestore;
}

export function getClient(role: Role): Firestore {
  const client = clientsByRole.get(role) ?? createClient(role);
  clientsByRole.set(role, client);
  return client;
}

export function getReference(role: Role, path: string): DocumentReference {
  return doc(getClient(role), path);
}

/** Bypasses the rules. Null deletes the document. */
export async function storeDocuments(fieldsByPath: Record<string, DocumentData | null>): Promise<void> {
  const batch = writeBatch(ownerClient);
  for (const [path, fields] of Object.entries(fieldsByPath)) {
    if (fields) batch.set(doc(ownerClient, path), fields);
    else batch.delete(doc(ownerClient, path));
  }
  await batch.commit();
}

/** Resolves to whether the rules allow `request`. Any other failure is thrown. */
export async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    expect(error).toMatchObject({ code: 'permission-denied' });
    return false;
  }
}

/** Loads firestore.rules and STORED_DOCUMENTS into a project of their own, in which no trigger runs. */
export function setUpRulesEnvironment(): void {
  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: PROJECT_ID,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    const { host, port } = environment.emulators.firestore!;
    connectFirestoreEmulator(ownerClient, host, port, { mockUserToken: 'owner' });
    await environment.clearFirestore();
    await storeDocuments(STORED_DOCUMENTS);
  });

  afterAll(() => Promise.all([environment.cleanup(), terminate(ownerClient)]));
}
