import { serverTimestamp } from 'firebase/firestore';

import { commitWrites, getDocumentReference } from '@/lib/firestore';
import type { Profile } from '@domain/account/types';
import { buildUserSummary } from '@domain/account/user-summary';

type Fields = Record<string, unknown>;

function hasChangedField(storedFields: Fields, content: Fields): boolean {
  return Object.entries(content).some(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(storedFields[name]),
  );
}

/**
 * Creates a post or comment. An attempt that timed out may have been stored all the same, so a retry keeps
 * that document and only applies what the author has changed in `content` since.
 */
export function createAuthoredText(
  path: string,
  author: Profile,
  content: Fields,
  initialFields: Fields,
): Promise<void> {
  const reference = getDocumentReference(path);
  return commitWrites(async (transaction) => {
    const storedFields = (await transaction.get(reference)).data();
    if (!storedFields) {
      transaction.set(reference, {
        ...initialFields,
        ...content,
        authorId: author.id,
        author: buildUserSummary(author),
        createdAt: serverTimestamp(),
        editedAt: null,
      });
    } else if (hasChangedField(storedFields, content)) {
      transaction.update(reference, { ...content, editedAt: serverTimestamp() });
    }
  });
}

export function editAuthoredText(path: string, content: Fields): Promise<void> {
  return commitWrites((transaction) =>
    transaction.update(getDocumentReference(path), { ...content, editedAt: serverTimestamp() }),
  );
}
