export type InquiryErrorReason = 'inquiry_already_answered';
