import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { QueryState } from '@/lib/query-state';
import { useLiveQuery } from '@/lib/use-live-query';
import { useServices } from '@/services/services';
import type { Measurements, Profile, UserSummary } from '@domain/account/types';
import { DELETED_USER_SUMMARY } from '@domain/account/user-summary';

import { saveProfile, watchMeasurements, watchProfile } from '../api/profile-api';
import type { ProfileValues } from '../profile-form';
import { authKeys } from '../query-keys';
import { useSession } from '../session';

const LOADING_USER_SUMMARY: UserSummary = { displayName: '…', photoKey: null };

export function useProfile(userId: string): QueryState<Profile | null> {
  return useLiveQuery(authKeys.profile(userId), watchProfile(userId));
}

/** The name and photo of a user whom a document names by id only. */
export function useUserSummary(userId: string): UserSummary {
  const { data: profile = LOADING_USER_SUMMARY } = useProfile(userId);
  return profile ?? DELETED_USER_SUMMARY;
}

/** The signed-in user's height and weight, which nobody else can read. */
export function useOwnMeasurements(): QueryState<Measurements> {
  return useLiveQuery(authKeys.measurements, watchMeasurements(useSession().userId));
}

export function useSaveProfile(): UseMutationResult<void, Error, ProfileValues> {
  const { mediaStore } = useServices();
  return useMutation({
    mutationFn: (values) => saveProfile(values, mediaStore),
    meta: { isErrorShownInline: true },
  });
}
