import type { EpochMs } from '../document';
import type { Team } from '../team/types';
import { MINUTE_MS } from '../time/seoul-time';

export const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

/** `authTimeSec` is the ID token's `auth_time`: when the user last entered their password. */
export function isRecentSignIn(authTimeSec: number, now: EpochMs): boolean {
  return now - authTimeSec * 1000 <= MAX_SIGN_IN_AGE_MS;
}

/** Whether the team's head coach must hand over before deleting their account. Otherwise it is archived. */
export function isHandoverRequired({ memberCount }: Pick<Team, 'memberCount'>): boolean {
  return memberCount > 1;
}
