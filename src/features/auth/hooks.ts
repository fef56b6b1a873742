import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { clearPersistedQueries } from '@/lib/query-persistence';
import type { QueryState } from '@/lib/query-state';
import { useLiveQuery } from '@/lib/use-live-query';
import type { Credentials } from '@domain/account/schemas';
import type { Profile, User } from '@domain/account/types';

import {
  type AuthAccount,
  fetchOperatorClaim,
  signIn,
  watchAuthAccount,
  watchProfile,
  watchUser,
} from './api';
import { authKeys } from './query-keys';

/** Undefined until the stored sign-in is restored, and null while signed out. */
export function useAuthAccount(): AuthAccount | null | undefined {
  const [account, setAccount] = useState<AuthAccount | null>();
  useEffect(() => watchAuthAccount(setAccount), []);
  useEffect(() => {
    if (account === null) void clearPersistedQueries();
  }, [account]);
  return account;
}

export function useUser(userId: string): QueryState<User | null> {
  return useLiveQuery(authKeys.user(userId), watchUser(userId));
}

export function useProfile(userId: string): QueryState<Profile | null> {
  return useLiveQuery(authKeys.profile(userId), watchProfile(userId));
}

/** True once both the user document and the ID token say so, which is when the server accepts it. */
export function useIsOperator(user: User): boolean {
  const claim = useQuery({
    queryKey: authKeys.operatorClaim,
    queryFn: fetchOperatorClaim,
    enabled: user.isOperator,
    staleTime: 0,
  });
  return user.isOperator && claim.data === true;
}

export function useSignIn(): UseMutationResult<void, Error, Credentials> {
  return useMutation({ mutationFn: signIn, meta: { isErrorShownInline: true } });
}
