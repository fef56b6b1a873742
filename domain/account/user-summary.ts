import type { UserSummary } from './types';

export const DELETED_USER_SUMMARY: UserSummary = { displayName: null, photoKey: null };

export function buildUserSummary({ displayName, photoKey }: UserSummary): UserSummary {
  return { displayName, photoKey };
}
