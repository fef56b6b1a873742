import type { InquiryErrorReason } from '@domain/inquiry/error-reasons';

export const inquiryErrors: Record<InquiryErrorReason, string> = {
  inquiry_already_answered: 'This inquiry already has a reply.',
};
