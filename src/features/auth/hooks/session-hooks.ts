import { useMutation, type UseMutationResult, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurrentLanguage } from '@/i18n';
import type { QueryState } from '@/lib/query-state';
import { useLiveQuery } from '@/lib/use-live-query';
import type { Credentials } from '@domain/account/schemas';
import type { User } from '@domain/account/types';

import { fetchOperatorClaim, saveUserLanguage, signIn, watchUser } from '../api/session-api';
import { authKeys } from '../query-keys';

export function useUser(userId: string): QueryState<User | null> {
  return useLiveQuery(authKeys.user(userId), watchUser(userId));
}

/** True once both the user document and the ID token say so, which is when the server accepts it. */
export function useIsOperator(user: User): boolean {
  const queryClient = useQueryClient();
  const claim = useQuery({
    queryKey: authKeys.operatorClaim,
    queryFn: fetchOperatorClaim,
    enabled: user.isOperator,
    staleTime: 0,
  });
  useEffect(() => {
    // The cached claim of an earlier grant must not stand in for that of the next.
    if (!user.isOperator) queryClient.setQueryData(authKeys.operatorClaim, false);
  }, [queryClient, user.isOperator]);
  return user.isOperator && claim.data === true;
}

/**
 * Stores the app's language in the user document, from which push text takes it. A change of the document is
 * not a cause to write, or two devices with different languages would overwrite each other without end.
 */
export function useLanguageSync(user: User): void {
  const { i18n } = useTranslation();
  const syncLanguage = useEffectEvent(() => {
    const language = getCurrentLanguage();
    // A failed write is repeated at the next launch.
    if (language !== user.language) saveUserLanguage(user.id, language).catch(() => undefined);
  });
  useEffect(() => syncLanguage(), [i18n.language]);
}

export function useSignIn(): UseMutationResult<void, Error, Credentials> {
  return useMutation({ mutationFn: signIn, meta: { isErrorShownInline: true } });
}
