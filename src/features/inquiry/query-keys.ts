import type { InquiryStatus } from '@domain/inquiry/types';

export const inquiryKeys = {
  inquiry: (inquiryId: string) => ['inquiry', inquiryId] as const,
  own: ['ownInquiries'] as const,
  inbox: (status: InquiryStatus) => ['inquiryInbox', status] as const,
};
