import type { z } from 'zod';

export const FUNCTIONS_REGION = 'asia-northeast3';

/** The contract of one callable function, shared by the app and the server. */
export type Callable<Input extends z.ZodType = z.ZodType, Output extends z.ZodType = z.ZodType> = {
  /** The name under which functions/ exports the implementation. */
  name: string;
  inputSchema: Input;
  /** `z.null()` for a callable that returns nothing. */
  outputSchema: Output;
};
