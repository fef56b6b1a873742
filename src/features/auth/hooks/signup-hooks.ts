import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/services/services';
import type { Signup } from '@domain/account/schemas';
import type { User } from '@domain/account/types';

import { type AuthAccount, signOut } from '../api/session-api';
import { completeSignup, getPendingSignup, recordConsent, signUp } from '../api/signup-api';
import type { ProfileValues } from '../profile-form';

export function useSignUp(): UseMutationResult<void, Error, Signup> {
  return useMutation({ mutationFn: signUp, meta: { isErrorShownInline: true } });
}

/** What an account without a profile has given so far, in this run of the app or an earlier one. */
export function useSignupProgress(
  account: AuthAccount,
  user: User | null,
): { displayName: string; hasConsented: boolean } {
  const [pendingSignup] = useState(() => getPendingSignup(account.email));
  return {
    displayName: pendingSignup?.displayName ?? account.signupName,
    hasConsented: user !== null || pendingSignup !== null,
  };
}

export function useRecordConsent(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: recordConsent, meta: { isErrorShownInline: true } });
}

export function useCompleteSignup(): UseMutationResult<void, Error, ProfileValues> {
  const { mediaStore } = useServices();
  return useMutation({
    mutationFn: (values) => completeSignup(values, mediaStore),
    meta: { isErrorShownInline: true },
  });
}

export function useLeaveSignup(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: signOut });
}
