import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import type { z } from 'zod';

import type { Callable } from '@domain/callable';

import { callFunction } from './call-function';

/** A mutation that calls one Cloud Function. */
export function useCallable<Input extends z.ZodType, Output extends z.ZodType>(
  callable: Callable<Input, Output>,
  options?: UseMutationOptions<z.output<Output>, Error, z.input<Input>>,
): UseMutationResult<z.output<Output>, Error, z.input<Input>> {
  return useMutation({ ...options, mutationFn: (input) => callFunction(callable, input) });
}
