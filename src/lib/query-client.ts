import { MutationCache, QueryClient } from '@tanstack/react-query';

import { MINUTE_MS } from '@domain/time/seoul-time';

import { isConnectionError } from './errors';
import { showErrorToast } from './toast';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isErrorShownInline` marks a mutation whose screen shows the failure itself, in place of a toast. */
    mutationMeta: { isErrorShownInline?: boolean };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: MINUTE_MS,
        // The persister expires data. A timer of its 30 days would overflow setTimeout.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && isConnectionError(error),
      },
      // Offline, a mutation fails at once. By default it would pause and run on reconnect.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        if (!mutation.meta?.isErrorShownInline) showErrorToast(error);
      },
    }),
  });
}
