import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import type { AuthAccount } from './session-api';

const STORAGE_KEY = 'last-account';

const accountSchema = z.object({ userId: z.string(), email: z.string(), signupName: z.string() });

/** The account that was signed in when the app last ran. Undefined when there is none or it is unreadable. */
export async function readLastAccount(): Promise<AuthAccount | undefined> {
  try {
    const json = await AsyncStorage.getItem(STORAGE_KEY);
    return json === null ? undefined : accountSchema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

export function saveLastAccount(account: AuthAccount): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(account));
}

export function clearLastAccount(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
