import { documentId, limit, query, where } from 'firebase/firestore';

import { callFunction } from '@/lib/call-function';
import { getCollection, watchDocuments } from '@/lib/firestore';
import type { LiveSource } from '@/lib/use-live-query';
import { deleteAccountCallable } from '@domain/account/callables';
import type { User } from '@domain/account/types';
import type { Team } from '@domain/team/types';

export function watchOperators(itemLimit: number): LiveSource<User[]> {
  return watchDocuments(query(getCollection('users'), where('isOperator', '==', true), limit(itemLimit)));
}

/** `teamIds` must not be empty. */
export function watchTeams(teamIds: string[]): LiveSource<Team[]> {
  return watchDocuments(query(getCollection('teams'), where(documentId(), 'in', teamIds)));
}

export function deleteAccount(): Promise<null> {
  return callFunction(deleteAccountCallable, {});
}
