import type { Push, PushSender } from '@functions/alert/push-sender';
import { firestore, getCollection } from '@functions/lib/firestore';

import { SENT_PUSH_COLLECTION } from './sent-push-collection';

const sentPushes = getCollection<Push>(SENT_PUSH_COLLECTION);

/** Records sends in Firestore, because the emulator's worker processes share no memory. */
export const fakePushSender: PushSender = {
  send: async (pushes) => {
    const batch = firestore.batch();
    for (const push of pushes) batch.create(sentPushes.doc(), push);
    await batch.commit();
  },
};

export async function readSentPushes(userId: string): Promise<Push[]> {
  const snapshot = await sentPushes.where('message.payload.userId', '==', userId).get();
  return snapshot.docs.map((document) => document.data());
}
