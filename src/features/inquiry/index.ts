export { InquiriesScreen } from './screens/inquiries-screen';
export { InquiryInboxScreen } from './screens/inquiry-inbox-screen';
export { InquiryScreen } from './screens/inquiry-screen';
export { NewInquiryScreen } from './screens/new-inquiry-screen';
