import { z } from 'zod';

import { INQUIRY_CATEGORIES } from './types';
import { LIMITS } from '../limits';
import { buildTextSchema } from '../schemas';

const messageSchema = buildTextSchema(LIMITS.inquiry.bodyLength);

export const inquiryContentSchema = z.object({ category: z.enum(INQUIRY_CATEGORIES), body: messageSchema });
export type InquiryContent = z.infer<typeof inquiryContentSchema>;

export const replyContentSchema = z.object({ reply: messageSchema });
