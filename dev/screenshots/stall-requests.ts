import type { Page } from '@playwright/test';

import { getEmulatorUrl } from '../emulator/settings';

const SERVER_URL_PATTERN = new RegExp(`^(${getEmulatorUrl('auth')}|${getEmulatorUrl('firestore')})/`);

/**
 * Leaves unanswered each Auth or Firestore request whose URL or body contains `requestText`, and returns the
 * function that ends this. Firestore sends its requests in sequence, so one stalled query stalls all later ones.
 */
export async function stallRequests(
  page: Page,
  requestText = getEmulatorUrl('firestore'),
): Promise<() => Promise<void>> {
  await page.route(SERVER_URL_PATTERN, async (route, request) => {
    if (!`${request.url()} ${request.postData()}`.includes(requestText)) await route.fallback();
  });
  return () => page.unroute(SERVER_URL_PATTERN);
}
