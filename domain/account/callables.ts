import { z } from 'zod';

import { emailSchema } from './schemas';
import type { Callable } from '../callable';
import { idSchema } from '../schemas';

export const setOperatorRoleCallable = {
  name: 'setOperatorRole',
  inputSchema: z.discriminatedUnion('isOperator', [
    z.object({ isOperator: z.literal(true), email: emailSchema }),
    z.object({ isOperator: z.literal(false), userId: idSchema }),
  ]),
  outputSchema: z.null(),
} satisfies Callable;

/** Deletes the caller's own account. */
export const deleteAccountCallable = {
  name: 'deleteAccount',
  inputSchema: z.strictObject({}),
  outputSchema: z.null(),
} satisfies Callable;
