import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  getFirestore,
  onSnapshot,
  query,
  where,
} from 'firebase/firestore';

import type { PushFeed } from './fake-push-gateway';
import { SENT_PUSH_COLLECTION } from './sent-push-collection';
import { EMULATOR_FIREBASE_OPTIONS, getEmulatorUrl } from '../emulator/settings';

/** Listens to the fake PushSender's records with the emulator's owner token, to which no rules apply. */
export function createEmulatorPushFeed(emulatorHost: string): PushFeed {
  const firestore = getFirestore(initializeApp(EMULATOR_FIREBASE_OPTIONS, 'push-feed'));
  const { port } = new URL(getEmulatorUrl('firestore'));
  connectFirestoreEmulator(firestore, emulatorHost, Number(port), { mockUserToken: 'owner' });

  return (token, onMessage) =>
    onSnapshot(
      query(collection(firestore, SENT_PUSH_COLLECTION), where('token', '==', token)),
      (snapshot) => {
        for (const { type, doc } of snapshot.docChanges()) {
          if (type === 'added') onMessage(doc.get('message'));
        }
      },
    );
}
