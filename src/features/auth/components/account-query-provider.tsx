import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactElement, type ReactNode, useState } from 'react';

import { createQueryClient } from '@/lib/query-client';
import { createPersistOptions } from '@/lib/query-persistence';

import { type AuthAccount, isSignedInAs } from '../api/session-api';

type Props = { account: AuthAccount | null; children: ReactNode };

/** One account's query cache. Give it the user id as its key, so that no cache outlives its account. */
export function AccountQueryProvider({ account, children }: Props): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(
    () => account && createPersistOptions(account.userId, () => isSignedInAs(account.userId)),
  );

  if (!persistOptions) return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
