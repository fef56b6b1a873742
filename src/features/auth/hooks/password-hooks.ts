import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import type { QueryState } from '@/lib/query-state';
import type { PasswordChange } from '@domain/account/schemas';

import {
  changePassword,
  fetchResetEmail,
  type PasswordReset,
  resetPassword,
  sendResetLink,
} from '../api/password-api';
import { authKeys } from '../query-keys';

export function useSendResetLink(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: sendResetLink, meta: { isErrorShownInline: true } });
}

export function useResetEmail(actionCode: string): QueryState<string> {
  return useQuery({
    queryKey: authKeys.resetEmail(actionCode),
    queryFn: () => fetchResetEmail(actionCode),
    // A code works once, so it is verified again whenever its link is opened.
    gcTime: 0,
    staleTime: 0,
  });
}

export function useResetPassword(): UseMutationResult<void, Error, PasswordReset> {
  return useMutation({ mutationFn: resetPassword, meta: { isErrorShownInline: true } });
}

export function useChangePassword(): UseMutationResult<void, Error, PasswordChange> {
  return useMutation({ mutationFn: changePassword, meta: { isErrorShownInline: true } });
}
