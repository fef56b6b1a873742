import type { InquiryErrorReason } from '@domain/inquiry/error-reasons';

export const inquiryErrors: Record<InquiryErrorReason, string> = {
  inquiry_already_answered: '이미 답변한 문의예요.',
};
