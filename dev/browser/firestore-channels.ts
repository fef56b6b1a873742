import type { BrowserContext } from '@playwright/test';

/**
 * Ends the context's Firestore channels when it closes. The emulator otherwise keeps evaluating their listeners
 * at every write, and slows down with each closed browser.
 */
export function terminateChannelsOnClose(context: BrowserContext): void {
  const terminationUrls = new Set<string>();

  context.on('request', (request) => {
    const { origin, pathname, searchParams } = new URL(request.url());
    const sessionId = searchParams.get('SID');
    if (!sessionId || !pathname.endsWith('/Listen/channel')) return;
    const parameters = new URLSearchParams({ VER: '8', SID: sessionId, RID: '0', TYPE: 'terminate' });
    terminationUrls.add(`${origin}${pathname}?${parameters}`);
  });

  context.on('close', () => Promise.allSettled([...terminationUrls].map((url) => fetch(url))));
}
