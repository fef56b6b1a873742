import type { EpochMs } from '../document';

export const INQUIRY_CATEGORIES = ['feedback', 'bug', 'feature'] as const;
type InquiryCategory = (typeof INQUIRY_CATEGORIES)[number];

export const INQUIRY_STATUSES = ['open', 'answered'] as const;
export type InquiryStatus = (typeof INQUIRY_STATUSES)[number];

/** `inquiries/{inquiryId}` */
export type Inquiry = {
  id: string;
  userId: string;
  category: InquiryCategory;
  body: string;
  reply: string | null;
  status: InquiryStatus;
  createdAt: EpochMs;
  answeredAt: EpochMs | null;
};
