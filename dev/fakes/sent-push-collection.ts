/** Where the fake PushSender records its sends. firestore.rules has no rule for it. */
export const SENT_PUSH_COLLECTION = 'devSentPushes';
