import type { PushMessage } from '@domain/alert/push-message';
import type { PushDevice } from '@domain/alert/types';

export type Push = PushDevice & { message: PushMessage };

/** `send` rejects when the pushes could not be handed over. */
export type PushSender = { send(pushes: Push[]): Promise<void> };
