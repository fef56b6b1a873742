import { addEventListener, getLinkingURL } from 'expo-linking';
import { useEffect, useState } from 'react';

import { type LinkedRoute, parseDeepLink } from './parse-deep-link';

export type PendingLink = { route: LinkedRoute | null; clear(): void };

/** The route of the link that started the app or arrived since, until a navigator has opened it. */
export function usePendingLink(): PendingLink {
  const [route, setRoute] = useState(() => parseDeepLink(getLinkingURL() ?? ''));

  useEffect(() => {
    const subscription = addEventListener('url', ({ url }) => setRoute(parseDeepLink(url)));
    return () => subscription.remove();
  }, []);

  return { route, clear: () => setRoute(null) };
}
