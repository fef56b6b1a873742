import type { Profile } from '@domain/account/types';
import type { LineupEntry } from '@domain/sheet/types';
import type { Transaction } from 'firebase-admin/firestore';

import { collections } from '../lib/collections';
import { readExistingDocuments } from '../lib/read-document';

/** The profiles by player id. A deleted account has none. */
export async function readPlayerProfiles(
  transaction: Transaction,
  lineupEntries: LineupEntry[],
): Promise<Map<string, Profile>> {
  const playerIds = new Set(lineupEntries.map((entry) => entry.playerId));
  const references = [...playerIds].map((playerId) => collections.profiles.doc(playerId));
  const profiles = await readExistingDocuments(transaction, references);
  return new Map(profiles.map((profile) => [profile.id, profile]));
}
