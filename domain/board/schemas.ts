import { z } from 'zod';

import { priceTextSchema } from './price';
import { MARKET_CATEGORIES, REPORT_REASONS } from './types';
import { LIMITS } from '../limits';
import { buildTextSchema } from '../schemas';

export const postFormSchema = z.object({
  title: buildTextSchema(LIMITS.post.titleLength),
  body: buildTextSchema(LIMITS.post.bodyLength),
  isNotice: z.boolean(),
  /** Null outside the market. */
  listing: z.object({ category: z.enum(MARKET_CATEGORIES), priceKrw: priceTextSchema }).nullable(),
});

export const commentFormSchema = z.object({ body: buildTextSchema(LIMITS.comment.bodyLength) });

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  detail: buildTextSchema(LIMITS.report.detailLength, 0),
});
export type ReportForm = z.infer<typeof reportFormSchema>;
