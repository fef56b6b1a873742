/** The date on which the terms and the privacy notice took effect. Change it whenever their text changes. */
export const CONSENT_VERSION = '2027-01-09';

export const CONSENT_ITEMS = ['age', 'terms', 'privacy'] as const;
export type ConsentItem = (typeof CONSENT_ITEMS)[number];

export function isConsentComplete(acceptedItems: ConsentItem[]): boolean {
  return CONSENT_ITEMS.every((item) => acceptedItems.includes(item));
}
