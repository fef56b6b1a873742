import type { ReactElement } from 'react';

import { AccountQueryProvider, SessionGate, useAuthAccount } from '@/features/auth';

import { NavigationRoot } from './navigation-root';
import { SignedInStack } from './signed-in-stack';
import { SignedOutStack } from './signed-out-stack';
import { usePendingLink } from './use-pending-link';

export function RootNavigation(): ReactElement | null {
  const account = useAuthAccount();
  // Held above the per-account tree, so that a link opened while signed out survives login and signup.
  const pendingLink = usePendingLink();
  if (account === undefined) return null;

  return (
    <AccountQueryProvider key={account?.userId} account={account}>
      {account ? (
        <SessionGate account={account} FallbackLayout={NavigationRoot}>
          <NavigationRoot pendingLink={pendingLink}>
            <SignedInStack />
          </NavigationRoot>
        </SessionGate>
      ) : (
        <NavigationRoot pendingLink={pendingLink}>
          <SignedOutStack />
        </NavigationRoot>
      )}
    </AccountQueryProvider>
  );
}
