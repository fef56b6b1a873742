import { useProfile } from '@/features/auth';
import type { UserSummary } from '@domain/account/types';
import { DELETED_USER_SUMMARY } from '@domain/account/user-summary';

const LOADING_USER_SUMMARY: UserSummary = { displayName: '…', photoKey: null };

/** The name and photo of a user whom a document names by id only. */
export function useUserSummary(userId: string): UserSummary {
  const { data: profile = LOADING_USER_SUMMARY } = useProfile(userId);
  return profile ?? DELETED_USER_SUMMARY;
}
