import { buildEnglishAlertText } from './alert-text-en';
import { buildKoreanAlertText } from './alert-text-ko';
import type { AlertText, AlertTextSource } from './types';
import type { Language } from '../account/types';

const TEXT_BUILDERS = { en: buildEnglishAlertText, ko: buildKoreanAlertText };

/** The text of both the push and the row in the app. It is not in src/i18n, because the server needs it. */
export function buildAlertText(alert: AlertTextSource, language: Language): AlertText {
  return TEXT_BUILDERS[language](alert);
}
