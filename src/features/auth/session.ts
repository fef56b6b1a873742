import { createContext, use } from 'react';

import type { Profile, User } from '@domain/account/types';

export type Session = { userId: string; user: User; profile: Profile; isOperator: boolean };

export const SessionContext = createContext<Session | null>(null);

/** The signed-in account. Available on every screen after login and profile setup. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider.');
  return session;
}
