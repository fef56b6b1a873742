import { z } from 'zod';

import { PUSH_PLATFORMS } from './types';
import type { Callable } from '../callable';
import { idSchema } from '../schemas';

export const registerDeviceTokenCallable = {
  name: 'registerDeviceToken',
  inputSchema: z.object({
    // APNs tokens are hexadecimal. FCM tokens are URL-safe Base64 with a colon.
    token: z.string().regex(/^[\w:.-]{1,1024}$/),
    platform: z.enum(PUSH_PLATFORMS),
    // The device's earlier registration, which a rotated token replaces.
    previousTokenId: idSchema.nullish(),
  }),
  outputSchema: z.object({ tokenId: idSchema }),
} satisfies Callable;
