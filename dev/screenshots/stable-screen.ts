import { expect, type Page } from '@playwright/test';

const POLL_INTERVAL_MS = 200;

/** Runs in the page. Returns null while the screen shows an unloaded image or a match of `pendingSelector`. */
function readLoadedMarkup(pendingSelector: string | undefined): string | null {
  const pendingElements = [
    ...[...document.images].filter((image) => !image.complete),
    ...(pendingSelector ? document.querySelectorAll(pendingSelector) : []),
  ];
  const isPending = pendingElements.some(
    (element) => element.checkVisibility() && element.getBoundingClientRect().top < innerHeight,
  );
  return isPending ? null : document.body.innerHTML;
}

/** Waits until two readings of the document agree: sheets have stopped moving and late sections have rendered. */
export async function waitForStableScreen(page: Page, pendingSelector?: string): Promise<void> {
  let previousMarkup: string | null = null;
  async function checkStability(): Promise<boolean> {
    const markup = await page.evaluate(readLoadedMarkup, pendingSelector);
    const isStable = markup !== null && markup === previousMarkup;
    previousMarkup = markup;
    return isStable;
  }
  await expect
    .poll(checkStability, {
      intervals: [POLL_INTERVAL_MS],
      message: 'The screen is still loading or changing.',
    })
    .toBe(true);
}
