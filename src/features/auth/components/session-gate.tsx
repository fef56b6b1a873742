import { useIsMutating, useIsRestoring } from '@tanstack/react-query';
import { type ComponentType, type ReactElement, type ReactNode, useMemo } from 'react';

import { QueryView, Wordmark } from '@/components/ui';
import { combineQueries } from '@/lib/query-state';
import type { Profile, User } from '@domain/account/types';

import { SetupFrame } from './setup-frame';
import type { AuthAccount } from '../api/session-api';
import { useProfile } from '../hooks/profile-hooks';
import { useIsOperator, useLanguageSync, useUser } from '../hooks/session-hooks';
import { useSignupProgress } from '../hooks/signup-hooks';
import { ACCOUNT_DELETION_MUTATION_KEY } from '../query-keys';
import { ConsentScreen } from '../screens/consent-screen';
import { ProfileSetupScreen } from '../screens/profile-setup-screen';
import { SessionContext } from '../session';

type ProviderProps = { user: User; profile: Profile; children: ReactNode };

function SessionProvider({ user, profile, children }: ProviderProps): ReactElement {
  useLanguageSync(user);
  const isOperator = useIsOperator(user);
  const session = useMemo(
    () => ({ userId: user.id, user, profile, isOperator }),
    [user, profile, isOperator],
  );
  return <SessionContext value={session}>{children}</SessionContext>;
}

type StepProps = { account: AuthAccount; user: User | null; onComplete(): void };

function NextSignupStep({ account, user, onComplete }: StepProps): ReactElement {
  const { displayName, hasConsented } = useSignupProgress(account, user);
  if (!hasConsented) return <ConsentScreen email={account.email} />;
  return <ProfileSetupScreen userId={account.userId} displayName={displayName} onSaved={onComplete} />;
}

type Props = {
  account: AuthAccount;
  /** Gives navigation and bottom sheets to what shows before the session exists. */
  FallbackLayout: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
};

/** Renders `children` once the account has its user and profile documents, and the rest of signup until then. */
export function SessionGate({ account, FallbackLayout, children }: Props): ReactElement | null {
  const query = combineQueries({ user: useUser(account.userId), profile: useProfile(account.userId) });
  const isDeletingAccount = useIsMutating({ mutationKey: ACCOUNT_DELETION_MUTATION_KEY }) > 0;
  if (useIsRestoring()) return null;

  const { user, profile } = query.data ?? {};
  if (user && profile) {
    return (
      <SessionProvider user={user} profile={profile}>
        {children}
      </SessionProvider>
    );
  }

  const signupQuery = isDeletingAccount ? { ...query, data: undefined } : query;
  return (
    <FallbackLayout>
      {signupQuery.data ? (
        // Without the refetch, one lost listener update would leave the user on the finished form.
        <NextSignupStep account={account} user={signupQuery.data.user} onComplete={query.refetch} />
      ) : (
        <SetupFrame title={<Wordmark />}>
          <QueryView query={signupQuery}>{() => null}</QueryView>
        </SetupFrame>
      )}
    </FallbackLayout>
  );
}
