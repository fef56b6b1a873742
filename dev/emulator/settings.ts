import { FUNCTIONS_REGION } from '@domain/callable';
import type { FirebaseApp, FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import firebaseConfig from '../../firebase.dev.json';

export const EMULATOR_PROJECT_ID = 'demo-bingpan';

export const EMULATOR_FIREBASE_OPTIONS: FirebaseOptions = {
  projectId: EMULATOR_PROJECT_ID,
  apiKey: 'demo-api-key',
  authDomain: `${EMULATOR_PROJECT_ID}.firebaseapp.com`,
};

export const LOOPBACK_HOST = '127.0.0.1';

const { emulators } = firebaseConfig;

export function getEmulatorUrl(
  emulatorName: 'auth' | 'firestore' | 'functions',
  host = LOOPBACK_HOST,
): string {
  return `http://${host}:${emulators[emulatorName].port}`;
}

export function getEmulatorFunctionUrl(functionName: string, host = LOOPBACK_HOST): string {
  return `${getEmulatorUrl('functions', host)}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}

export function connectEmulators(app: FirebaseApp, host = LOOPBACK_HOST): void {
  connectAuthEmulator(getAuth(app), getEmulatorUrl('auth', host), { disableWarnings: true });
  connectFirestoreEmulator(getFirestore(app), host, emulators.firestore.port);
  connectFunctionsEmulator(getFunctions(app, FUNCTIONS_REGION), host, emulators.functions.port);
}
