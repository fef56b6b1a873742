import { limit, type Query, query, serverTimestamp, Timestamp, where } from 'firebase/firestore';

import {
  commitWrites,
  fetchCount,
  fetchDocuments,
  getCollection,
  getDocumentReference,
  watchDocument,
  watchDocuments,
} from '@/lib/firestore';
import type { LiveSource } from '@/lib/use-live-query';
import type { Attendance, AttendanceAnswer } from '@domain/attendance/types';
import type { Game } from '@domain/game/types';
import { LIMITS } from '@domain/limits';
import type { Membership } from '@domain/team/types';

export type GoingCounts = { playerCount: number; goalieCount: number };

function getAttendancePath(game: Game, membership: Membership): string {
  return `games/${game.id}/attendance/${membership.id}`;
}

/** The team's answers for the game's present start time. */
function buildTeamQuery(game: Game, teamId: string): Query {
  return query(
    getCollection(`games/${game.id}/attendance`),
    where('teamId', '==', teamId),
    where('gameStartsAt', '==', Timestamp.fromMillis(game.startsAt)),
    limit(LIMITS.team.memberCount),
  );
}

export function watchTeamAttendance(game: Game, teamId: string): LiveSource<Attendance[]> {
  return watchDocuments(buildTeamQuery(game, teamId));
}

export function fetchTeamAttendance(game: Game, teamId: string): Promise<Attendance[]> {
  return fetchDocuments(buildTeamQuery(game, teamId));
}

export async function fetchGoingCounts(game: Game, teamId: string): Promise<GoingCounts> {
  const goingQuery = query(buildTeamQuery(game, teamId), where('answer', '==', 'going'));
  const [playerCount, goalieCount] = await Promise.all([
    fetchCount(goingQuery),
    fetchCount(query(goingQuery, where('position', '==', 'G'))),
  ]);
  return { playerCount, goalieCount };
}

export function watchOwnAttendance(game: Game, membership: Membership): LiveSource<Attendance | null> {
  return watchDocument(getAttendancePath(game, membership));
}

export function saveAttendance(game: Game, membership: Membership, answer: AttendanceAnswer): Promise<void> {
  const { teamId, userId, position } = membership;
  return commitWrites((transaction) =>
    transaction.set(getDocumentReference(getAttendancePath(game, membership)), {
      teamId,
      userId,
      position,
      answer,
      gameStartsAt: Timestamp.fromMillis(game.startsAt),
      updatedAt: serverTimestamp(),
    }),
  );
}
