import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { type FirebaseApp, type FirebaseOptions, initializeApp } from 'firebase/app';
import {
  getAuth,
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
  type User,
} from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';

import { AppError } from './errors';

/** On React Native, Firestore gets no connectivity events, and would reconnect after a backoff of up to a minute. */
function setFirestoreOnline(isOnline: boolean): void {
  void (isOnline ? enableNetwork(getFirestore()) : disableNetwork(getFirestore()));
}

export function initializeFirebase(
  options: FirebaseOptions,
  persistence: Persistence = getReactNativePersistence(AsyncStorage),
): FirebaseApp {
  const app = initializeApp(options);
  initializeAuth(app, { persistence });
  onlineManager.subscribe(setFirestoreOnline);
  return app;
}

export function getCurrentUser(): User {
  const { currentUser } = getAuth();
  if (!currentUser) throw new AppError('No user is signed in.', { reason: 'sign_in_required' });
  return currentUser;
}

export async function getCurrentIdToken(): Promise<string> {
  await getAuth().authStateReady();
  return getCurrentUser().getIdToken();
}
