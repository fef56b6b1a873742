export { replyToInquiry } from './reply-to-inquiry';
