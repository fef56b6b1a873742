import { deleteDoc, getDocFromServer, getDocsFromServer, query, setDoc, updateDoc } from 'firebase/firestore';

import { ACCESS_CASES, type AccessCase, type Operation, OPERATIONS } from './access-matrix';
import {
  getReference,
  isAllowed,
  type Role,
  ROLES,
  setUpRulesEnvironment,
  storeDocuments,
} from './rules-environment';
import { buildProfileFields, buildUserFields, STORED_DOCUMENTS } from './stored-documents';

setUpRulesEnvironment();

function restoreDocument(path: string): Promise<void> {
  return storeDocuments({ [path]: STORED_DOCUMENTS[path] ?? null });
}

async function tryWriteDocument(path: string, write: Promise<void>): Promise<boolean> {
  const isWritten = await isAllowed(write);
  if (isWritten) await restoreDocument(path);
  return isWritten;
}

const ATTEMPTS: Record<Operation, (role: Role, accessCase: AccessCase) => Promise<boolean>> = {
  get: (role, { path }) => isAllowed(getDocFromServer(getReference(role, path))),
  list: (role, { path, listFilters = [] }) =>
    isAllowed(getDocsFromServer(query(getReference(role, path).parent, ...listFilters))),
  create: async (role, { path, buildOwnPath, buildOwnFields }) => {
    const ownPath = buildOwnPath?.(role) ?? path;
    await storeDocuments({ [ownPath]: null });
    const isCreated = await isAllowed(
      setDoc(getReference(role, ownPath), buildOwnFields?.(role) ?? STORED_DOCUMENTS[path]),
    );
    await restoreDocument(ownPath);
    return isCreated;
  },
  update: (role, { path, changes = { name: 'Changed' } }) =>
    tryWriteDocument(path, updateDoc(getReference(role, path), changes)),
  delete: (role, { path }) => tryWriteDocument(path, deleteDoc(getReference(role, path))),
};

describe.each(ACCESS_CASES)('$path', (accessCase) => {
  it.each(OPERATIONS)('allows %s to exactly the expected roles', async (operation) => {
    const allowedRoles: Role[] = [];
    for (const role of ROLES) {
      if (await ATTEMPTS[operation](role, accessCase)) allowedRoles.push(role);
    }

    expect(allowedRoles).toEqual(accessCase.allowed[operation] ?? []);
  });
});

it.each([
  ['users/deletedUser', buildUserFields('deletedUser')],
  ['profiles/deletedUser', buildProfileFields('deletedUser')],
  ['profiles/deletedUser/private/measurements', { heightCm: 180, weightKg: 80 }],
  ['alertPrefs/deletedUser', { new_game: false }],
])('denies a deleted user recreating %s', async (path, fields) => {
  expect(await tryWriteDocument(path, setDoc(getReference('deletedUser', path), fields))).toBe(false);
});
