import type { EpochMs } from '../document';

export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const POSITIONS = ['F', 'D', 'G'] as const;
export type Position = (typeof POSITIONS)[number];

export const HANDS = ['L', 'R'] as const;
export type Hand = (typeof HANDS)[number];

/** `users/{userId}` */
export type User = {
  id: string;
  email: string;
  language: Language;
  /** The version of the terms and privacy notice accepted at `createdAt`. */
  consent: { version: string; isAtLeast14: true };
  blockedUserIds: string[];
  isOperator: boolean;
  suspendedAt: EpochMs | null;
  createdAt: EpochMs;
};

/** `profiles/{userId}` */
export type Profile = {
  id: string;
  displayName: string;
  searchName: string;
  position: Position | null;
  hand: Hand | null;
  jersey: number | null;
  photoKey: string | null;
};

/** `profiles/{userId}/private/measurements` */
export type Measurements = { id: string; heightCm: number | null; weightKg: number | null };

/** The copy of a profile that other documents carry. `displayName` is null for a deleted account. */
export type UserSummary = { displayName: string | null; photoKey: string | null };
