import { getApp } from 'firebase/app';
import { getFunctions, httpsCallable } from 'firebase/functions';
import type { z } from 'zod';

import { type Callable, FUNCTIONS_REGION } from '@domain/callable';

import { requestOnline } from './network';

// A function's own timeout, so that the app does not give up on a call that can still succeed.
const CALL_TIMEOUT_MS = 60_000;

export async function callFunction<Input extends z.ZodType, Output extends z.ZodType>(
  { name, outputSchema }: Callable<Input, Output>,
  input: z.input<Input>,
): Promise<z.output<Output>> {
  const sendCall = httpsCallable(getFunctions(getApp(), FUNCTIONS_REGION), name);
  const { data } = await requestOnline(() => sendCall(input), CALL_TIMEOUT_MS);
  return outputSchema.parse(data);
}
