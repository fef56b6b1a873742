import { z } from 'zod';

import { replyContentSchema } from './schemas';
import type { Callable } from '../callable';
import { idSchema } from '../schemas';

export const replyToInquiryCallable = {
  name: 'replyToInquiry',
  inputSchema: replyContentSchema.extend({ inquiryId: idSchema }),
  outputSchema: z.null(),
} satisfies Callable;
