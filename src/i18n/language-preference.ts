import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { LANGUAGES } from '@domain/account/types';

import { getDeviceLanguage, i18n } from '.';

const STORAGE_KEY = 'language-preference';

const languagePreferenceSchema = z.enum(['device', ...LANGUAGES]).catch('device');
export type LanguagePreference = z.infer<typeof languagePreferenceSchema>;

export async function readLanguagePreference(): Promise<LanguagePreference> {
  return languagePreferenceSchema.parse(await AsyncStorage.getItem(STORAGE_KEY));
}

export async function applyStoredLanguage(): Promise<void> {
  const preference = await readLanguagePreference();
  await i18n.changeLanguage(preference === 'device' ? getDeviceLanguage() : preference);
}

export async function saveLanguagePreference(preference: LanguagePreference): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, preference);
  await applyStoredLanguage();
}
