import type { Callable } from '@domain/callable';
import {
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  onCall,
} from 'firebase-functions/https';
import { z } from 'zod';

import { FUNCTION_OPTIONS } from './function-options';
import { RequestError } from './request-error';
import { requireAccount } from './require-account';

export type Caller = NonNullable<CallableRequest['auth']>;

type Options = Pick<CallableOptions, 'memory' | 'timeoutSeconds'> & {
  /** False also accepts the ID token of a deleted account. */
  isAccountRequired?: boolean;
};

/** Runs `handleCall` for a signed-in caller, with input parsed by the contract's schema. */
export function implementCallable<Input extends z.ZodType, Output extends z.ZodType>(
  { name, inputSchema }: Callable<Input, Output>,
  handleCall: (input: z.output<Input>, caller: Caller) => Promise<z.output<Output>>,
  { isAccountRequired = true, ...runtimeOptions }: Options = {},
): CallableFunction<unknown, unknown> {
  return onCall({ ...FUNCTION_OPTIONS, ...runtimeOptions }, async ({ auth, data }) => {
    if (!auth) {
      throw new RequestError('unauthenticated', `${name} requires an ID token.`, {
        reason: 'sign_in_required',
      });
    }
    const input = inputSchema.safeParse(data);
    if (!input.success) {
      throw new RequestError(
        'invalid-argument',
        `Invalid input for ${name}:\n${z.prettifyError(input.error)}`,
        { reason: 'invalid_input' },
      );
    }
    if (isAccountRequired) await requireAccount(auth.uid);
    return handleCall(input.data, auth);
  });
}
