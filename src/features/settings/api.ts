import { documentId, limit, query, where } from 'firebase/firestore';

import { callFunction } from '@/lib/call-function';
import { getCollection, watchDocuments } from '@/lib/firestore';
import { type LiveSource, mapLiveSource } from '@/lib/use-live-query';
import { deleteAccountCallable } from '@domain/account/callables';
import type { User } from '@domain/account/types';
import type { Team } from '@domain/team/types';

export type Operator = Pick<User, 'id' | 'email'>;

export function watchOperators(operatorLimit: number): LiveSource<Operator[]> {
  const source = watchDocuments<User>(
    query(getCollection('users'), where('isOperator', '==', true), limit(operatorLimit)),
  );
  // The other fields, such as blockedUserIds, must not reach the cache on another operator's device.
  return mapLiveSource(source, (users) => users.map(({ id, email }) => ({ id, email })));
}

/** `teamIds` must not be empty. */
export function watchTeams(teamIds: string[]): LiveSource<Team[]> {
  return watchDocuments(query(getCollection('teams'), where(documentId(), 'in', teamIds)));
}

export function deleteAccount(): Promise<null> {
  return callFunction(deleteAccountCallable, {});
}
