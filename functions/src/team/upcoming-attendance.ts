import type { Attendance } from '@domain/attendance/types';
import type { Membership } from '@domain/team/types';
import { type DocumentReference, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { collections } from '../lib/collections';
import type { Stored } from '../lib/firestore';
import { readDocuments } from '../lib/read-document';

/** The member's stored answers for the team's games that have not started. Home counts them without the roster. */
export async function findUpcomingAttendance(
  transaction: Transaction,
  member: Membership,
): Promise<DocumentReference<Attendance, Stored<Attendance>>[]> {
  const games = await readDocuments(
    transaction,
    collections.games
      .where('teamIds', 'array-contains', member.teamId)
      .where('status', '==', 'scheduled')
      .where('startsAt', '>', Timestamp.now()),
  );
  if (games.length === 0) return [];
  const snapshots = await transaction.getAll(
    ...games.map((game) => collections.attendance(game.id).doc(member.id)),
  );
  return snapshots.filter((snapshot) => snapshot.exists).map((snapshot) => snapshot.ref);
}
