import type { CallableFunction, CallableRequest } from 'firebase-functions/https';

import { createFunctions } from '@functions/create-functions';

const functionsByName = createFunctions({ pushSender: { send: async () => undefined } }) as Record<
  string,
  CallableFunction<unknown, unknown>
>;

export const CALLABLE_NAMES = Object.keys(functionsByName).filter(
  (name) => functionsByName[name]!.__endpoint.callableTrigger,
);

export type TestCaller = { uid: string; token: Record<string, unknown> };

/** Runs a callable's handler in this process, where calls overlap fully and no worker has to start. */
export async function runCallable(
  name: string,
  caller: TestCaller | undefined,
  data: unknown,
): Promise<unknown> {
  return functionsByName[name]!.run({ data, auth: caller } as CallableRequest);
}
