import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Repeats `runAssertions` until it passes, for state that a trigger writes after the action returns. */
export async function waitUntil(runAssertions: () => Promise<void>, timeoutMs = 45_000): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (true) {
    try {
      return await runAssertions();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
}
