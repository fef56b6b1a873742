import { buildUserSummary } from '@domain/account/user-summary';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';

import type { Client } from '../emulator/client';

/** Creates the post or comment at `path` through the security rules. */
export function writeAuthoredText(author: Client, path: string, fields: object): Promise<void> {
  return setDoc(doc(author.firestore, path), {
    ...fields,
    authorId: author.userId,
    author: buildUserSummary(author.profile),
    createdAt: serverTimestamp(),
    editedAt: null,
  });
}

export function writeLike({ firestore, userId }: Client, postId: string): Promise<void> {
  return setDoc(doc(firestore, `posts/${postId}/likes/${userId}`), { userId, createdAt: serverTimestamp() });
}
