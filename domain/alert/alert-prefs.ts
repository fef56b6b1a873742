import type { AlertPrefs, AlertType } from './types';

/** `prefs` is absent for a user who has never changed a setting. */
export function isPushEnabled(prefs: AlertPrefs | undefined, type: AlertType): boolean {
  return prefs?.[type] ?? true;
}
