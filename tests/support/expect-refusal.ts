import type { ErrorDetails } from '@domain/errors';

/** Expects `call` to reject with exactly this `reason` and these `values`. */
export async function expectRefusal(
  call: Promise<unknown>,
  reason: ErrorDetails['reason'],
  values?: ErrorDetails['values'],
): Promise<void> {
  await expect(call).rejects.toHaveProperty('details', { reason, values });
}
