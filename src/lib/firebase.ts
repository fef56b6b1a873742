import AsyncStorage from '@react-native-async-storage/async-storage';
import { type FirebaseApp, type FirebaseOptions, initializeApp } from 'firebase/app';
import {
  getAuth,
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
  type User,
} from 'firebase/auth';

import { AppError } from './errors';

export function initializeFirebase(
  options: FirebaseOptions,
  persistence: Persistence = getReactNativePersistence(AsyncStorage),
): FirebaseApp {
  const app = initializeApp(options);
  initializeAuth(app, { persistence });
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
