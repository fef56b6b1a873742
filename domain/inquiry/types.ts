import type { EpochMs } from '../document';

export const INQUIRY_CATEGORIES = ['feedback', 'bug', 'feature'] as const;
export type InquiryCategory = (typeof INQUIRY_CATEGORIES)[number];

/** `inquiries/{inquiryId}` */
export type Inquiry = {
  id: string;
  userId: string;
  category: InquiryCategory;
  body: string;
  reply: string | null;
  status: 'open' | 'answered';
  createdAt: EpochMs;
  answeredAt: EpochMs | null;
};
