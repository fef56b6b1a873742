import { z } from 'zod';

import type { Callable } from '../callable';
import { idSchema } from '../schemas';

export const setPostNoticeCallable = {
  name: 'setPostNotice',
  inputSchema: z.object({ postId: idSchema, isNotice: z.boolean() }),
  outputSchema: z.null(),
} satisfies Callable;
export type NoticeChange = z.infer<typeof setPostNoticeCallable.inputSchema>;

/** An operator's deletion of a comment or, when `commentId` is null, of the post. */
export const removeBoardContentCallable = {
  name: 'removeBoardContent',
  inputSchema: z.object({ postId: idSchema, commentId: idSchema.nullable() }),
  outputSchema: z.null(),
} satisfies Callable;

export const resolveReportCallable = {
  name: 'resolveReport',
  inputSchema: z.object({ reportId: idSchema, status: z.enum(['removed', 'dismissed']) }),
  outputSchema: z.null(),
} satisfies Callable;

export const setUserSuspensionCallable = {
  name: 'setUserSuspension',
  inputSchema: z.object({ userId: idSchema, isSuspended: z.boolean() }),
  outputSchema: z.null(),
} satisfies Callable;
export type SuspensionChange = z.infer<typeof setUserSuspensionCallable.inputSchema>;
