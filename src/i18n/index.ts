import { josa } from 'es-hangul';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@domain/account/types';

import { en } from './en';
import { ko } from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** `{{name, subject}}` in Korean text appends the particle that fits the name's last syllable. */
const PARTICLES_BY_FORMAT = {
  subject: '이/가',
  object: '을/를',
  topic: '은/는',
  direction: '으로/로',
  conjunction: '와/과',
} as const;

export function getDeviceLanguage(): Language {
  return getLocales()[0].languageCode === 'ko' ? 'ko' : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: getDeviceLanguage(),
  resources: { en: { translation: en }, ko: { translation: ko } },
  interpolation: { escapeValue: false },
});

for (const [format, particle] of Object.entries(PARTICLES_BY_FORMAT)) {
  i18n.services.formatter?.add(format, (name: string) => josa(name, particle));
}

export function getCurrentLanguage(): Language {
  return i18n.language === 'ko' ? 'ko' : 'en';
}
