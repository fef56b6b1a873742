import type { PushMessage } from '@domain/alert/push-message';
import type { PushDevice } from '@domain/alert/types';

export type Push = PushDevice & { message: PushMessage };

/** `send` rejects unless the relay accepted every push. */
export type PushSender = { send(pushes: Push[]): Promise<void> };
