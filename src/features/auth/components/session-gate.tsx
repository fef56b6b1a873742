import { useIsRestoring } from '@tanstack/react-query';
import { type ComponentType, type ReactElement, type ReactNode, useMemo } from 'react';

import { ErrorState, QueryView, TabScreen, Wordmark } from '@/components/ui';
import { combineQueries } from '@/lib/query-state';
import type { Profile, User } from '@domain/account/types';

import type { AuthAccount } from '../api';
import { useIsOperator, useProfile, useUser } from '../hooks';
import { SessionContext } from '../session';

type ProviderProps = { user: User; profile: Profile; children: ReactNode };

function SessionProvider({ user, profile, children }: ProviderProps): ReactElement {
  const isOperator = useIsOperator(user);
  const session = useMemo(
    () => ({ userId: user.id, user, profile, isOperator }),
    [user, profile, isOperator],
  );
  return <SessionContext value={session}>{children}</SessionContext>;
}

type Props = {
  account: AuthAccount;
  /** Gives navigation and bottom sheets to what shows before the session exists. */
  FallbackLayout: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
};

/** Renders `children` once the account has its user and profile documents. */
export function SessionGate({ account, FallbackLayout, children }: Props): ReactElement | null {
  const query = combineQueries({ user: useUser(account.userId), profile: useProfile(account.userId) });
  if (useIsRestoring()) return null;

  const { user, profile } = query.data ?? {};
  if (user && profile)
    return (
      <SessionProvider user={user} profile={profile}>
        {children}
      </SessionProvider>
    );
  return (
    <FallbackLayout>
      <TabScreen title={<Wordmark />}>
        <QueryView query={query}>{() => <ErrorState details={{ reason: 'not_found' }} />}</QueryView>
      </TabScreen>
    </FallbackLayout>
  );
}
